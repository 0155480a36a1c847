import {buildDailyEntries, buildDraft, buildEntry, KYOTO, TOKYO} from '../../support/builders';
import {createFakeStorage} from '../../support/fakeStorage';
import {createSeededStorage, DOCUMENTS, openStore, readStoredContents} from '../../support/stores';

// Two chunks.
const entries = buildDailyEntries(Array(501).fill(-100), '2020-01-01');
const importedVenue = {...TOKYO, id: 'imported', name: 'Ascot'};
const source = {venues: [importedVenue], entries: [buildEntry({venue: importedVenue})]};

const ACTIONS = {
  addEntry: ({actions}) => actions.addEntry(buildDraft({venueName: 'Ascot'})),
  updateEntry: ({actions}) => actions.updateEntry(entries[0], buildDraft()),
  deleteEntry: ({actions}) => actions.deleteEntry(entries[500]),
  deleteEntriesOnDate: ({actions}) => actions.deleteEntriesOnDate('2020-01-01'),
  importEntries: ({actions}) => actions.importEntries(source),
  renameVenue: ({actions}) => actions.renameVenue(TOKYO.id, 'Fuchu'),
  setVenueHidden: ({actions}) => actions.setVenueHidden(TOKYO.id, true),
  mergeVenues: ({actions}) => actions.mergeVenues(TOKYO.id, KYOTO.id),
  setFilter: ({actions}) => actions.setFilter({...DOCUMENTS.filter, raceTypes: ['boat']}),
  updateSettings: ({actions}) => actions.updateSettings({currencyLabel: '円'}),
  recordExport: ({actions, state}) =>
    actions.recordExport(state.getState().ledger, '2026-12-27T00:00:00.000Z'),
};

async function openSeededStore() {
  const storage = await createSeededStorage({entries});
  // A constant id makes the results of two stores comparable.
  return {storage, ...(await openStore(storage, {createId: () => 'new-id'}))};
}

async function getContentsAfter(...actionsToRun) {
  const store = await openSeededStore();
  for (const runAction of actionsToRun) {
    await runAction(store);
  }
  return store.getContents();
}

async function expectMemoryAndStorage(store, expectedContents) {
  expect(store.getContents()).toEqual(expectedContents);
  expect(await readStoredContents(store.storage)).toEqual(expectedContents);
}

test('the list of actions is complete', async () => {
  const {loadLedger, refreshToday, ...writingActions} = (await openSeededStore()).actions;

  expect(Object.keys(ACTIONS).sort()).toEqual(Object.keys(writingActions).sort());
});

describe.each(Object.entries(ACTIONS))('%s', (_name, runAction) => {
  async function runFailingAction() {
    const store = await openSeededStore();
    store.storage.setMany.mockRejectedValueOnce(new Error('SQLITE_FULL'));
    await expect(runAction(store)).rejects.toThrow('SQLITE_FULL');
    return store;
  }

  test('makes one storage call, a setMany', async () => {
    const store = await openSeededStore();
    const {getAllKeys, getMany, setMany} = store.storage;
    jest.clearAllMocks();

    await runAction(store);

    expect([getAllKeys, getMany, setMany].map(method => method.mock.calls.length)).toEqual([
      0, 0, 1,
    ]);
  });

  test('leaves the state before it when that call fails', async () => {
    await expectMemoryAndStorage(await runFailingAction(), await getContentsAfter());
  });

  test('applies once when retried', async () => {
    const store = await runFailingAction();

    await runAction(store);

    await expectMemoryAndStorage(store, await getContentsAfter(runAction));
  });

  test('applies once when retried after a call that committed and then failed', async () => {
    const store = await runFailingAction();
    Object.assign(store.storage.values, ...store.storage.setMany.mock.lastCall);

    await runAction(store);

    await expectMemoryAndStorage(store, await getContentsAfter(runAction));
  });
});

test.each([0, 1, 2])(
  'of three overlapping actions, only the failing one at index %i is undone',
  async failingIndex => {
    const overlappingActions = [ACTIONS.addEntry, ACTIONS.mergeVenues, ACTIONS.deleteEntry];
    const store = await openSeededStore();
    const {setMany} = store.storage;
    const writeValues = setMany.getMockImplementation();
    setMany.mockImplementation(async values => {
      await new Promise(resolve => setTimeout(resolve, 5));
      if (setMany.mock.calls.length - 1 === failingIndex) {
        throw new Error('SQLITE_FULL');
      }
      await writeValues(values);
    });

    await Promise.allSettled(overlappingActions.map(runAction => runAction(store)));

    await expectMemoryAndStorage(
      store,
      await getContentsAfter(...overlappingActions.toSpliced(failingIndex, 1)),
    );
  },
);

test.each(['getAllKeys', 'getMany'])(
  'a failure of %s is a load error that a retry overcomes',
  async method => {
    const storage = await createSeededStorage({entries});
    storage[method].mockRejectedValueOnce(new Error('SQLITE_BUSY'));
    const store = await openStore(storage);
    expect(store.state.getState().loadStatus).toBe('failed');

    await store.actions.loadLedger();

    expect(store.getContents().entries).toEqual(entries);
  },
);

test('an action after a failed load writes nothing', async () => {
  const storage = createFakeStorage({manifest: ''});
  const store = await openStore(storage);

  await expect(ACTIONS.addEntry(store)).rejects.toThrow('Action refused');

  expect(storage.setMany).not.toHaveBeenCalled();
});
