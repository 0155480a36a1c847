import type {DateKey, Entry, LedgerDocuments} from '@ledger/types';

export interface StoredLedger extends LedgerDocuments {
  readonly entries: readonly Entry[];
}

/**
 * The persistent ledger. Call `list` before any write, and make one call at a time.
 * Each write stores its change to the entries and `documents` atomically.
 */
export interface LedgerRepository {
  /** Rejects when the stored data is unreadable, incomplete or of a newer format version. */
  list(): Promise<StoredLedger>;
  upsert(entries: readonly Entry[], documents: LedgerDocuments): Promise<void>;
  deleteById(id: string, documents: LedgerDocuments): Promise<void>;
  deleteByDate(date: DateKey, documents: LedgerDocuments): Promise<void>;
  replaceAll(entries: readonly Entry[], documents: LedgerDocuments): Promise<void>;
  /** Returns every stored value unparsed, for recovery. An unreadable value is null. */
  readRawValues(): Promise<Record<string, string | null>>;
}
