import {useLedgerStore} from '@context/LedgerStoreContext';
import type {Settings} from '@ledger/types';
import {useRunWithRetry} from './useRunWithRetry';

export function useUpdateSettings() {
  const {actions} = useLedgerStore();
  const runWithRetry = useRunWithRetry();
  return (changes: Partial<Settings>) => runWithRetry(() => actions.updateSettings(changes));
}
