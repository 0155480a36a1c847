import {createStore} from 'zustand/vanilla';
import {trackUnexportedChange} from '@ledger/backup/backupReminder';
import {formatDateKey} from '@ledger/dates';
import {DEFAULT_DOCUMENTS} from '@ledger/defaults';
import {groupEntriesByMonth} from '@ledger/entries';
import type {DateKey, Ledger} from '@ledger/types';
import type {Services} from '@services/Services';
import type {ActionContext} from './ActionContext';
import {createEntryActions} from './entryActions';
import {createPreferenceActions} from './preferenceActions';
import {createTaskQueue} from './taskQueue';
import {createVenueActions} from './venueActions';

export interface LedgerState {
  readonly loadStatus: 'loading' | 'ready' | 'failed';
  readonly ledger: Ledger;
  readonly today: DateKey;
}

export type LedgerStore = ReturnType<typeof createLedgerStore>;

type StoreServices = Pick<Services, 'repository' | 'clock' | 'createId'>;

export function createLedgerStore({repository, clock, createId}: StoreServices) {
  const getToday = () => formatDateKey(clock.getCurrentTime());
  const getTimestamp = () => clock.getCurrentTime().toISOString();
  const enqueueTask = createTaskQueue();
  const state = createStore<LedgerState>(() => ({
    loadStatus: 'loading',
    ledger: {...DEFAULT_DOCUMENTS, entriesByMonth: new Map()},
    today: getToday(),
  }));

  const context: ActionContext = {
    repository,
    createId,
    getTimestamp,

    runAction: action =>
      enqueueTask(() => {
        const {loadStatus, ledger} = state.getState();
        if (loadStatus !== 'ready') {
          throw new Error(`Action refused: expected loadStatus ready, received ${loadStatus}`);
        }
        return action(ledger);
      }),

    async commitChange(changedLedger, write = documents => repository.upsert([], documents)) {
      const previousLedger = state.getState().ledger;
      const ledger = trackUnexportedChange(previousLedger, changedLedger, getTimestamp());
      state.setState({ledger});
      try {
        await write({venues: ledger.venues, settings: ledger.settings, filter: ledger.filter});
      } catch (error) {
        state.setState({ledger: previousLedger});
        throw error;
      }
    },
  };

  function loadLedger(): Promise<void> {
    return enqueueTask(async () => {
      state.setState({loadStatus: 'loading'});
      try {
        const {entries, ...documents} = await repository.list();
        const ledger = {...documents, entriesByMonth: groupEntriesByMonth(entries)};
        state.setState({loadStatus: 'ready', ledger});
      } catch {
        state.setState({loadStatus: 'failed'});
      }
    });
  }

  function refreshToday(): void {
    const today = getToday();
    if (today !== state.getState().today) {
      state.setState({today});
    }
  }

  const actions = {
    loadLedger,
    refreshToday,
    ...createEntryActions(context),
    ...createVenueActions(context),
    ...createPreferenceActions(context),
  };
  return {state, actions};
}
