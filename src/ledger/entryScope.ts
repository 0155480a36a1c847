import type {EntryPredicate} from './filter';

/** The entries behind a figure. A period is a date, month or year key. */
export type EntryScope = {kind: 'period'; key: string};

export function createScopePredicate(scope: EntryScope): EntryPredicate {
  return entry => entry.date.startsWith(scope.key);
}
