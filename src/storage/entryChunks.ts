import {memoizeByIdentity, splitIntoBatches} from '@ledger/collections';
import type {DateKey, Entry} from '@ledger/types';

// Android's SQLite driver cannot read a row above about 2 MB. A full chunk stays below 1 MB.
const MAX_CHUNK_LENGTH = 500;

/** The functions here keep the identity of each unchanged chunk, so a write can skip it. */
export type EntryChunks = readonly (readonly Entry[])[];

export function createChunks(entries: readonly Entry[]): EntryChunks {
  return splitIntoBatches(entries, MAX_CHUNK_LENGTH);
}

/** Fills the free slots of existing chunks first, so deletions never increase the chunk count. */
function appendToChunks(chunks: EntryChunks, entries: readonly Entry[]): EntryChunks {
  let appendedCount = 0;
  const filledChunks = chunks.map(chunk => {
    const additions = entries.slice(appendedCount, appendedCount + MAX_CHUNK_LENGTH - chunk.length);
    appendedCount += additions.length;
    return additions.length > 0 ? chunk.concat(additions) : chunk;
  });
  return filledChunks.concat(createChunks(entries.slice(appendedCount)));
}

const listChunkIds = memoizeByIdentity((chunk: readonly Entry[]) => chunk.map(entry => entry.id));

/** One id, the usual case, is found by a native search that calls no JavaScript per entry. */
function includesAnyId(chunk: readonly Entry[], ids: ReadonlyMap<string, unknown>): boolean {
  return ids.size <= 1
    ? Array.from(ids.keys()).some(id => listChunkIds(chunk).includes(id))
    : chunk.some(entry => ids.has(entry.id));
}

export function upsertIntoChunks(chunks: EntryChunks, entries: readonly Entry[]): EntryChunks {
  const pendingEntries = new Map(entries.map(entry => [entry.id, entry]));
  const updatedChunks = chunks.map(chunk => {
    if (!includesAnyId(chunk, pendingEntries)) {
      return chunk;
    }
    return chunk.map(entry => {
      const replacement = pendingEntries.get(entry.id);
      pendingEntries.delete(entry.id);
      return replacement ?? entry;
    });
  });
  return appendToChunks(updatedChunks, Array.from(pendingEntries.values()));
}

export function removeIdFromChunks(chunks: EntryChunks, id: string): EntryChunks {
  return chunks.map(chunk =>
    listChunkIds(chunk).includes(id) ? chunk.filter(entry => entry.id !== id) : chunk,
  );
}

export function removeDateFromChunks(chunks: EntryChunks, date: DateKey): EntryChunks {
  return chunks.map(chunk =>
    chunk.some(entry => entry.date === date) ? chunk.filter(entry => entry.date !== date) : chunk,
  );
}
