import {DEFAULT_DOCUMENTS} from '@ledger/defaults';
import type {LedgerRepository, StoredLedger} from '@services/LedgerRepository';

export function createMemoryRepository(initial: Partial<StoredLedger> = {}): LedgerRepository {
  let ledger: StoredLedger = {...DEFAULT_DOCUMENTS, entries: [], ...initial};

  return {
    async list() {
      return ledger;
    },
    async upsert(entries, documents) {
      const entriesById = new Map([...ledger.entries, ...entries].map(entry => [entry.id, entry]));
      ledger = {...documents, entries: [...entriesById.values()]};
    },
    async deleteById(id, documents) {
      ledger = {...documents, entries: ledger.entries.filter(entry => entry.id !== id)};
    },
    async deleteByDate(date, documents) {
      ledger = {...documents, entries: ledger.entries.filter(entry => entry.date !== date)};
    },
    async replaceAll(entries, documents) {
      ledger = {...documents, entries};
    },
    async readRawValues() {
      return Object.fromEntries(
        Object.entries(ledger).map(([key, document]) => [key, JSON.stringify(document)]),
      );
    },
  };
}
