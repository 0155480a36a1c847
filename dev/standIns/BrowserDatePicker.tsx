import {useEffect, useRef, useState} from 'react';
import {MAX_DATE, MIN_DATE} from '@ledger/limits';
import type {DatePickerProps} from '@services/DatePicker';

const INPUT_LABELS = {en: 'Select date', ja: '日付を選択'};

function DateDialog({
  date,
  language,
  isDark,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}: DatePickerProps) {
  const dialogRef = useRef<HTMLDialogElement>(null);
  const [selectedDate, setSelectedDate] = useState(date);

  useEffect(() => {
    dialogRef.current?.showModal();
  }, []);

  return (
    <dialog
      ref={dialogRef}
      className="date-picker"
      style={{colorScheme: isDark ? 'dark' : 'light'}}
      onCancel={onCancel}>
      <form
        onSubmit={event => {
          event.preventDefault();
          onConfirm(selectedDate);
        }}>
        <input
          type="date"
          aria-label={INPUT_LABELS[language]}
          required
          min={MIN_DATE}
          max={MAX_DATE}
          value={selectedDate}
          onChange={event => setSelectedDate(event.target.value)}
        />
        <button type="button" onClick={onCancel}>
          {cancelLabel}
        </button>
        <button type="submit">{confirmLabel}</button>
      </form>
    </dialog>
  );
}

/** Mounts the dialog on each opening, so that its input starts at `date`. */
export function BrowserDatePicker(props: DatePickerProps) {
  return props.isVisible ? <DateDialog {...props} /> : null;
}
