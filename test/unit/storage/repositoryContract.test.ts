import {DEFAULT_DOCUMENTS} from '@ledger/defaults';
import {createLedgerRepository} from '@storage/ledgerRepository';
import {createMemoryRepository} from '../../../dev/standIns/memoryRepository';
import {buildEntry} from '../../support/builders';
import {createFakeStorage} from '../../support/fakeStorage';
import {DOCUMENTS} from '../../support/stores';

const firstEntry = buildEntry({date: '2026-01-01'});
const secondEntry = buildEntry({date: '2026-01-02'});

describe.each([
  ['the stored repository', () => createLedgerRepository(createFakeStorage())],
  ['the in-memory repository', createMemoryRepository],
])('%s', (_name, createRepository) => {
  async function listEntriesAfter(applyChange) {
    const repository = createRepository();
    await repository.list();
    await repository.upsert([firstEntry, secondEntry], DOCUMENTS);
    await applyChange(repository);
    return (await repository.list()).entries;
  }

  test('starts empty', async () => {
    expect(await createRepository().list()).toEqual({...DEFAULT_DOCUMENTS, entries: []});
  });

  test('replaces an entry that has the same id', async () => {
    const changedEntry = {...firstEntry, date: '2020-05-05'};

    const entries = await listEntriesAfter(repository =>
      repository.upsert([changedEntry], DOCUMENTS),
    );

    expect(entries).toEqual([changedEntry, secondEntry]);
  });

  test('deletes by id', async () => {
    const entries = await listEntriesAfter(repository =>
      repository.deleteById(firstEntry.id, DOCUMENTS),
    );

    expect(entries).toEqual([secondEntry]);
  });

  test('deletes by date', async () => {
    const entries = await listEntriesAfter(repository =>
      repository.deleteByDate('2026-01-02', DOCUMENTS),
    );

    expect(entries).toEqual([firstEntry]);
  });

  test('replaces all entries', async () => {
    const newEntry = buildEntry();

    const entries = await listEntriesAfter(repository =>
      repository.replaceAll([newEntry], DOCUMENTS),
    );

    expect(entries).toEqual([newEntry]);
  });
});
