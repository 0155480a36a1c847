import type {EntryPredicate} from './filter';
import type {BetType, RaceType} from './types';

/** The entries behind a figure. The key of a period is a date, month or year. */
export type EntryScope =
  | {kind: 'period'; key: string}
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
    case 'raceType':
      return entry => entry.raceType === scope.raceType;
    case 'venue':
      return entry => entry.venueId === scope.venueId;
    case 'betType':
      return entry => entry.betType === scope.betType;
  }
}
