import {useCallback} from 'react';
import {useShowOverlay} from '@context/OverlayContext';
import {useEntryCommands} from '@hooks/useEntryCommands';
import {useFocusedLedger} from '@hooks/useFocusedLedger';
import {listEntriesOnDate} from '@ledger/entries';
import {summarizeDay} from '@ledger/summaries';
import type {DateKey} from '@ledger/types';
import {DayEntriesSheet} from './partials/DayEntriesSheet';

/** Returns a function that lists a day's entries in a sheet. */
export function useDayEntriesSheet(): (date: DateKey) => Promise<void> {
  const {ledger, predicate} = useFocusedLedger();
  const {addEntry, editEntry, deleteEntry} = useEntryCommands();
  const showOverlay = useShowOverlay();

  return useCallback(
    async date => {
      // The sheet's result is the chosen command, which must run after the sheet has closed.
      const runCommand = await showOverlay<() => void>('sheet', close => (
        <DayEntriesSheet
          day={summarizeDay(date, listEntriesOnDate(ledger.entriesByMonth, date).filter(predicate))}
          venues={ledger.venues}
          onAdd={() => close(() => addEntry(date))}
          onEdit={entry => close(() => editEntry(entry))}
          onDelete={entry => close(() => deleteEntry(entry))}
        />
      ));
      runCommand?.();
    },
    [ledger, predicate, showOverlay, addEntry, editEntry, deleteEntry],
  );
}
