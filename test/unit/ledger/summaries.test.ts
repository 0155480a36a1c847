import {calculateReturnRate} from '@ledger/aggregate';
import {addEntries, groupEntriesByMonth} from '@ledger/entries';
import {calculateGrandTotal, listNewestDays, summarizeMonth} from '@ledger/summaries';
import {buildDailyEntries, buildEntry} from '../../support/builders';
import {summarizeEntries} from '../../support/stores';

test('the return rate rounds half up', () => {
  expect(calculateReturnRate({bought: 800, payout: 230})).toBe(28.8);
});

test('the return rate is null when nothing was bought', () => {
  expect(calculateReturnRate({bought: 0, payout: 500})).toBeNull();
});

test('a winning and a losing entry that cancel out make one draw', () => {
  const months = summarizeEntries([buildEntry({payout: 2000}), buildEntry({payout: 0})]);

  expect(calculateGrandTotal(months)).toMatchObject({days: 1, wins: 0, losses: 0, draws: 1});
});

test('a change reuses the summary of every other month', () => {
  const matchAll = () => true;
  const before = groupEntriesByMonth([buildEntry({date: '2026-01-01'})]);
  const after = addEntries(before, [buildEntry({date: '2026-02-01'})]);

  expect(summarizeMonth(after, '2026-01', matchAll)).toBe(
    summarizeMonth(before, '2026-01', matchAll),
  );
});

test('the newest days continue into the previous month', () => {
  const months = summarizeEntries(buildDailyEntries([1, 2, 3], '2026-01-30'));

  expect(listNewestDays(months, 2).map(day => day.total.key)).toEqual(['2026-02-01', '2026-01-31']);
});
