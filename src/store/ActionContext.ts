import type {IdFactory, Ledger, LedgerDocuments, Timestamp} from '@ledger/types';
import type {LedgerRepository} from '@services/LedgerRepository';

export interface ActionContext {
  readonly repository: LedgerRepository;
  readonly createId: IdFactory;
  readonly getTimestamp: () => Timestamp;
  /** Runs `action` on the current ledger once all earlier actions have finished. */
  readonly runAction: <Result>(action: (ledger: Ledger) => Promise<Result>) => Promise<Result>;
  /**
   * Publishes `ledger`, then calls `write`, which by default stores only the documents.
   * If the write fails, it restores the previous ledger and rejects.
   */
  readonly commitChange: (
    ledger: Ledger,
    write?: (documents: LedgerDocuments) => Promise<void>,
  ) => Promise<void>;
}
