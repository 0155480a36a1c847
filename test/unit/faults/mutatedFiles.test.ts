import fc from 'fast-check';
import {BackupError} from '@ledger/backup/BackupError';
import {readBackup} from '@ledger/backup/readBackup';
import {CsvError} from '@ledger/csv/CsvError';
import {listOpenQuestions, readCsv} from '../../support/csv';
import {createPickedFile, readFixture} from '../../support/fakeFiles';
import {createFakeStorage} from '../../support/fakeStorage';
import {openStore, readStoredContents, sortById} from '../../support/stores';

const SYNTAX_BYTES = [...Buffer.from('",;\n\r{}[]:-.019')];

/** Replaces up to three bytes at one position, or truncates the file there. */
function mutateBytes(bytes) {
  return fc
    .record({
      index: fc.noBias(fc.nat(bytes.length)),
      removedCount: fc.constantFrom(0, 1, 1, 1, 3, bytes.length),
      insertedBytes: fc.array(fc.oneof(fc.nat(255), fc.constantFrom(...SYNTAX_BYTES)), {
        maxLength: 2,
      }),
    })
    .map(({index, removedCount, insertedBytes}) =>
      Buffer.from([...bytes].toSpliced(index, removedCount, ...insertedBytes)),
    );
}

/** Runs `importBytes` on mutations of a fixture. It may throw only `RefusalError`. */
async function checkMutations(fixtureName, RefusalError, importBytes) {
  const outcomes = new Set();
  const property = fc.asyncProperty(mutateBytes(readFixture(fixtureName)), async bytes => {
    try {
      await importBytes(bytes);
      outcomes.add('imported');
    } catch (error) {
      if (!(error instanceof RefusalError)) {
        throw error;
      }
      outcomes.add('refused');
    }
  });
  await fc.assert(property, {seed: 1, numRuns: 400});
  expect(outcomes).toEqual(new Set(['imported', 'refused']));
}

async function importAndRestart(source) {
  const storage = createFakeStorage();
  await (await openStore(storage)).actions.importEntries(source);
  return readStoredContents(storage);
}

const listFigures = entries =>
  sortById(entries).map(({date, bought, payout, memo}) => ({date, bought, payout, memo}));

test('a mutated JSON export is stored as the file says, or refused', async () => {
  await checkMutations('formats/version-1/export.json', BackupError, async bytes => {
    const {entries} = await importAndRestart(
      await readBackup(createPickedFile('ledger.json', bytes)),
    );

    expect(listFigures(entries)).toEqual(listFigures(JSON.parse(bytes).entries));
  });
});

test.each([
  'csv/jra-12-columns.csv',
  'csv/teleboat.csv',
  'csv/spreadsheet-japanese.csv',
  'formats/version-1/export.csv',
])(
  'a mutation of %s is stored as previewed, raises a question, or is refused',
  async fixtureName => {
    await checkMutations(fixtureName, CsvError, async bytes => {
      if ((await listOpenQuestions(bytes)).length > 0) {
        return;
      }
      const {source} = await readCsv(bytes);

      const {entries} = await importAndRestart(source);

      expect(listFigures(entries)).toEqual(listFigures(source.entries));
    });
  },
);
