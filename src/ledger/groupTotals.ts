import {aggregateEntries, sumAggregates, type Aggregate} from './aggregate';
import {concatenateArrays, mapGroups, memoizeByIdentity} from './collections';
import type {MonthSummary} from './summaries';
import type {Entry} from './types';

/** Wins and losses count per day within each group. The groups are cached per month. */
function createGroupTotaler<Key extends string>(getKey: (entry: Entry) => Key) {
  const listMonthTotals = memoizeByIdentity((month: MonthSummary) =>
    mapGroups(month.entries, getKey, aggregateEntries),
  );
  return (months: readonly MonthSummary[]): Aggregate<Key>[] =>
    mapGroups(concatenateArrays(months.map(listMonthTotals)), total => total.key, sumAggregates);
}

export const listRaceTypeTotals = createGroupTotaler(entry => entry.raceType);
export const listVenueTotals = createGroupTotaler(entry => entry.venueId);
export const listBetTypeTotals = createGroupTotaler(entry => entry.betType ?? 'none');
