import {LedgerFilterSheet} from '@components/organisms/filter/LedgerFilterSheet';
import {useLedgerStore} from '@context/LedgerStoreContext';
import {useShowOverlay} from '@context/OverlayContext';
import {EMPTY_FILTER} from '@ledger/defaults';
import type {FilterState} from '@ledger/types';
import {useRunWithRetry} from './useRunWithRetry';

export function useFilterCommands() {
  const store = useLedgerStore();
  const showOverlay = useShowOverlay();
  const runWithRetry = useRunWithRetry();

  const applyFilter = (filter: FilterState) => runWithRetry(() => store.actions.setFilter(filter));
  const clearFilter = () => applyFilter(EMPTY_FILTER);

  async function openFilterSheet() {
    const {ledger, today} = store.state.getState();
    await showOverlay('sheet', close => (
      <LedgerFilterSheet
        ledger={ledger}
        today={today}
        onClear={clearFilter}
        onApply={filter => {
          close();
          applyFilter(filter);
        }}
      />
    ));
  }

  return {applyFilter, clearFilter, openFilterSheet};
}
