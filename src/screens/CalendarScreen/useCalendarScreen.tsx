import {useCallback, useMemo} from 'react';
import {useShowOverlay} from '@context/OverlayContext';
import {useFocusedLedger} from '@hooks/useFocusedLedger';
import {isBackupReminderDue} from '@ledger/backup/backupReminder';
import {getMonthKey} from '@ledger/dates';
import {calculateLimitUsage} from '@ledger/monthlyLimit';
import {summarizeDay, summarizeMonth} from '@ledger/summaries';
import type {DateKey, MonthKey} from '@ledger/types';
import {MonthPickerSheet} from './partials/MonthPickerSheet';
import {useCalendarMenu} from './useCalendarMenu';
import {useDateSelection} from './useDateSelection';
import {useDayEntriesSheet} from './useDayEntriesSheet';

export function useCalendarScreen() {
  const {ledger, today, predicate} = useFocusedLedger();
  const {entriesByMonth} = ledger;
  const selection = useDateSelection(today);
  const {month, selectedDate, selectDate, selectMonth} = selection;
  const openMenu = useCalendarMenu(selectedDate);
  const openDayEntriesSheet = useDayEntriesSheet();
  const showOverlay = useShowOverlay();

  const summary = useMemo(
    () => summarizeMonth(entriesByMonth, month, predicate),
    [entriesByMonth, month, predicate],
  );
  const selectedDays = useMemo(() => {
    const entries = summary.entries.filter(entry => entry.date === selectedDate);
    return entries.length > 0 ? [summarizeDay(selectedDate, entries)] : [];
  }, [summary, selectedDate]);

  const handleDayLongPress = useCallback(
    (date: DateKey) => {
      selectDate(date);
      openDayEntriesSheet(date);
    },
    [openDayEntriesSheet, selectDate],
  );

  async function openMonthPicker() {
    const chosenMonth = await showOverlay<MonthKey>('sheet', close => (
      <MonthPickerSheet
        selectedMonth={month}
        currentMonth={getMonthKey(today)}
        getMonthTotal={key => summarizeMonth(entriesByMonth, key, predicate).total}
        onSelect={close}
      />
    ));
    if (chosenMonth) {
      selectMonth(chosenMonth);
    }
  }

  return {
    ...selection,
    ledger,
    today,
    summary,
    selectedDays,
    limitUsage: calculateLimitUsage(ledger, month),
    isBackupDue: isBackupReminderDue(ledger, today),
    handleDayLongPress,
    openMenu,
    openMonthPicker,
  };
}
