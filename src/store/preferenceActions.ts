import type {FilterState, Settings} from '@ledger/types';
import type {ActionContext} from './ActionContext';

export function createPreferenceActions({runAction, commitChange}: ActionContext) {
  return {
    setFilter: (filter: FilterState): Promise<void> =>
      runAction(ledger => commitChange({...ledger, filter})),

    updateSettings: (changes: Partial<Settings>): Promise<void> =>
      runAction(ledger => commitChange({...ledger, settings: {...ledger.settings, ...changes}})),
  };
}
