import {findLongestRun, findMaxDrawdown, listWeekdayTotals} from '@ledger/insights/dayInsights';
import {calculateInsights} from '@ledger/insights/insights';
import {compareYearsToDate} from '@ledger/insights/yearComparison';
import {listPeriodTotals} from '@ledger/summaries';
import {buildDailyEntries, buildEntry, TODA, TODAY} from '../../support/builders';
import {buildLedger, DOCUMENTS, summarizeEntries} from '../../support/stores';

const getInsights = entries =>
  calculateInsights(buildLedger({entries}), summarizeEntries(entries), TODAY);
const buildEntries = amounts => amounts.map(([bought, payout]) => buildEntry({bought, payout}));
const listDays = profits => listPeriodTotals(summarizeEntries(buildDailyEntries(profits)), 'day');

test('no entries give no insights', () => {
  expect(getInsights([])).toBeNull();
});

describe.each([
  {
    name: 'one large win',
    amounts: [
      [1000, 5000],
      [1000, 600],
      [1000, 0],
    ],
    returnRate: 186.7,
    withoutBest: 30,
    hitRate: 66.7,
  },
  {name: 'one entry', amounts: [[1000, 1500]], returnRate: 150, withoutBest: null, hitRate: 100},
  {
    name: 'only losses',
    amounts: [
      [100, 0],
      [1000, 500],
    ],
    returnRate: 45.5,
    withoutBest: 50,
    hitRate: 50,
  },
  {
    name: 'nothing bought',
    amounts: [
      [0, 100],
      [0, 200],
    ],
    returnRate: null,
    withoutBest: null,
    hitRate: 100,
  },
])('with $name', ({amounts, returnRate, withoutBest, hitRate}) => {
  const insights = getInsights(buildEntries(amounts));

  test(`the return rate is ${returnRate}`, () => {
    expect(insights.total.returnRate).toBe(returnRate);
  });

  test(`the return rate without the best entry is ${withoutBest}`, () => {
    expect(insights.returnRateWithoutBest).toBe(withoutBest);
  });

  test(`the hit rate is ${hitRate}`, () => {
    expect(insights.hitRate).toBe(hitRate);
  });

  test(`the return rate of the race type is ${returnRate}`, () => {
    expect(insights.raceTypeTotals).toMatchObject([{key: 'horse', returnRate}]);
  });
});

test('each race type has its own return rate', () => {
  const {raceTypeTotals} = getInsights([
    buildEntry({venue: TODA, payout: 500}),
    buildEntry({payout: 900}),
  ]);

  expect(raceTypeTotals).toMatchObject([
    {key: 'horse', returnRate: 90},
    {key: 'boat', returnRate: 50},
  ]);
});

test.each([
  [
    [500, -300, 100, -600, 900, -200],
    {amount: 800, peakDate: '2026-01-01', startDate: '2026-01-02', endDate: '2026-01-04'},
  ],
  [[-100, -200], {amount: 300, peakDate: null, startDate: '2026-01-01', endDate: '2026-01-02'}],
  [[-100], {amount: 100, peakDate: null, startDate: '2026-01-01', endDate: '2026-01-01'}],
  [[100, 0, 200], null],
  [[], null],
])('the maximum drawdown of the daily profits %j', (profits, expected) => {
  expect(findMaxDrawdown(listDays(profits))).toEqual(expected);
});

test.each([
  [[1, -1, 1, 1, 1, -1], 'wins', {dayCount: 3, startDate: '2026-01-03', endDate: '2026-01-05'}],
  [[-1, -1, 0, -1], 'losses', {dayCount: 2, startDate: '2026-01-01', endDate: '2026-01-02'}],
  [[1], 'wins', {dayCount: 1, startDate: '2026-01-01', endDate: '2026-01-01'}],
  [[-1, -1], 'wins', null],
  [[], 'losses', null],
])('the longest run in the daily profits %j of %s', (profits, outcome, expected) => {
  expect(findLongestRun(listDays(profits), outcome)).toEqual(expected);
});

test('days without entries do not end a run', () => {
  const {longestRuns} = getInsights([
    buildEntry({date: '2026-01-01'}),
    buildEntry({date: '2026-06-01'}),
  ]);

  expect(longestRuns.losses.dayCount).toBe(2);
});

test.each([
  [
    [100, -20, 0, 0, 0, 0, 0, 5],
    [0, 0, 0, 105, -20, 0, 0],
  ],
  [[-100], [0, 0, 0, -100, 0, 0, 0]],
  [[], [0, 0, 0, 0, 0, 0, 0]],
])(
  'the daily profits %j from a Thursday add up by weekday from Monday',
  (profits, expectedProfits) => {
    expect(listWeekdayTotals(listDays(profits), 'monday').map(({total}) => total.profit)).toEqual(
      expectedProfits,
    );
  },
);

describe('the year comparison', () => {
  const entries = [
    buildEntry({date: '2025-03-10', bought: 100}),
    buildEntry({date: '2025-03-11', bought: 200}),
    buildEntry({date: '2026-01-01', bought: 400, venue: TODA}),
    buildEntry({date: '2026-03-11', bought: 800}),
  ];
  const listProfits = ledger =>
    compareYearsToDate(buildLedger(ledger), '2026-03-10').map(year => year.total.profit);

  test('ends both years at the date of today', () => {
    expect(listProfits({entries})).toEqual([-400, -100]);
  });

  test('ignores the period of the filter but not its race types', () => {
    const filter = {...DOCUMENTS.filter, period: {kind: 'thisMonth'}, raceTypes: ['horse']};

    expect(listProfits({entries, filter})).toEqual([0, -100]);
  });

  test('compares February 29 with February 28', () => {
    expect(compareYearsToDate(buildLedger(), '2028-02-29')[1].range.endDate).toBe('2027-02-28');
  });
});
