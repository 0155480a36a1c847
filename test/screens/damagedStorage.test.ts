import {screen} from '@testing-library/react-native';
import {createLedgerRepository} from '@storage/ledgerRepository';
import {readFixture} from '../support/fakeFiles';
import {createFakeStorage} from '../support/fakeStorage';
import {renderApp} from '../support/renderApp';

const storedValues = JSON.parse(readFixture('formats/version-1/storage.json'));

describe.each(Object.keys(storedValues))('the stored key %s', key => {
  const {[key]: value, ...otherValues} = storedValues;

  test.each([
    ['truncated', {...otherValues, [key]: value.slice(0, -1)}],
    ['missing', otherValues],
    ['of a newer version', {...otherValues, [key]: `{"version":2,"chunkCount":1,"data":${value}}`}],
  ])('shows the error screen and causes no write when %s', async (_damage, values) => {
    const storage = createFakeStorage(values);

    await renderApp({repository: createLedgerRepository(storage)});

    expect(screen.getByText('Your ledger could not be opened')).toBeOnTheScreen();
    expect(storage.setMany).not.toHaveBeenCalled();
  });
});
