import {aggregateDay, sumAggregates, type Aggregate} from './aggregate';
import {groupItems, memoizeByIdentity} from './collections';
import {getYearKey} from './dates';
import type {EntryPredicate} from './filter';
import {compareText} from './text';
import type {EntriesByMonth, Entry, MonthKey} from './types';

export const PERIOD_UNITS = ['day', 'month', 'year'] as const;
export type PeriodUnit = (typeof PERIOD_UNITS)[number];

export interface DaySummary {
  readonly total: Aggregate;
  readonly entries: readonly Entry[];
}

export interface MonthSummary {
  readonly total: Aggregate;
  /** The days that have matching entries, oldest first. */
  readonly days: readonly DaySummary[];
}

const getSummaryCache = memoizeByIdentity<EntryPredicate, WeakMap<readonly Entry[], MonthSummary>>(
  () => new WeakMap(),
);

function summarizeDays(entries: readonly Entry[]): DaySummary[] {
  const entriesByDate = groupItems(entries, entry => entry.date);
  return Array.from(entriesByDate, ([date, dayEntries]) => ({
    total: aggregateDay(date, dayEntries),
    entries: dayEntries,
  })).sort((left, right) => compareText(left.total.key, right.total.key));
}

/** Every figure in the app derives from this summary. It is cached per month and predicate. */
export function summarizeMonth(
  entriesByMonth: EntriesByMonth,
  month: MonthKey,
  predicate: EntryPredicate,
): MonthSummary {
  const entries = entriesByMonth.get(month) ?? [];
  const cache = getSummaryCache(predicate);
  let summary = cache.get(entries);
  if (!summary) {
    const days = summarizeDays(entries.filter(predicate));
    const dayTotals = days.map(day => day.total);
    summary = {total: sumAggregates(month, dayTotals), days};
    cache.set(entries, summary);
  }
  return summary;
}

/** Returns the months that have matching entries, oldest first. */
export function summarizeMonths(
  entriesByMonth: EntriesByMonth,
  predicate: EntryPredicate,
): MonthSummary[] {
  return Array.from(entriesByMonth.keys())
    .sort()
    .map(month => summarizeMonth(entriesByMonth, month, predicate))
    .filter(summary => summary.days.length > 0);
}

export function listDays(months: readonly MonthSummary[]): DaySummary[] {
  return months.flatMap(month => month.days);
}

/** Returns one aggregate per period that has entries, oldest first. */
export function listPeriodTotals(months: readonly MonthSummary[], unit: PeriodUnit): Aggregate[] {
  if (unit === 'day') {
    return listDays(months).map(day => day.total);
  }
  const monthTotals = months.map(month => month.total);
  if (unit === 'month') {
    return monthTotals;
  }
  const totalsByYear = groupItems(monthTotals, total => getYearKey(total.key));
  return Array.from(totalsByYear, ([year, totals]) => sumAggregates(year, totals));
}

export function calculateGrandTotal(months: readonly MonthSummary[]): Aggregate {
  return sumAggregates('total', listPeriodTotals(months, 'month'));
}

/** Returns whole days, newest first, until they hold `minEntryCount` entries. */
export function listNewestDays(
  months: readonly MonthSummary[],
  minEntryCount: number,
): DaySummary[] {
  const days: DaySummary[] = [];
  let entryCount = 0;
  for (const month of [...months].reverse()) {
    for (const day of [...month.days].reverse()) {
      if (entryCount >= minEntryCount) {
        return days;
      }
      days.push(day);
      entryCount += day.entries.length;
    }
  }
  return days;
}
