export type RecordKind = 'entry' | 'venue';

/** `position` counts the records of one kind from 1. */
export type BackupProblem =
  | {code: 'empty' | 'notJson' | 'notUtf8' | 'malformed' | 'otherFormat' | 'tooLarge'}
  | {code: 'newerVersion'; version: number}
  | {code: 'missingField'; record: RecordKind; position: number; field: string}
  | {code: 'invalidField'; record: RecordKind; position: number; field: string; value: string}
  | {code: 'invalidRecord' | 'repeatedId'; record: RecordKind; position: number}
  | {code: 'unknownVenue' | 'raceTypeMismatch'; position: number};

/** The file is not a valid ledger export. */
export class BackupError extends Error {
  readonly problem: BackupProblem;

  constructor(problem: BackupProblem) {
    super(`Invalid ledger export: ${JSON.stringify(problem)}`);
    this.problem = problem;
  }
}
