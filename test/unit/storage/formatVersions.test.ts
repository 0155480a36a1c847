import {readBackup} from '@ledger/backup/readBackup';
import {compareText} from '@ledger/text';
import {listVisibleFields, readCsvFiles} from '../../support/csv';
import {createFixtureFile, readFixture} from '../../support/fakeFiles';
import {createFakeStorage} from '../../support/fakeStorage';
import {readStoredContents} from '../../support/stores';

// The files in fixtures/formats are what users have on their phones. Never edit or regenerate them.

const ENTRIES = [
  {
    date: '2025-12-28',
    raceType: 'horse',
    venueName: '中山',
    bought: 8000,
    payout: 23_400,
    memo: '◎7 "有馬" 🐎\n=雨',
    raceNumber: 11,
    betType: 'trio',
  },
  {date: '2026-12-26', raceType: 'boat', venueName: 'Toda', bought: 3000, payout: 0, memo: '1-3-4'},
];

const openSnapshot = name =>
  readStoredContents(createFakeStorage(JSON.parse(readFixture(`formats/version-1/${name}`))));

test('stored data without the optional fields opens with their defaults', async () => {
  expect(await openSnapshot('storage-without-optional-fields.json')).toMatchObject({
    entries: {length: 2},
    settings: {currencyLabel: '円', monthlyLimit: null, unexportedSince: null},
    filter: {period: {kind: 'all'}, raceTypes: ['horse']},
  });
});

describe('stored data of version 1', () => {
  test('opens with every entry', async () => {
    const entries = listVisibleFields(await openSnapshot('storage.json'));

    expect(entries.sort((left, right) => compareText(left.date, right.date))).toEqual(ENTRIES);
  });

  test('opens with its venues, settings and filter', async () => {
    const {venues, settings, filter} = JSON.parse(readFixture('formats/version-1/storage.json'));

    expect(await openSnapshot('storage.json')).toMatchObject({
      venues: JSON.parse(venues),
      settings: JSON.parse(settings),
      filter: JSON.parse(filter),
    });
  });
});

test('a JSON export of version 1 opens whole', async () => {
  const {venues, entries} = JSON.parse(readFixture('formats/version-1/export.json'));

  expect(await readBackup(createFixtureFile('formats/version-1/export.json'))).toEqual({
    venues,
    entries,
  });
});

test('a CSV export of version 1 opens with every entry', async () => {
  const {entries} = await readCsvFiles([createFixtureFile('formats/version-1/export.csv')]);

  expect(entries).toEqual(ENTRIES);
});
