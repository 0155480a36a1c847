import {screen} from '@testing-library/react-native';
import {buildEntry, KYOTO, TODA} from '../support/builders';
import {addEntry, applyFilter, openTab, pressButton, toggleOption} from '../support/interactions';
import {getButton, listLabels, listRowTitles} from '../support/queries';
import {renderApp} from '../support/renderApp';

const entries = [buildEntry(), buildEntry({venue: KYOTO}), buildEntry({venue: TODA})];
const listChips = () => listLabels(/^Remove /);

describe('the filter sheet', () => {
  beforeEach(async () => {
    await renderApp({entries});
    await pressButton('Menu');
    await pressButton('Filter');
  });

  test('narrows the venues to the chosen race types', async () => {
    await toggleOption('Boat');

    expect(screen.getByRole('checkbox', {name: 'Toda'})).toBeOnTheScreen();
    expect(screen.queryByRole('checkbox', {name: 'Tokyo'})).not.toBeOnTheScreen();
  });

  test('counts the matches before Apply', async () => {
    await toggleOption('Horse');

    expect(screen.getByText('2 entries match')).toBeOnTheScreen();
  });

  test('drops the venues of a deselected race type', async () => {
    await toggleOption('Horse');
    await toggleOption('Kyoto');

    await toggleOption('Horse');

    expect(screen.getByRole('checkbox', {name: 'Kyoto'})).not.toBeChecked();
  });

  test('filters by venue', async () => {
    await toggleOption('Kyoto');

    await pressButton('Apply');

    expect(listRowTitles()).toEqual(['Kyoto, Horse, −¥1,000']);
  });

  test('changes nothing when closed without Apply', async () => {
    await toggleOption('Boat');

    await pressButton('Close');

    expect(listRowTitles()).toHaveLength(3);
  });
});

test('the filter survives a restart', async () => {
  const {restartApp} = await renderApp({entries});
  await openTab('Entries');
  await applyFilter('Boat', 'Toda');

  await restartApp();

  expect(listChips()).toEqual(['Remove Boat', 'Remove Toda']);
});

describe('an active filter', () => {
  const renderFiltered = (raceType = 'boat') =>
    renderApp({entries, filter: {raceTypes: [raceType]}});
  const TAB_NAMES = ['Calendar', 'Entries', 'Totals', 'Charts', 'Rankings'];

  test.each(TAB_NAMES)('shows as a chip on %s', async tabName => {
    await renderFiltered();

    await openTab(tabName);

    expect(getButton('Remove Boat')).toBeOnTheScreen();
  });

  test.each(TAB_NAMES)('says so on %s when nothing matches', async tabName => {
    await renderFiltered('auto');

    await openTab(tabName);

    expect(screen.getByText('Nothing to show for this filter')).toBeOnTheScreen();
  });

  test.each(['Remove Boat', 'Clear'])('is removed by %s', async buttonName => {
    await renderFiltered();

    await pressButton(buttonName);

    expect(listRowTitles()).toHaveLength(3);
  });

  test('is removed by Clear in the sheet', async () => {
    await renderFiltered();
    await openTab('Entries');
    await pressButton('Filter');

    await pressButton('Clear');
    await pressButton('Close');

    expect(listChips()).toEqual([]);
  });

  test('is reported when it hides an entry that was just saved', async () => {
    await renderFiltered();

    await addEntry({raceType: 'Keirin', Venue: 'Matsudo', Bought: '100'});

    expect(screen.getByText('Saved, but the filter hides this entry')).toBeOnTheScreen();
  });

  test('is reported when deleting a day includes hidden entries', async () => {
    await renderFiltered();

    await pressButton('Menu');
    await pressButton('Delete all entries of the selected day');

    expect(screen.getByText(/That includes 2 that the filter hides/)).toBeOnTheScreen();
  });

  test('does not limit an export', async () => {
    const {fileGateway} = await renderFiltered();

    await pressButton('Settings');
    await pressButton('Export');

    expect(JSON.parse(fileGateway.savedFiles[0].text).entries).toEqual(entries);
  });
});
