import {recordExport} from '@ledger/backup/backupReminder';
import type {FilterState, Ledger, Settings, Timestamp} from '@ledger/types';
import type {ActionContext} from './ActionContext';

export function createPreferenceActions({runAction, commitChange}: ActionContext) {
  return {
    setFilter: (filter: FilterState): Promise<void> =>
      runAction(ledger => commitChange({...ledger, filter})),

    recordExport: (exportedLedger: Ledger, exportedAt: Timestamp): Promise<void> =>
      runAction(ledger => commitChange(recordExport(ledger, exportedLedger, exportedAt))),

    updateSettings: (changes: Partial<Settings>): Promise<void> =>
      runAction(ledger => commitChange({...ledger, settings: {...ledger.settings, ...changes}})),
  };
}
