import {buildEntry} from '../support/builders';
import {openTab, pickDate, pressButton, selectOption} from '../support/interactions';
import {getButton, listRowTitles} from '../support/queries';
import {renderApp} from '../support/renderApp';

beforeEach(async () => {
  await renderApp({
    entries: ['2025-12-31', '2026-01-01', '2026-12-31'].map(date => buildEntry({date})),
  });
  await openTab('Totals');
  await pressButton('Filter');
});

test.each([
  ['This year', ['December 2026, −¥1,000', 'January 2026, −¥1,000']],
  ['This month', ['December 2026, −¥1,000']],
])('%s limits the totals', async (period, expectedTitles) => {
  await selectOption(period);
  await pressButton('Apply');

  expect(listRowTitles()).toEqual(expectedTitles);
});

test('a custom period includes both of its dates', async () => {
  await selectOption('Custom');
  await pickDate('2025-12-31', /^From/);
  await pickDate('2026-01-01', /^To,/);
  await pressButton('Apply');

  expect(listRowTitles()).toEqual(['January 2026, −¥1,000', 'December 2025, −¥1,000']);
});

test('an end before the start moves the start', async () => {
  await selectOption('Custom');

  await pickDate('2026-01-01', /^To,/);

  expect(getButton('From, Thu, Jan 1, 2026')).toBeOnTheScreen();
});
