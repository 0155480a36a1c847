import {sumAmounts} from '@ledger/aggregate';
import {readCsvFiles} from '../../support/csv';
import {createFixtureFile, readFixture} from '../../support/fakeFiles';

const {'invalid-amount.csv': invalidFile, ...validFiles} = JSON.parse(
  readFixture('csv/expected.json'),
);
const readFixtures = (...names) =>
  readCsvFiles(names.map(name => createFixtureFile(`csv/${name}`)));

test.each(Object.entries(validFiles))('%s gives its expected result', async (name, expected) => {
  const {entries, refundedBetCount} = await readFixtures(name);
  const dateCount = new Set(entries.map(entry => entry.date)).size;

  expect({
    dateCount,
    entryCount: entries.length,
    ...sumAmounts(entries),
    refundedBetCount,
  }).toMatchObject(expected);
});

test('invalid-amount.csv is refused with its line, column and value', async () => {
  await expect(readFixtures('invalid-amount.csv')).rejects.toMatchObject({
    problem: {fileName: 'invalid-amount.csv', ...invalidFile.error},
  });
});

test('files picked together are one import', async () => {
  expect((await readFixtures(...Object.keys(validFiles))).entries).toHaveLength(18);
});

test('two files with the same date and race type are refused by name', async () => {
  const file = createFixtureFile('csv/teleboat.csv');

  await expect(readCsvFiles([file, {...file, name: 'copy.csv'}])).rejects.toMatchObject({
    problem: {
      code: 'overlap',
      fileName: 'teleboat.csv',
      otherFileName: 'copy.csv',
      value: '2026-03-14',
    },
  });
});

test('a file above 20 MiB is refused without reading it', async () => {
  const file = {...createFixtureFile('csv/teleboat.csv'), byteCount: 20 * 1024 * 1024 + 1};

  await expect(readCsvFiles([file])).rejects.toMatchObject({problem: {code: 'fileTooLarge'}});
  expect(file.readBase64).not.toHaveBeenCalled();
});
