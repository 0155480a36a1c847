import {screen} from '@testing-library/react-native';
import {buildEntry, KYOTO, TODA} from '../support/builders';
import {openTab, pressButton, selectOption} from '../support/interactions';
import {listRowTitles} from '../support/queries';
import {renderApp} from '../support/renderApp';

const entries = [
  buildEntry({date: '2026-11-01', payout: 5000}),
  buildEntry({venue: KYOTO, bought: 200}),
  buildEntry({venue: TODA, bought: 300}),
];

test('an empty ledger has nothing to show', async () => {
  await renderApp();

  await openTab('Rankings');

  expect(screen.getByText('Nothing to show for this filter')).toBeOnTheScreen();
});

test('an item shows its return rate', async () => {
  await renderApp({entries});

  await openTab('Rankings');

  expect(screen.getByText('500.0%')).toBeOnTheScreen();
});

test.each([
  ['Day', ['Tokyo, Horse, +¥4,000']],
  ['Month', ['Tokyo, Horse, +¥4,000']],
  ['Race type', ['Kyoto, Horse, −¥200', 'Tokyo, Horse, +¥4,000']],
  ['Venue', ['Tokyo, Horse, +¥4,000']],
])('the first item by %s opens its entries', async (dimension, expectedTitles) => {
  await renderApp({entries});
  await openTab('Rankings');
  await selectOption(dimension);

  await pressButton(/^Rank 1,/);

  expect(listRowTitles()).toEqual(expectedTitles);
});

test('a drill-down applies on top of the filter and leaves it unchanged', async () => {
  const {repository} = await renderApp({entries, filter: {raceTypes: ['boat']}});
  const {filter} = await repository.list();
  await openTab('Rankings');

  await pressButton(/^Rank 1,/);

  expect(listRowTitles()).toEqual(['Toda, Boat, −¥300']);
  expect((await repository.list()).filter).toEqual(filter);
});
