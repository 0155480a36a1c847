import {aggregateDay, sumAggregates, type Aggregate} from './aggregate';
import {groupItems, memoizeByIdentity} from './collections';
import type {MonthSummary} from './summaries';
import type {Entry} from './types';

export interface GroupTotal<Key> {
  readonly key: Key;
  readonly total: Aggregate;
}

function sumByKey<Key extends string>(parts: readonly GroupTotal<Key>[]): GroupTotal<Key>[] {
  const partsByKey = groupItems(parts, part => part.key);
  return Array.from(partsByKey, ([key, group]) => {
    const totals = group.map(part => part.total);
    return {key, total: sumAggregates(key, totals)};
  });
}

/** Wins and losses count per day within each group. The result is cached per month. */
function createGroupTotaler<Key extends string>(getKey: (entry: Entry) => Key) {
  const listMonthGroups = memoizeByIdentity((month: MonthSummary) =>
    sumByKey(
      month.days.flatMap(day =>
        Array.from(groupItems(day.entries, getKey), ([key, entries]) => ({
          key,
          total: aggregateDay(day.total.key, entries),
        })),
      ),
    ),
  );
  return (months: readonly MonthSummary[]) => sumByKey(months.flatMap(listMonthGroups));
}

export const listRaceTypeTotals = createGroupTotaler(entry => entry.raceType);
export const listVenueTotals = createGroupTotaler(entry => entry.venueId);
export const listBetTypeTotals = createGroupTotaler(entry => entry.betType ?? 'none');
