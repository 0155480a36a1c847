import {screen} from '@testing-library/react-native';
import {createLedgerRepository} from '@storage/ledgerRepository';
import {buildEntry} from '../support/builders';
import {createFakeStorage} from '../support/fakeStorage';
import {addEntry, longPressElement, pressButton} from '../support/interactions';
import {getButton, getField, listRowTitles} from '../support/queries';
import {renderApp} from '../support/renderApp';
import {createSeededStorage} from '../support/stores';

const renderOnStorage = storage => renderApp({repository: createLedgerRepository(storage)});

test('a pending load shows progress', async () => {
  await renderApp({repository: {list: () => new Promise(() => {})}});

  expect(screen.getByRole('progressbar', {name: 'Opening your ledger'})).toBeOnTheScreen();
});

describe('a failed load', () => {
  const corruptValues = {manifest: '{"version":1,"chu', venues: '[]'};

  test('shows the error screen and writes nothing', async () => {
    const storage = createFakeStorage(corruptValues);

    await renderOnStorage(storage);

    expect(screen.getByText('Your ledger could not be opened')).toBeOnTheScreen();
    expect(storage.setMany).not.toHaveBeenCalled();
  });

  test('opens the ledger on Retry', async () => {
    const storage = await createSeededStorage({entries: [buildEntry()]});
    storage.getMany.mockRejectedValueOnce(new Error('SQLITE_BUSY'));
    await renderOnStorage(storage);

    await pressButton('Retry');

    expect(listRowTitles()).toEqual(['Tokyo, Horse, −¥1,000']);
  });

  test('can save a copy of the stored values', async () => {
    const {fileGateway} = await renderOnStorage(createFakeStorage(corruptValues));

    await pressButton('Save a copy of the stored data');

    expect(JSON.parse(fileGateway.savedFiles[0].text)).toEqual(corruptValues);
  });
});

describe('a failed write', () => {
  async function renderWithFailingWrite(entries = []) {
    const storage = await createSeededStorage({entries});
    storage.setMany.mockRejectedValueOnce(new Error('SQLITE_FULL'));
    await renderOnStorage(storage);
  }

  test('keeps the input of the editor', async () => {
    await renderWithFailingWrite();
    await addEntry({Venue: 'Tokyo', Bought: '500'});

    await pressButton('Cancel');

    expect(getField('Bought')).toHaveDisplayValue('500');
  });

  test('stores the entry once on Retry', async () => {
    await renderWithFailingWrite();
    await addEntry({Venue: 'Tokyo', Bought: '500'});

    await pressButton('Retry');

    expect(listRowTitles()).toEqual(['Tokyo, Horse, −¥500']);
  });

  test('restores an entry whose deletion failed', async () => {
    await renderWithFailingWrite([buildEntry()]);
    await longPressElement(getButton(/^Tokyo/));
    await pressButton('Delete');

    await pressButton('Cancel');

    expect(listRowTitles()).toEqual(['Tokyo, Horse, −¥1,000']);
  });
});

describe('a render failure', () => {
  function FailingDatePicker() {
    throw new Error('Injected render failure');
  }

  beforeEach(async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
    await renderApp({DatePicker: FailingDatePicker});
    await pressButton('Add entry');
    consoleError.mockRestore();
  });

  test('shows the error screen', () => {
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  });

  test('returns to the calendar on Retry', async () => {
    await pressButton('Retry');

    expect(getButton('December 2026')).toBeOnTheScreen();
  });
});
