import {screen} from '@testing-library/react-native';
import {buildEntry, TODA} from '../support/builders';
import {fireLayout, openTab, pressButton, selectOption} from '../support/interactions';
import {listLabels, listRowTitles} from '../support/queries';
import {renderApp} from '../support/renderApp';

const entries = [
  buildEntry({date: '2025-05-01', payout: 1000}),
  buildEntry({date: '2026-11-01', payout: 1800}),
  buildEntry({payout: 1500}),
  buildEntry({venue: TODA}),
];

beforeEach(async () => {
  await renderApp({entries});
  await openTab('Totals');
});

test.each([
  [
    'Entry',
    [
      'Sun, Dec 27, 2026, Toda, −¥1,000',
      'Sun, Dec 27, 2026, Tokyo, +¥500',
      'Sun, Nov 1, 2026, Tokyo, +¥800',
      'Thu, May 1, 2025, Tokyo, ¥0',
    ],
  ],
  ['Day', ['Sun, Dec 27, 2026, −¥500', 'Sun, Nov 1, 2026, +¥800', 'Thu, May 1, 2025, ¥0']],
  ['Month', ['December 2026, −¥500', 'November 2026, +¥800', 'May 2025, ¥0']],
  ['Year', ['2026, +¥300', '2025, ¥0']],
])('lists one row per %s, newest first', async (unit, expectedTitles) => {
  await selectOption(unit);

  expect(listRowTitles()).toEqual(expectedTitles);
});

test('counts wins, losses and draws per day in the Entry unit', async () => {
  await selectOption('Entry');

  expect(listLabels(/^Grand total/)).toEqual([
    'Grand total, +¥300, bought ¥4,000, payout ¥4,300, return rate 107.5%, 3 days, 1 win, 1 loss, 1 draw',
  ]);
});

test('opens the entries of a row', async () => {
  await pressButton(/^November 2026/);

  expect(listRowTitles()).toEqual(['Tokyo, Horse, +¥800']);
});

test('shows all entries once the chip of the row is removed', async () => {
  await pressButton(/^November 2026/);

  await pressButton('Remove November 2026');

  expect(listRowTitles()).toHaveLength(4);
});

test.each([
  [358, '1,800'],
  [288, '1,000 → 1,800'],
])('lays out a table of width %i with the text %s', async (width, expectedText) => {
  await fireLayout(screen.getByTestId('totals-table'), width, 400);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
