import {memoizeByIdentity} from './collections';
import type {EntriesByMonth, Entry, FilterState} from './types';

/** Summaries are cached by the identity of the predicate, so reuse one while its inputs last. */
export type EntryPredicate = (entry: Entry) => boolean;

export const getFilterPredicate = memoizeByIdentity(
  ({raceTypes, venueIds}: FilterState): EntryPredicate =>
    entry =>
      (raceTypes.length === 0 || raceTypes.includes(entry.raceType)) &&
      (venueIds.length === 0 || venueIds.includes(entry.venueId)),
);

export function combinePredicates(first: EntryPredicate, second: EntryPredicate): EntryPredicate {
  return entry => first(entry) && second(entry);
}

export function countFilterConditions({raceTypes, venueIds}: FilterState): number {
  return raceTypes.length + venueIds.length;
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
