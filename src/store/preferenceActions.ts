import type {Settings} from '@ledger/types';
import type {ActionContext} from './ActionContext';

export function createPreferenceActions({runAction, commitChange}: ActionContext) {
  return {
    updateSettings: (changes: Partial<Settings>): Promise<void> =>
      runAction(ledger => commitChange({...ledger, settings: {...ledger.settings, ...changes}})),
  };
}
