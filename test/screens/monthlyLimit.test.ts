import {screen} from '@testing-library/react-native';
import {buildEntry} from '../support/builders';
import {addEntry, fillField, pressButton} from '../support/interactions';
import {getButton} from '../support/queries';
import {renderApp} from '../support/renderApp';

const renderWithLimit = (monthlyLimit, filter?) =>
  renderApp({entries: [buildEntry({bought: 7000})], settings: {monthlyLimit}, filter});

test.each([
  ['30000', '¥30,000'],
  ['', 'None'],
])('entering %j in Settings makes the limit %s', async (text, expectedValue) => {
  await renderWithLimit(10_000);
  await pressButton('Settings');

  await pressButton(/^Monthly limit/);
  await fillField('Monthly limit', text);
  await pressButton('Save');

  expect(getButton(`Monthly limit, ${expectedValue}`)).toBeOnTheScreen();
});

test('the collapsed total bar hides a limit that is not passed', async () => {
  await renderWithLimit(7000);

  expect(screen.queryByText('¥0 left')).not.toBeOnTheScreen();
});

test('the collapsed total bar shows a passed limit', async () => {
  await renderWithLimit(5000);

  expect(screen.getByText('¥2,000 over')).toBeOnTheScreen();
});

test('the expanded total bar shows what is left, whatever the filter', async () => {
  await renderWithLimit(10_000, {raceTypes: ['boat']});

  await pressButton(/^Month totals/);

  expect(screen.getByText('¥3,000 left')).toBeOnTheScreen();
});

test('the editor says when an entry would pass the limit', async () => {
  await renderWithLimit(10_000);
  await pressButton('Add entry');

  await fillField('Bought', '3500');

  expect(
    screen.getByText('With this entry, December 2026 is ¥500 over your monthly limit.'),
  ).toBeOnTheScreen();
});

test('an entry that passes the limit is saved', async () => {
  const {listStoredEntries} = await renderWithLimit(10_000);

  await addEntry({Bought: '3500'});

  expect(await listStoredEntries()).toHaveLength(2);
});
