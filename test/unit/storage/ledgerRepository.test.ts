import {createLedgerRepository} from '@storage/ledgerRepository';
import {buildEntry} from '../../support/builders';
import {createFakeStorage} from '../../support/fakeStorage';
import {createSeededStorage, DOCUMENTS} from '../../support/stores';

const buildEntries = (count, overrides?) =>
  Array.from({length: count}, () => buildEntry(overrides));

async function openRepository(entries) {
  const storage = await createSeededStorage({entries});
  const repository = createLedgerRepository(storage);
  const {entries: storedEntries, ...documents} = await repository.list();
  return {storage, repository, storedEntries, documents};
}

test('stores 10,000 entries with 200-character Japanese memos within the limits of Android', async () => {
  const entries = buildEntries(10_000, {memo: '競'.repeat(200)});

  const {storedEntries} = await openRepository(entries);

  expect(storedEntries).toEqual(entries);
});

test('the storage fake rejects those entries as one value', async () => {
  const value = JSON.stringify(buildEntries(10_000, {memo: '競'.repeat(200)}));

  await expect(createFakeStorage().setMany({entries: value})).rejects.toThrow('Row too large');
});

test('an edit writes its chunk and the manifest in one call', async () => {
  const entries = buildEntries(1500);
  const {storage, repository, documents} = await openRepository(entries);

  await repository.upsert([{...entries[700], payout: 5}], documents);

  expect(storage.setMany.mock.calls.map(([values]) => Object.keys(values))).toEqual([
    ['manifest', 'entries/1'],
  ]);
});

test('a new entry reuses the slot of a deleted one', async () => {
  const entries = buildEntries(1000);
  const {storage, repository, documents} = await openRepository(entries);

  await repository.deleteById(entries[0].id, documents);
  await repository.upsert([buildEntry()], documents);

  expect(JSON.parse(storage.values.manifest).chunkCount).toBe(2);
});

test('replacing all entries empties the unused chunks', async () => {
  const {storage, repository, documents} = await openRepository(buildEntries(600));

  await repository.replaceAll([buildEntry()], documents);

  expect(storage.values['entries/1']).toBe('[]');
});

test('a write is refused after a failed load', async () => {
  const repository = createLedgerRepository(createFakeStorage({manifest: '{'}));
  await expect(repository.list()).rejects.toThrow();

  await expect(repository.upsert([], DOCUMENTS)).rejects.toThrow('Write refused');
});

test('a newer format version is a load error that names both versions', async () => {
  const repository = createLedgerRepository(createFakeStorage({manifest: '{"version":3}'}));

  await expect(repository.list()).rejects.toThrow(
    'Unsupported storage version: expected 1, received 3',
  );
});

test('the next write undoes a write that committed but reported failure', async () => {
  const entries = [buildEntry()];
  const {storage, repository, documents} = await openRepository(entries);
  storage.setMany.mockImplementationOnce(async values => {
    Object.assign(storage.values, values);
    throw new Error('Read-back failed');
  });
  await expect(repository.upsert([buildEntry()], documents)).rejects.toThrow();

  await repository.upsert([], documents);

  expect((await repository.list()).entries).toEqual(entries);
});

test('raw values include the readable keys when one key is unreadable', async () => {
  const storage = createFakeStorage({manifest: 'first', venues: 'second'});
  storage.getMany.mockRejectedValueOnce(new Error('Row too large'));

  expect(await createLedgerRepository(storage).readRawValues()).toEqual({
    manifest: null,
    venues: 'second',
  });
});
