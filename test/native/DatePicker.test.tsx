import {datePickerModule} from './support/nativeModules';
import DateTimePicker from '@react-native-community/datetimepicker';
import {fireEvent, render, screen, waitFor} from '@testing-library/react-native';
import {Modal, Platform} from 'react-native';
import {DatePicker} from '@native/DatePicker';

// Outside UTC, one of these local times falls on another UTC date.
const TIMES_ON_JUNE_7 = [new Date(2026, 5, 7, 0, 5), new Date(2026, 5, 7, 23, 55)];

function renderDatePicker(overrides = {}) {
  const props = {
    isVisible: true,
    date: '2026-05-31',
    language: 'ja',
    isDark: false,
    confirmLabel: '決定',
    cancelLabel: 'キャンセル',
    onConfirm: jest.fn(),
    onCancel: jest.fn(),
    ...overrides,
  };
  render(<DatePicker {...props} />);
  return props;
}

beforeEach(() => jest.useFakeTimers());

if (Platform.OS === 'ios') {
  describe('iOS sheet', () => {
    function getNativePicker() {
      return screen.UNSAFE_getByType(DateTimePicker).children[0];
    }

    test('shows nothing while hidden', () => {
      renderDatePicker({isVisible: false});

      expect(screen.queryByRole('button')).toBeNull();
    });

    test('opens at local noon within the supported range', () => {
      renderDatePicker();

      expect(getNativePicker().props).toMatchObject({
        date: new Date(2026, 4, 31, 12).getTime(),
        minimumDate: new Date(1950, 0, 1, 12).getTime(),
        maximumDate: new Date(2099, 11, 31, 12).getTime(),
      });
    });

    test('follows the language and theme of the app', () => {
      renderDatePicker({isDark: true});

      expect(getNativePicker().props).toMatchObject({locale: 'ja', themeVariant: 'dark'});
    });

    test('supports landscape', () => {
      renderDatePicker();

      expect(screen.UNSAFE_getByType(Modal).props.supportedOrientations).toContain('landscape');
    });

    test.each(TIMES_ON_JUNE_7)('confirms the local date of %p', time => {
      const {onConfirm} = renderDatePicker();

      fireEvent(getNativePicker(), 'change', {nativeEvent: {timestamp: time.getTime()}});
      fireEvent.press(screen.getByRole('button', {name: '決定'}));

      expect(onConfirm).toHaveBeenCalledWith('2026-06-07');
    });

    test('cancels from the cancel button', () => {
      const {onCancel} = renderDatePicker();

      fireEvent.press(screen.getByRole('button', {name: 'キャンセル'}));

      expect(onCancel).toHaveBeenCalledTimes(1);
    });
  });
}

if (Platform.OS === 'android') {
  describe('Android dialog', () => {
    beforeEach(() => {
      datePickerModule.open.mockReturnValue(new Promise(() => {}));
    });

    test('does not open while hidden', () => {
      renderDatePicker({isVisible: false});

      expect(datePickerModule.open).not.toHaveBeenCalled();
    });

    test('opens at local noon within the supported range', () => {
      renderDatePicker();

      expect(datePickerModule.open.mock.lastCall[0]).toMatchObject({
        value: new Date(2026, 4, 31, 12).getTime(),
        minimumDate: new Date(1950, 0, 1, 12).getTime(),
        maximumDate: new Date(2099, 11, 31, 12).getTime(),
      });
    });

    test('uses the translated button labels', () => {
      renderDatePicker();

      expect(datePickerModule.open.mock.lastCall[0].dialogButtons).toMatchObject({
        positive: {label: '決定'},
        negative: {label: 'キャンセル'},
      });
    });

    test('does not reopen when the parent renders again', () => {
      const props = renderDatePicker();

      screen.rerender(<DatePicker {...props} onConfirm={jest.fn()} />);

      expect(datePickerModule.open).toHaveBeenCalledTimes(1);
    });

    test.each(TIMES_ON_JUNE_7)('confirms the local date of %p', async time => {
      datePickerModule.open.mockResolvedValue({action: 'dateSetAction', timestamp: time.getTime()});

      const {onConfirm} = renderDatePicker();

      await waitFor(() => expect(onConfirm).toHaveBeenCalledWith('2026-06-07'));
    });

    test('cancels when the user dismisses the dialog', async () => {
      datePickerModule.open.mockResolvedValue({action: 'dismissedAction'});

      const {onCancel} = renderDatePicker();

      await waitFor(() => expect(onCancel).toHaveBeenCalledTimes(1));
    });

    test('cancels when the dialog fails to open', async () => {
      datePickerModule.open.mockRejectedValue({code: 'E_NO_ACTIVITY'});

      const {onCancel} = renderDatePicker();

      await waitFor(() => expect(onCancel).toHaveBeenCalledTimes(1));
    });
  });
}
