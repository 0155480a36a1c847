import {screen} from '@testing-library/react-native';
import {buildEntry, KYOTO, TODA} from '../support/builders';
import {fillField, openTab, pressButton} from '../support/interactions';
import {listRowTitles} from '../support/queries';
import {renderApp} from '../support/renderApp';

beforeEach(async () => {
  await renderApp({
    entries: [
      buildEntry({memo: 'Rain', payout: 3000}),
      buildEntry({venue: TODA, memo: 'ＲＡＩＮ'}),
      buildEntry({venue: KYOTO}),
    ],
  });
  await openTab('Entries');
  await pressButton('Search');
  await fillField('Search', 'rain');
});

test('lists the matching entries', () => {
  expect(listRowTitles()).toEqual(['Toda, Boat, −¥1,000', 'Tokyo, Horse, +¥2,000']);
});

test('totals the matching entries', () => {
  expect(screen.getByTestId('match-totals')).toHaveTextContent(/2 entries match\+¥1,000.*150\.0%/);
});

test('says when nothing matches', async () => {
  await fillField('Search', 'snow');

  expect(screen.getByText('No entries match “snow”')).toBeOnTheScreen();
});

test('shows all entries again on Cancel', async () => {
  await pressButton('Cancel');

  expect(listRowTitles()).toHaveLength(3);
});

test('ends when a drill-down opens the list', async () => {
  await openTab('Totals');

  await pressButton(/^December 2026/);

  expect(listRowTitles()).toHaveLength(3);
});
