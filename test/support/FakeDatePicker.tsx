import {TextInput} from 'react-native';

/** Confirms the date key that a test enters. */
export function FakeDatePicker({isVisible, date, onConfirm}) {
  return isVisible && <TextInput testID="date-picker" value={date} onChangeText={onConfirm} />;
}
