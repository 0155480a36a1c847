import {buildRanking} from '@ledger/rankings';
import {buildEntry, VENUES} from '../../support/builders';
import {summarizeEntries} from '../../support/stores';

const tiedMonths = summarizeEntries([
  buildEntry({date: '2026-01-01', bought: 500, payout: 600}),
  buildEntry({date: '2026-01-02', bought: 100, payout: 200}),
  buildEntry({date: '2026-01-03', bought: 100, payout: 200}),
]);

test.each([
  ['top', ['2026-01-01', '2026-01-03', '2026-01-02']],
  ['worst', ['2026-01-02', '2026-01-03', '2026-01-01']],
])('%s breaks a tie in profit by bought, then by key', (order, expectedKeys) => {
  expect(buildRanking(tiedMonths, VENUES, 'day', order).map(item => item.key)).toEqual(
    expectedKeys,
  );
});
