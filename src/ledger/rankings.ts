import type {Aggregate} from './aggregate';
import type {EntryScope} from './entryScope';
import {listBetTypeTotals, listRaceTypeTotals, listVenueTotals} from './groupTotals';
import {listPeriodTotals, type MonthSummary} from './summaries';
import {compareText} from './text';
import {RACE_TYPES, type RaceType, type Venue} from './types';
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

function listCandidates(
  months: readonly MonthSummary[],
  venues: readonly Venue[],
  dimension: RankingDimension,
): RankingItem[] {
  switch (dimension) {
    case 'day':
    case 'month':
      return listPeriodTotals(months, dimension).map(total => ({
        key: total.key,
        total,
        scope: {kind: 'period', key: total.key},
      }));
    case 'raceType':
      return listRaceTypeTotals(months).map(({key, total}) => ({
        key,
        total,
        scope: {kind: 'raceType', raceType: key},
        raceType: key,
      }));
    case 'venue':
      return listVenueTotals(months).map(({key: venueId, total}) => {
        const {raceType, name} = getVenue(venues, venueId);
        return {key: `${raceType}:${name}`, total, scope: {kind: 'venue', venueId}, raceType};
      });
    case 'betType': {
      const usedRaceTypes = listRaceTypeTotals(months).map(group => group.key);
      const namingRaceTypes = RACE_TYPES.filter(raceType => usedRaceTypes.includes(raceType));
      return listBetTypeTotals(months).flatMap(({key, total}) =>
        key === 'none'
          ? []
          : [{key, total, scope: {kind: 'betType', betType: key, namingRaceTypes}}],
      );
    }
  }
}

function compareItems(left: RankingItem, right: RankingItem): number {
  return (
    left.total.profit - right.total.profit ||
    left.total.bought - right.total.bought ||
    compareText(left.key, right.key)
  );
}

/** Top orders by profit, then bought, then key, all descending. Worst is the exact reverse. */
export function buildRanking(
  months: readonly MonthSummary[],
  venues: readonly Venue[],
  dimension: RankingDimension,
  order: RankingOrder,
): RankingItem[] {
  const worstFirst = listCandidates(months, venues, dimension).sort(compareItems);
  return (order === 'worst' ? worstFirst : worstFirst.reverse()).slice(0, RANKING_LENGTH);
}
