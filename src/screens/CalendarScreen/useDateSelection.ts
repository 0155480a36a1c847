import {useCallback, useRef, useState} from 'react';
import {useOpenEntries} from '@hooks/useOpenEntries';
import {addMonths, getFirstDate, getMonthKey, isDateKey} from '@ledger/dates';
import type {DateKey, MonthKey} from '@ledger/types';

const DOUBLE_TAP_INTERVAL_MS = 300;

/** The selected date, which also determines the visible month. */
export function useDateSelection(today: DateKey) {
  const openEntries = useOpenEntries();
  // Null selects today, so the selection moves on at midnight.
  const [chosenDate, setChosenDate] = useState<DateKey | null>(null);
  const lastTap = useRef<{date: DateKey; time: number} | null>(null);
  const selectedDate = chosenDate ?? today;
  const month = getMonthKey(selectedDate);

  const selectDate = useCallback(
    (date: DateKey) => setChosenDate(date === today ? null : date),
    [today],
  );

  const openDayEntries = useCallback(
    (date: DateKey) => openEntries({kind: 'period', key: date}),
    [openEntries],
  );

  /** Selects at once. A second tap on the same date also opens its entries. */
  const handleDayTap = useCallback(
    (date: DateKey) => {
      const time = Date.now();
      const isDoubleTap =
        lastTap.current?.date === date && time - lastTap.current.time <= DOUBLE_TAP_INTERVAL_MS;
      lastTap.current = isDoubleTap ? null : {date, time};
      selectDate(date);
      if (isDoubleTap) {
        openDayEntries(date);
      }
    },
    [openDayEntries, selectDate],
  );

  function selectMonth(newMonth: MonthKey) {
    const date = newMonth === getMonthKey(today) ? today : getFirstDate(newMonth);
    if (isDateKey(date)) {
      selectDate(date);
    }
  }

  const changeMonth = (monthCount: number) => selectMonth(addMonths(month, monthCount));

  return {selectedDate, month, selectDate, selectMonth, changeMonth, handleDayTap, openDayEntries};
}
