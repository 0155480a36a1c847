import {aggregateEntries, sumAggregates, type Aggregate} from './aggregate';
import {concatenateArrays, groupItems, mapGroups, memoizeByIdentity} from './collections';
import {getYearKey} from './dates';
import {sortNewestFirst} from './entries';
import type {EntryPredicate} from './filter';
import {compareText} from './text';
import type {DateKey, EntriesByMonth, Entry, MonthKey} from './types';

export const PERIOD_UNITS = ['day', 'month', 'year'] as const;
export type PeriodUnit = (typeof PERIOD_UNITS)[number];

export interface MonthSummary {
  readonly total: Aggregate;

  /** The matching entries, in date order. */
  readonly entries: readonly Entry[];
}

export interface DaySummary {
  readonly total: Aggregate;
  /** Newest first. */
  readonly entries: readonly Entry[];
}

const getSummaryCache = memoizeByIdentity<EntryPredicate, WeakMap<readonly Entry[], MonthSummary>>(
  () => new WeakMap(),
);

/** Sorted once per month array, so that no filter has to sort again. */
const sortByDate = memoizeByIdentity((entries: readonly Entry[]) => {
  const days = mapGroups(
    entries,
    entry => entry.date,
    (date, dayEntries) => ({date, dayEntries}),
  );
  days.sort((left, right) => compareText(left.date, right.date));
  return concatenateArrays(days.map(day => day.dayEntries));
});

/** Returns the days of `month` that have entries, oldest first. */
export const listDayTotals = memoizeByIdentity((month: MonthSummary): readonly Aggregate[] =>
  mapGroups(month.entries, entry => entry.date, aggregateEntries),
);

/** Every figure in the app derives from this summary. It is cached per month and predicate. */
export function summarizeMonth(
  entriesByMonth: EntriesByMonth,
  month: MonthKey,
  predicate: EntryPredicate,
): MonthSummary {
  const monthEntries = entriesByMonth.get(month) ?? [];
  const cache = getSummaryCache(predicate);
  let summary = cache.get(monthEntries);
  if (!summary) {
    const entries = sortByDate(monthEntries).filter(predicate);
    summary = {total: aggregateEntries(month, entries), entries};
    cache.set(monthEntries, summary);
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
    .filter(summary => summary.entries.length > 0);
}

/** Returns one aggregate per period that has entries, oldest first. */
export function listPeriodTotals(months: readonly MonthSummary[], unit: PeriodUnit): Aggregate[] {
  if (unit === 'day') {
    return concatenateArrays(months.map(listDayTotals));
  }
  const monthTotals = months.map(month => month.total);
  return unit === 'month'
    ? monthTotals
    : mapGroups(monthTotals, total => getYearKey(total.key), sumAggregates);
}

export function calculateGrandTotal(months: readonly MonthSummary[]): Aggregate {
  return sumAggregates('total', listPeriodTotals(months, 'month'));
}

export function summarizeDay(date: DateKey, entries: readonly Entry[]): DaySummary {
  return {total: aggregateEntries(date, entries), entries: sortNewestFirst(entries)};
}

/** Returns whole days, newest first, until they hold `minEntryCount` entries. */
export function listNewestDays(
  months: readonly MonthSummary[],
  minEntryCount: number,
): DaySummary[] {
  const days: DaySummary[] = [];
  let entryCount = 0;
  for (const month of [...months].reverse()) {
    const entriesByDate = groupItems(month.entries, entry => entry.date);
    for (const [date, entries] of Array.from(entriesByDate).reverse()) {
      if (entryCount >= minEntryCount) {
        return days;
      }
      days.push(summarizeDay(date, entries));
      entryCount += entries.length;
    }
  }
  return days;
}
