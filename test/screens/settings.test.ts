import {screen} from '@testing-library/react-native';
import {StatusBar} from 'react-native';
import {buildBackup, buildEntry} from '../support/builders';
import {createJsonFile} from '../support/fakeFiles';
import {fillField, importFiles, pressButton, selectOption} from '../support/interactions';
import {getButton, getMonthTotals} from '../support/queries';
import {renderApp} from '../support/renderApp';

async function openSettings(options = {}) {
  const app = await renderApp({entries: [buildEntry()], ...options});
  await pressButton('Settings');
  return app;
}

describe('export', () => {
  test('names the file after the local date', async () => {
    const {fileGateway} = await openSettings();

    await pressButton('Export');

    expect(fileGateway.savedFiles).toMatchObject([
      {name: 'ledger-20261227.json', mimeType: 'application/json'},
    ]);
  });

  test('records the time of a confirmed save', async () => {
    await openSettings();

    await pressButton('Export');

    expect(screen.getByText('Last export today')).toBeOnTheScreen();
  });

  test('records nothing when cancelled', async () => {
    const {fileGateway} = await openSettings();
    fileGateway.showSaveDialog.mockResolvedValueOnce('cancelled');

    await pressButton('Export');

    expect(screen.getByText('Not exported yet')).toBeOnTheScreen();
  });

  test('saves on Retry after a failure', async () => {
    const {fileGateway} = await openSettings();
    fileGateway.showSaveDialog.mockRejectedValueOnce(new Error('ENOSPC'));
    await pressButton('Export');

    await pressButton('Retry');

    expect(fileGateway.savedFiles).toHaveLength(1);
  });

  test('leaves the screen usable while the share sheet never reports back', async () => {
    const {fileGateway} = await openSettings();
    fileGateway.showSaveDialog.mockReturnValueOnce(new Promise(() => {}));
    await pressButton('Export');

    await pressButton('Export');

    expect(fileGateway.savedFiles).toHaveLength(1);
  });
});

describe('import', () => {
  const invalidBackup = buildBackup({entries: [buildEntry({date: '2026-02-30'})]});

  test('shows nothing when the pick is cancelled', async () => {
    const {fileGateway} = await openSettings();

    await importFiles(fileGateway);

    expect(getButton('Import')).toBeOnTheScreen();
  });

  test('names the cause of a refusal', async () => {
    const {fileGateway} = await openSettings();

    await importFiles(fileGateway, createJsonFile(invalidBackup));

    expect(screen.getByText('Entry 1 has an invalid “date”: "2026-02-30"')).toBeOnTheScreen();
  });

  test('deletes its copy of a refused file', async () => {
    const {fileGateway} = await openSettings();
    const file = createJsonFile(invalidBackup);

    await importFiles(fileGateway, file);

    expect(file.deleteCopy).toHaveBeenCalledTimes(1);
  });

  test('reports a failure of the picker', async () => {
    const {fileGateway} = await openSettings();
    fileGateway.pickFiles.mockRejectedValueOnce(new Error('EIO'));

    await pressButton('Import');

    expect(screen.getByText('The file could not be read')).toBeOnTheScreen();
  });

  test('refuses two exports picked together', async () => {
    const {fileGateway} = await openSettings();

    await importFiles(fileGateway, createJsonFile(buildBackup()), createJsonFile(buildBackup()));

    expect(screen.getByText('Pick one export at a time')).toBeOnTheScreen();
  });
});

test('the currency label applies to amounts', async () => {
  await openSettings();

  await pressButton(/^Currency label/);
  await fillField('Currency label', '円');
  await pressButton('Save');
  await pressButton('Back');

  expect(getMonthTotals().getByText('−1,000円')).toBeOnTheScreen();
});

test('the language follows the device by default', async () => {
  await renderApp({getDeviceLanguage: () => 'ja'});

  expect(getButton('2026年12月')).toBeOnTheScreen();
});

test('a chosen language survives a restart', async () => {
  const {restartApp} = await openSettings();

  await pressButton(/^Language/);
  await selectOption('日本語');
  await restartApp();

  expect(getButton('記録を追加')).toBeOnTheScreen();
});

describe('the dark appearance', () => {
  async function chooseDarkAppearance() {
    const app = await openSettings();
    await pressButton(/^Appearance/);
    await selectOption('Dark');
    return app;
  }

  test('changes the text colour', async () => {
    await chooseDarkAppearance();

    expect(screen.getByText('Settings')).toHaveStyle({color: '#F2F2FA'});
  });

  test('changes the status bar', async () => {
    await chooseDarkAppearance();

    expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe('light-content');
  });

  test('applies to system dialogs', async () => {
    const {applyAppearance} = await chooseDarkAppearance();

    expect(applyAppearance).toHaveBeenLastCalledWith('dark');
  });
});

test('the week can start on Monday', async () => {
  await openSettings();

  await pressButton(/^Week starts on/);
  await selectOption('Monday');
  await pressButton('Back');

  const [firstWeekday] = screen.getAllByText(/^(Sun|Mon)$/, {includeHiddenElements: true});
  expect(firstWeekday).toHaveTextContent('Mon');
});

test.each(['Inter', 'IBM Plex Sans JP', 'Font Awesome Free'])(
  'Privacy and licences credits %s',
  async name => {
    await openSettings();

    await pressButton(/^Privacy and licences/);

    expect(screen.getByText(name)).toBeOnTheScreen();
  },
);
