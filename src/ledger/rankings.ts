import type {Aggregate} from './aggregate';
import {selectFirstItems} from './collections';
import type {EntryScope} from './entryScope';
import {listBetTypeTotals, listRaceTypeTotals, listVenueTotals} from './groupTotals';
import {listPeriodTotals, type MonthSummary} from './summaries';
import {compareText} from './text';
import {RACE_TYPES, type BetType, type RaceType, type Venue} from './types';
import {getVenue} from './venues';

const RANKING_LENGTH = 20;

export const RANKING_DIMENSIONS = ['day', 'month', 'raceType', 'venue', 'betType'] as const;
export type RankingDimension = (typeof RANKING_DIMENSIONS)[number];

export const RANKING_ORDERS = ['top', 'worst'] as const;
export type RankingOrder = (typeof RANKING_ORDERS)[number];

export interface RankingItem {
  /** Unique, and the last tie-breaker. */
  readonly key: string;
  readonly total: Aggregate;
  readonly scope: EntryScope;
  readonly raceType?: RaceType;
}

/** Top orders by profit, then bought, then key, all descending. Worst is the exact reverse. */
function rankTotals<Key extends string>(
  totals: readonly Aggregate<Key>[],
  order: RankingOrder,
  getSortKey = (key: Key): string => key,
): Aggregate<Key>[] {
  const direction = order === 'worst' ? 1 : -1;
  return selectFirstItems(
    totals,
    RANKING_LENGTH,
    (left, right) =>
      direction *
      (left.profit - right.profit ||
        left.bought - right.bought ||
        compareText(getSortKey(left.key), getSortKey(right.key))),
  );
}

function rankVenues(
  months: readonly MonthSummary[],
  venues: readonly Venue[],
  order: RankingOrder,
): RankingItem[] {
  function getSortKey(venueId: string): string {
    const {raceType, name} = getVenue(venues, venueId);
    return `${raceType}:${name}`;
  }
  return rankTotals(listVenueTotals(months), order, getSortKey).map(total => ({
    key: getSortKey(total.key),
    total,
    scope: {kind: 'venue', venueId: total.key},
    raceType: getVenue(venues, total.key).raceType,
  }));
}

function rankBetTypes(months: readonly MonthSummary[], order: RankingOrder): RankingItem[] {
  const usedRaceTypes = listRaceTypeTotals(months).map(total => total.key);
  const namingRaceTypes = RACE_TYPES.filter(raceType => usedRaceTypes.includes(raceType));
  const totals = listBetTypeTotals(months).filter(
    (total): total is Aggregate<BetType> => total.key !== 'none',
  );
  return rankTotals(totals, order).map(total => ({
    key: total.key,
    total,
    scope: {kind: 'betType', betType: total.key, namingRaceTypes},
  }));
}

export function buildRanking(
  months: readonly MonthSummary[],
  venues: readonly Venue[],
  dimension: RankingDimension,
  order: RankingOrder,
): RankingItem[] {
  switch (dimension) {
    case 'day':
    case 'month':
      return rankTotals(listPeriodTotals(months, dimension), order).map(total => ({
        key: total.key,
        total,
        scope: {kind: 'period', key: total.key},
      }));
    case 'raceType':
      return rankTotals(listRaceTypeTotals(months), order).map(total => ({
        key: total.key,
        total,
        scope: {kind: 'raceType', raceType: total.key},
        raceType: total.key,
      }));
    case 'venue':
      return rankVenues(months, venues, order);
    case 'betType':
      return rankBetTypes(months, order);
  }
}
