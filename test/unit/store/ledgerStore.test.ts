import {addEntries, EntryLimitError, groupEntriesByMonth} from '@ledger/entries';
import {buildDraft, buildEntry, KYOTO, TOKYO, VENUES} from '../../support/builders';
import {createFakeClock} from '../../support/fakeClock';
import {createSeededStorage, DOCUMENTS, openStore} from '../../support/stores';

const entry = buildEntry();

async function openSeededStore(documents = {}) {
  const storage = await createSeededStorage({entries: [entry], ...documents});
  const clock = createFakeClock('2026-12-27T03:00:00.000Z');
  return {storage, ...(await openStore(storage, {clock}))};
}

test('an entry and its new venue are stored in one write', async () => {
  const {actions, storage} = await openSeededStore();

  await actions.addEntry(buildDraft({venueName: 'Ascot'}));

  expect(storage.setMany).toHaveBeenCalledTimes(1);
  expect(storage.values.venues).toContain('Ascot');
});

test('an edit keeps the id and createdAt, and sets updatedAt', async () => {
  const {actions, getContents} = await openSeededStore();

  await actions.updateEntry(entry, buildDraft({date: '2025-06-01'}));

  expect(getContents().entries).toEqual([
    {...entry, date: '2025-06-01', updatedAt: '2026-12-27T03:00:00.000Z'},
  ]);
});

test('deleting the last entry of a venue keeps the venue', async () => {
  const {actions, getContents} = await openSeededStore();

  await actions.deleteEntry(entry);

  expect(getContents()).toMatchObject({entries: [], venues: VENUES});
});

test('importing the same source twice adds nothing', async () => {
  const {actions} = await openSeededStore();
  const source = {venues: VENUES, entries: [buildEntry({date: '2026-01-01'})]};
  await actions.importEntries(source);

  expect(await actions.importEntries(source)).toMatchObject({addedEntries: [], addedVenues: []});
});

test('a merge moves the filter selection to the remaining venue', async () => {
  const {actions, getContents} = await openSeededStore({
    filter: {...DOCUMENTS.filter, venueIds: [TOKYO.id]},
  });

  await actions.mergeVenues(TOKYO.id, KYOTO.id);

  expect(getContents().filter.venueIds).toEqual([KYOTO.id]);
});

test('a full ledger refuses another entry', () => {
  const entriesByMonth = groupEntriesByMonth(Array(120_000).fill(entry));

  expect(() => addEntries(entriesByMonth, [buildEntry()])).toThrow(EntryLimitError);
});
