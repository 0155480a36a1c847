import {screen} from '@testing-library/react-native';
import {buildDailyEntries, buildEntry, KYOTO, TODA} from '../support/builders';
import {
  fireAccessibilityAction,
  longPressElement,
  openTab,
  pressButton,
} from '../support/interactions';
import {getButton, listRowLabels, listRowTitles} from '../support/queries';
import {renderApp} from '../support/renderApp';

const entries = [
  buildEntry({date: '2025-05-01', venue: TODA}),
  buildEntry({venue: KYOTO, payout: 1200}),
];

async function openEntries(options = {entries}) {
  await renderApp(options);
  await openTab('Entries');
}

test('lists the newest date first', async () => {
  await openEntries();

  expect(listRowTitles()).toEqual(['Kyoto, Horse, +¥200', 'Toda, Boat, −¥1,000']);
});

test('names the year of a date outside the current year', async () => {
  await openEntries();

  expect(screen.getByText('Thu, May 1, 2025')).toBeOnTheScreen();
});

test('reads a row as one sentence', async () => {
  await openEntries({entries: [buildEntry({bought: 3000, payout: 4500, memo: '◎7'})]});

  expect(listRowLabels()).toEqual([
    'Tokyo, Horse, +¥1,500, bought ¥3,000, payout ¥4,500, return rate 150.0%, ◎7',
  ]);
});

test('deletes an entry after a long press', async () => {
  await openEntries();

  await longPressElement(getButton(/^Kyoto/));
  await pressButton('Delete');

  expect(listRowTitles()).toEqual(['Toda, Boat, −¥1,000']);
});

test('offers deletion as an accessibility action', async () => {
  await openEntries();

  await fireAccessibilityAction(getButton(/^Kyoto/), 'delete');

  expect(screen.getByText('Delete this entry?')).toBeOnTheScreen();
});

test('mounts only the first rows of a long ledger', async () => {
  await openEntries({entries: buildDailyEntries(Array(3000).fill(-100), '2018-01-01')});

  expect(listRowLabels().length).toBeLessThan(30);
});

test('shows a venue name that resembles a translation template as written', async () => {
  const venue = {...TODA, name: '{{date}} $t(common.ok) $&'};
  await openEntries({venues: [venue], entries: [buildEntry({venue})]});

  await longPressElement(getButton(/Boat/));

  expect(screen.getByText(`${venue.name} on Dec 27 (−¥1,000)`, {exact: false})).toBeOnTheScreen();
});
