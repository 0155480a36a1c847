import {DEFAULT_DOCUMENTS} from '@ledger/defaults';
import {groupEntriesByMonth, listEntries} from '@ledger/entries';
import {summarizeMonths} from '@ledger/summaries';
import {compareText} from '@ledger/text';
import {createLedgerRepository} from '@storage/ledgerRepository';
import {createLedgerStore} from '@store/ledgerStore';
import {createIdFactory, VENUES} from './builders';
import {createFakeClock} from './fakeClock';
import {createFakeStorage} from './fakeStorage';

export const DOCUMENTS = {...DEFAULT_DOCUMENTS, venues: VENUES};

// Shared, so that a restarted store never repeats an id.
const createUniqueId = createIdFactory();

export function buildLedger({entries = [], ...documents} = {}) {
  return {...DOCUMENTS, ...documents, entriesByMonth: groupEntriesByMonth(entries)};
}

export function summarizeEntries(entries, predicate = () => true) {
  return summarizeMonths(groupEntriesByMonth(entries), predicate);
}

export async function createSeededStorage({entries = [], ...documents} = {}) {
  const storage = createFakeStorage();
  const repository = createLedgerRepository(storage);
  await repository.list();
  await repository.replaceAll(entries, {...DOCUMENTS, ...documents});
  return createFakeStorage(storage.values);
}

export function sortById(records) {
  return [...records].sort((left, right) => compareText(left.id, right.id));
}

/** Starts the real store and repository on `storage`, as a launch of the app does. */
export async function openStore(
  storage,
  {clock = createFakeClock(), createId = createUniqueId} = {},
) {
  const {state, actions} = createLedgerStore({
    repository: createLedgerRepository(storage),
    clock,
    createId,
  });
  await actions.loadLedger();

  function getContents() {
    const {entriesByMonth, ...documents} = state.getState().ledger;
    return {...documents, entries: sortById(listEntries(entriesByMonth))};
  }
  return {state, actions, getContents};
}

export async function readStoredContents(storage) {
  const store = await openStore(createFakeStorage(storage.values));
  expect(store.state.getState().loadStatus).toBe('ready');
  return store.getContents();
}
