import {screen} from '@testing-library/react-native';
import {buildEntry} from '../support/builders';
import {createFixtureFile, createPickedFile} from '../support/fakeFiles';
import {fillField, importFiles, pressButton, selectOption} from '../support/interactions';
import {getButton, listLabels} from '../support/queries';
import {renderApp} from '../support/renderApp';

const localEntries = [buildEntry({date: '2026-01-16'})];
const spreadsheet = createFixtureFile('csv/spreadsheet-english.csv');
let app;

beforeEach(async () => {
  app = await renderApp({entries: localEntries});
  await pressButton('Settings');
});

describe('the preview of two files', () => {
  beforeEach(() =>
    importFiles(app.fileGateway, spreadsheet, createFixtureFile('csv/jra-12-columns.csv')),
  );

  test('shows what will be added and skipped', () => {
    expect(listLabels(/^(Bought|Payout|Dates to|Entries to)/)).toEqual([
      'Bought ¥9,100',
      'Payout ¥32,810',
      'Dates to add 3',
      'Dates to skip 1',
      'Entries to add 8',
    ]);
  });

  test('says how many bets were refunded', () => {
    expect(screen.getByText('1 bet was refunded in full and is left out.')).toBeOnTheScreen();
  });

  test('stores nothing when cancelled', async () => {
    await pressButton('Cancel');

    expect(await app.listStoredEntries()).toEqual(localEntries);
  });

  test('leads to the import summary', async () => {
    await pressButton('Import');

    expect(screen.getByLabelText('Entries added 8')).toBeOnTheScreen();
  });
});

describe('a file that leaves things undecided', () => {
  beforeEach(() =>
    importFiles(app.fileGateway, createPickedFile('bets.csv', 'Date,Out,Payout\n1/2/2026,500,0')),
  );

  test('cannot continue before the answers', () => {
    expect(getButton('Continue')).toBeDisabled();
  });

  test('is imported as answered', async () => {
    await selectOption('Out: 500');
    await selectOption('Feb 1, 2026');
    await fillField('Venue for rows that have none', 'Kawasaki');
    await selectOption('Keirin');
    await pressButton('Continue');
    await pressButton('Import');

    expect((await app.listStoredEntries())[1]).toMatchObject({
      date: '2026-02-01',
      raceType: 'keirin',
      bought: 500,
    });
  });
});

test('an unreadable row names its file, line and cause, and stops every file', async () => {
  await importFiles(
    app.fileGateway,
    createFixtureFile('csv/teleboat.csv'),
    createFixtureFile('csv/invalid-amount.csv'),
  );

  expect(
    screen.getByText('invalid-amount.csv, line 3, column “Bought” “about 2000” is not an amount.'),
  ).toBeOnTheScreen();
  expect(await app.listStoredEntries()).toEqual(localEntries);
});

test('a slow read shows progress', async () => {
  const file = createFixtureFile('csv/teleboat.csv');
  file.readBase64.mockResolvedValueOnce('').mockReturnValue(new Promise(() => {}));

  await importFiles(app.fileGateway, file);

  expect(screen.getByRole('progressbar', {name: 'Reading…'})).toBeOnTheScreen();
});

test('a CSV export is saved but does not count as a backup', async () => {
  await pressButton(/^Export for spreadsheets/);

  expect(app.fileGateway.savedFiles).toMatchObject([
    {name: 'ledger-20261227.csv', mimeType: 'text/csv'},
  ]);
  expect(screen.getByText('Not exported yet')).toBeOnTheScreen();
});

test('the preview shows both figures of a total that disagrees', async () => {
  const text = '日付,場名,馬／組番,購入金額,払戻／返還金額\n20240601,東京,07,500,0\n,合計,,900,0';

  await importFiles(app.fileGateway, createPickedFile('jra.csv', text));

  expect(
    screen.getByText('jra.csv: the total of “購入金額” says 900, but its rows add up to 500.'),
  ).toBeOnTheScreen();
});
