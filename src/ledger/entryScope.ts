import {memoizeByText} from './collections';
import {getWeekday, isInRange} from './dates';
import type {EntryPredicate} from './filter';
import {isHit} from './insights/entryInsights';
import type {BetType, DateRange, RaceType} from './types';

/** The entries behind a figure. The key of a period is a date, month or year. */
export type EntryScope =
  | {kind: 'period'; key: string}
  | {kind: 'dateRange'; range: DateRange}
  | {kind: 'weekday'; weekday: number}
  | {kind: 'hits'}
  | {kind: 'bestEntry'; entryId: string}
  | {kind: 'raceType'; raceType: RaceType}
  | {kind: 'venue'; venueId: string}
  | {
      kind: 'betType';
      betType: BetType;
      /** Selects the bet type's names, not the entries. */ namingRaceTypes: readonly RaceType[];
    };

export function createScopePredicate(scope: EntryScope): EntryPredicate {
  switch (scope.kind) {
    case 'period':
      return entry => entry.date.startsWith(scope.key);
    case 'dateRange':
      return entry => isInRange(entry.date, scope.range);
    case 'weekday': {
      const getCachedWeekday = memoizeByText(getWeekday);
      return entry => getCachedWeekday(entry.date) === scope.weekday;
    }
    case 'hits':
      return isHit;
    case 'bestEntry':
      return entry => entry.id === scope.entryId;
    case 'raceType':
      return entry => entry.raceType === scope.raceType;
    case 'venue':
      return entry => entry.venueId === scope.venueId;
    case 'betType':
      return entry => entry.betType === scope.betType;
  }
}
