import {dependencies} from '../../react-native.config';

test('excludes react-native-linear-gradient on both platforms', () => {
  expect(dependencies['react-native-linear-gradient'].platforms).toEqual({
    android: null,
    ios: null,
  });
});
