import {listRaceTypeTotals} from '../groupTotals';
import {listPeriodTotals, type MonthSummary} from '../summaries';
import {RACE_TYPES, type DateKey, type Ledger, type RaceType} from '../types';
import {findLongestRun, findMaxDrawdown, listWeekdayTotals} from './dayInsights';
import {calculateEntryInsights} from './entryInsights';
import {compareYearsToDate} from './yearComparison';

/** The approximate percentage of all bets that the operators pay out. */
export const USUAL_PAYOUT_RATES: Record<RaceType, number> = {
  horse: 75,
  boat: 75,
  keirin: 75,
  auto: 70,
};

export type Insights = NonNullable<ReturnType<typeof calculateInsights>>;

/** `months` are the ledger's summaries under its filter. Returns null when there are none. */
export function calculateInsights(ledger: Ledger, months: readonly MonthSummary[], today: DateKey) {
  const entryInsights = calculateEntryInsights(months);
  if (!entryInsights) {
    return null;
  }
  const days = listPeriodTotals(months, 'day');
  return {
    ...entryInsights,
    maxDrawdown: findMaxDrawdown(days),
    longestRuns: {wins: findLongestRun(days, 'wins'), losses: findLongestRun(days, 'losses')},
    raceTypeTotals: listRaceTypeTotals(months).sort(
      (left, right) => RACE_TYPES.indexOf(left.key) - RACE_TYPES.indexOf(right.key),
    ),
    weekdayTotals: listWeekdayTotals(days, ledger.settings.weekStart),
    yearsToDate: compareYearsToDate(ledger, today),
  };
}
