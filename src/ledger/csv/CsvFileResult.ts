import type {EntryDraft} from '../types';

export interface TotalMismatch {
  readonly fileName: string;
  readonly column: string;
  readonly statedTotal: number;
  readonly rowSum: number;
}

/** What the preview must tell the user besides the entries. */
export interface CsvNotes {
  readonly refundedBetCount: number;
  readonly rowWithoutAmountCount: number;
  readonly totalMismatches: readonly TotalMismatch[];
}

export interface CsvFileResult extends CsvNotes {
  readonly fileName: string;
  readonly drafts: readonly EntryDraft[];
}
