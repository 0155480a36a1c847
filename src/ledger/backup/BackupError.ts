export interface RecordLocation {
  readonly kind: 'entry' | 'venue';
  /** Counts the records of one kind from 1. */
  readonly position: number;
}

type FileProblemCode =
  'empty' | 'tooLarge' | 'notJson' | 'notUtf8' | 'malformed' | 'otherFormat' | 'newerVersion';

type RecordProblemCode =
  | 'invalidRecord'
  | 'missingField'
  | 'invalidField'
  | 'repeatedId'
  | 'unknownVenue'
  | 'raceTypeMismatch';

export interface BackupProblem {
  readonly code: FileProblemCode | RecordProblemCode;
  readonly record?: RecordLocation;
  readonly field?: string;
  readonly value?: string;
}

/** The file is not a valid ledger export. */
export class BackupError extends Error {
  readonly problem: BackupProblem;

  constructor(problem: BackupProblem) {
    super(`Invalid ledger export: ${JSON.stringify(problem)}`);
    this.problem = problem;
  }
}
