import {screen} from '@testing-library/react-native';
import {buildDailyEntries} from '../support/builders';
import {applyFilter, openTab, pressButton} from '../support/interactions';
import {getButton, listRowTitles} from '../support/queries';
import {renderApp} from '../support/renderApp';

async function openInsights(profits = [500, -300, -100, 200]) {
  await renderApp({entries: buildDailyEntries(profits)});
  await openTab('Totals');
  await pressButton('Insights');
}

test.each([
  'Return rate, 106.8%, 4 entries',
  'Without best entry, 94.1%, 3 entries',
  'Hit rate, 100.0%, 4 of 4 entries',
  'Largest fall from a peak, −¥400, Jan 1 – Jan 3, 4 active days',
  'Longest losing run, 2 days, Jan 2 – Jan 3, 4 active days',
  'Horse, 106.8%, 4 entries',
  'Friday, −¥300, 1 day',
  '2026, +¥300, Jan 1 – Dec 27, 4 entries',
  '2025, Too little data, Jan 1 – Dec 27, 0 entries',
])('shows the figure "%s"', async name => {
  await openInsights();

  expect(getButton(name)).toBeOnTheScreen();
});

test('says that one entry is too little for a hit rate', async () => {
  await openInsights([500]);

  expect(getButton('Hit rate, Too little data, 1 of 1 entry')).toBeOnTheScreen();
});

test('explains a tapped figure', async () => {
  await openInsights();

  await pressButton(/^Horse/);

  expect(screen.getByText(/pay out about 75% of all bets/)).toBeOnTheScreen();
});

test.each([
  [/^Largest fall/, ['Tokyo, Horse, −¥100', 'Tokyo, Horse, −¥300']],
  [/^Without best/, ['Tokyo, Horse, +¥500']],
  [/^Sunday/, ['Tokyo, Horse, +¥200']],
])('opens the entries of %s', async (name, expectedTitles) => {
  await openInsights();

  await pressButton(name);
  await pressButton('View entries');

  expect(listRowTitles()).toEqual(expectedTitles);
});

test('follows the filter', async () => {
  await openInsights();

  await applyFilter('Auto');

  expect(screen.getByText('Nothing to show for this filter')).toBeOnTheScreen();
});
