import type {AmountError} from '../amounts';

type FileProblemCode = 'fileTooLarge' | 'workbook' | 'notTable' | 'noRows' | 'overlap';
type RowProblemCode = 'brokenQuotes' | 'extraCells' | 'missingCells';
export type CellProblemCode =
  | AmountError
  | 'missingDate'
  | 'invalidDate'
  | 'unknownRaceType'
  | 'venueTooLong'
  | 'memoTooLong'
  | 'refundTooLarge';

export interface CsvProblem {
  readonly code: FileProblemCode | RowProblemCode | CellProblemCode;
  readonly fileName: string;
  /** Counts the file's lines from 1. */
  readonly line?: number;
  readonly column?: string;
  readonly value?: string;
  readonly otherFileName?: string;
}

export class CsvError extends Error {
  readonly problem: CsvProblem;

  constructor(problem: CsvProblem) {
    super(`Unreadable CSV file: ${JSON.stringify(problem)}`);
    this.problem = problem;
  }
}
