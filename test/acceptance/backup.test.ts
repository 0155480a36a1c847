import {screen} from '@testing-library/react-native';
import {buildBackup, buildEntry, TODA, VENUES} from '../support/builders';
import {createJsonFile, createPickedFile} from '../support/fakeFiles';
import {importFiles, pressButton} from '../support/interactions';
import {listLabels, listRowTitles} from '../support/queries';
import {renderApp} from '../support/renderApp';

const listSummaryCounts = () => listLabels(/^(Dates|Entries) (added|skipped)/);

test('check 9: an export restores every entry and venue on a fresh install', async () => {
  const entries = [
    buildEntry({date: '2025-03-01', memo: '◎7 "雨"\n🐎'}),
    buildEntry({venue: TODA}),
  ];
  const originalInstall = await renderApp({entries});
  await pressButton('Settings');
  await pressButton('Export');
  const [{name, text}] = originalInstall.fileGateway.savedFiles;
  screen.unmount();

  const {fileGateway, repository} = await renderApp();
  await pressButton('Settings');
  await importFiles(fileGateway, createPickedFile(name, text));

  expect(listSummaryCounts()).toEqual(['Dates added 2', 'Dates skipped 0', 'Entries added 2']);
  expect(await repository.list()).toMatchObject({entries, venues: VENUES});
});

describe('check 10: importing a date that exists locally', () => {
  const localEntry = buildEntry({bought: 1000});
  const file = createJsonFile(buildBackup({entries: [buildEntry({venue: TODA, bought: 7000})]}));

  async function importOverLocalEntry() {
    const app = await renderApp({entries: [localEntry]});
    await pressButton('Settings');
    await importFiles(app.fileGateway, file);
    return app;
  }

  test('skips the date and leaves its entries unchanged', async () => {
    const {listStoredEntries} = await importOverLocalEntry();

    expect(listSummaryCounts()).toEqual(['Dates added 0', 'Dates skipped 1', 'Entries added 0']);
    expect(await listStoredEntries()).toEqual([localEntry]);
  });

  test('adds the entries of the file once the date has been deleted', async () => {
    const {fileGateway} = await importOverLocalEntry();
    await pressButton('Done');
    await pressButton('Back');
    await pressButton('Menu');
    await pressButton('Delete all entries of the selected day');
    await pressButton('Delete');

    await pressButton('Settings');
    await importFiles(fileGateway, file);
    await pressButton('Done');
    await pressButton('Back');

    expect(listRowTitles()).toEqual(['Toda, Boat, −¥7,000']);
  });
});

test('check 11: a JSON file that is not a ledger is refused', async () => {
  const {fileGateway, repository} = await renderApp({entries: [buildEntry()]});
  const ledgerBeforeImport = await repository.list();
  await pressButton('Settings');

  await importFiles(fileGateway, createJsonFile({name: 'shopping list'}));

  expect(screen.getByText('File is not a ledger export')).toBeOnTheScreen();
  expect(await repository.list()).toEqual(ledgerBeforeImport);
});
