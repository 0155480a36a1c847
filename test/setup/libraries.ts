import {TextInput} from 'react-native';
import {setUpTests} from 'react-native-reanimated';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

setUpTests();

// The preset's TextInput mock lacks this method of the real component.
TextInput.prototype.setSelection = jest.fn();
