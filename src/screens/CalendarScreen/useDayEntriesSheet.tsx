import {useCallback} from 'react';
import {useLedgerStore} from '@context/LedgerStoreContext';
import {useShowOverlay} from '@context/OverlayContext';
import {useEntryCommands} from '@hooks/useEntryCommands';
import {listEntriesOnDate} from '@ledger/entries';
import {getFilterPredicate} from '@ledger/filter';
import {summarizeDay} from '@ledger/summaries';
import type {DateKey} from '@ledger/types';
import {DayEntriesSheet} from './partials/DayEntriesSheet';

/** Returns a function that lists a day's entries in a sheet. */
export function useDayEntriesSheet(): (date: DateKey) => Promise<void> {
  const store = useLedgerStore();
  const {addEntry, editEntry, deleteEntry} = useEntryCommands();
  const showOverlay = useShowOverlay();

  return useCallback(
    async date => {
      // Read on demand, so that a change to the ledger does not render every day cell again.
      const {ledger, today} = store.state.getState();
      const predicate = getFilterPredicate(ledger.filter, today);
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
    [store, showOverlay, addEntry, editEntry, deleteEntry],
  );
}
