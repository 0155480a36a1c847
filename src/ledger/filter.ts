import {memoizeByIdentity, memoizeByText} from './collections';
import {getMonthKey, getYearKey, isInRange} from './dates';
import type {DateKey, DateRange, EntriesByMonth, Entry, FilterPeriod, FilterState} from './types';

/** Summaries are cached by the identity of the predicate, so reuse one while its inputs last. */
export type EntryPredicate = (entry: Entry) => boolean;

/** The bounds are only compared as text, so day 31 serves for every month. */
function getPeriodRange(period: FilterPeriod, today: DateKey): DateRange | null {
  switch (period.kind) {
    case 'all':
      return null;
    case 'thisYear':
      return {startDate: `${getYearKey(today)}-01-01`, endDate: `${getYearKey(today)}-12-31`};
    case 'thisMonth':
      return {startDate: `${getMonthKey(today)}-01`, endDate: `${getMonthKey(today)}-31`};
    case 'custom':
      return period;
  }
}

function createFilterPredicate(
  {period, raceTypes, venueIds}: FilterState,
  today: DateKey,
): EntryPredicate {
  const range = getPeriodRange(period, today);
  return entry =>
    (range === null || isInRange(entry.date, range)) &&
    (raceTypes.length === 0 || raceTypes.includes(entry.raceType)) &&
    (venueIds.length === 0 || venueIds.includes(entry.venueId));
}

const getDailyPredicates = memoizeByIdentity((filter: FilterState) =>
  memoizeByText(today => createFilterPredicate(filter, today)),
);

/** Returns the same predicate for the same `filter` and `today`, so all screens share summaries. */
export function getFilterPredicate(filter: FilterState, today: DateKey): EntryPredicate {
  return getDailyPredicates(filter)(today);
}

export function combinePredicates(first: EntryPredicate, second: EntryPredicate): EntryPredicate {
  return entry => first(entry) && second(entry);
}

export function countFilterConditions({period, raceTypes, venueIds}: FilterState): number {
  return (period.kind === 'all' ? 0 : 1) + raceTypes.length + venueIds.length;
}

export function countMatchingEntries(
  entriesByMonth: EntriesByMonth,
  predicate: EntryPredicate,
): number {
  return Array.from(entriesByMonth.values()).reduce(
    (count, entries) => count + entries.filter(predicate).length,
    0,
  );
}
