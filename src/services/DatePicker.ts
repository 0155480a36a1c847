import type {DateKey, LanguageCode} from '@ledger/types';

export interface DatePickerProps {
  readonly isVisible: boolean;
  readonly date: DateKey;
  readonly language: LanguageCode;
  readonly isDark: boolean;
  readonly confirmLabel: string;
  readonly cancelLabel: string;
  /** Receives a date from MIN_DATE to MAX_DATE. */
  readonly onConfirm: (date: DateKey) => void;
  readonly onCancel: () => void;
}
