import {useMemo} from 'react';
import {Platform, StyleSheet, type ModalProps} from 'react-native';
import DateTimePickerModal from 'react-native-modal-datetime-picker';
import {formatDateKey, getLocalNoon} from '@ledger/dates';
import {MAX_DATE, MIN_DATE} from '@ledger/limits';
import type {DatePickerProps} from '@services/DatePicker';

// A Modal is portrait-only on iPhone by default.
const IOS_MODAL_PROPS: ModalProps = {supportedOrientations: ['portrait', 'landscape']};

export function DatePicker({
  isVisible,
  date,
  language,
  isDark,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}: DatePickerProps) {
  // The Android dialog reopens when its date changes.
  const localNoon = useMemo(() => getLocalNoon(date), [date]);

  const iosProps = {
    locale: language,
    isDarkModeEnabled: isDark,
    themeVariant: isDark ? 'dark' : 'light',
    confirmTextIOS: confirmLabel,
    cancelTextIOS: cancelLabel,
    modalPropsIOS: IOS_MODAL_PROPS,
    modalStyleIOS: styles.sheet,
    pickerStyleIOS: styles.picker,
  } as const;

  // The Android dialog takes its locale and theme from the activity.
  const androidProps = {
    positiveButton: {label: confirmLabel},
    negativeButton: {label: cancelLabel},
    // If the dialog fails to open, isVisible must return to false before it can open again.
    onError: () => onCancel(),
  };

  return (
    <DateTimePickerModal
      mode="date"
      isVisible={isVisible}
      date={localNoon}
      minimumDate={getLocalNoon(MIN_DATE)}
      maximumDate={getLocalNoon(MAX_DATE)}
      onConfirm={pickedTime => onConfirm(formatDateKey(pickedTime))}
      onCancel={onCancel}
      {...(Platform.OS === 'ios' ? iosProps : androidProps)}
    />
  );
}

const styles = StyleSheet.create({
  // maxWidth keeps the sheet clear of the display cutout in landscape.
  sheet: {alignSelf: 'center', width: '95%', maxWidth: 420},
  picker: {alignItems: 'center'},
});
