import {concatenateArrays} from '@ledger/collections';
import {DEFAULT_DOCUMENTS} from '@ledger/defaults';
import {mapInTimeSlices} from '@ledger/timeSlicing';
import type {LedgerDocuments} from '@ledger/types';
import type {KeyValueStorage} from '@services/KeyValueStorage';
import type {LedgerRepository} from '@services/LedgerRepository';
import {
  createChunks,
  removeDateFromChunks,
  removeIdFromChunks,
  upsertIntoChunks,
  type EntryChunks,
} from './entryChunks';
import {
  createManifest,
  DOCUMENT_KEYS,
  getChunkKey,
  MANIFEST_KEY,
  parseChunk,
  parseChunkCount,
  parseDocuments,
} from './storageFormat';

interface Snapshot {
  readonly chunks: EntryChunks;
  readonly documents: LedgerDocuments;
}

/** Returns null only when the storage has no keys at all. */
async function readSnapshot(storage: KeyValueStorage): Promise<Snapshot | null> {
  const storedKeys = await storage.getAllKeys();
  if (storedKeys.length === 0) {
    return null;
  }
  const values = await storage.getMany(storedKeys);
  const chunkCount = parseChunkCount(values);
  const documents = parseDocuments(values);
  const chunkKeys = Array.from({length: chunkCount}, (_key, index) => getChunkKey(index));
  const chunks = await mapInTimeSlices(chunkKeys, key => parseChunk(values, key, documents.venues));
  return {chunks, documents};
}

/** Returns the keys and values of `next` that differ from `stored`, or all when `stored` is null. */
function listChangedValues(stored: Snapshot | null, next: Snapshot): [string, unknown][] {
  const changedValues: [string, unknown][] = [[MANIFEST_KEY, createManifest(next.chunks.length)]];
  DOCUMENT_KEYS.forEach(key => {
    if (next.documents[key] !== stored?.documents[key]) {
      changedValues.push([key, next.documents[key]]);
    }
  });
  next.chunks.forEach((chunk, index) => {
    if (chunk !== stored?.chunks[index]) {
      changedValues.push([getChunkKey(index), chunk]);
    }
  });
  return changedValues;
}

export function createLedgerRepository(storage: KeyValueStorage): LedgerRepository {
  // Null until `list` succeeds, so unreadable data is never overwritten.
  let currentChunks: EntryChunks | null = null;
  // What the storage is known to hold. Null makes the next write include every key.
  let confirmedSnapshot: Snapshot | null = null;

  async function writeChange(
    documents: LedgerDocuments,
    changeChunks: (chunks: EntryChunks) => EntryChunks,
  ): Promise<void> {
    if (!currentChunks) {
      throw new Error('Write refused: list() has not succeeded');
    }
    const next = {chunks: changeChunks(currentChunks), documents};
    const serializedValues = await mapInTimeSlices(
      listChangedValues(confirmedSnapshot, next),
      ([key, value]) => [key, JSON.stringify(value)] as const,
    );
    // A rejected setMany may still have committed.
    confirmedSnapshot = null;
    await storage.setMany(Object.fromEntries(serializedValues));
    confirmedSnapshot = next;
    currentChunks = next.chunks;
  }

  return {
    async list() {
      currentChunks = null;
      confirmedSnapshot = await readSnapshot(storage);
      const {chunks, documents} = confirmedSnapshot ?? {chunks: [], documents: DEFAULT_DOCUMENTS};
      currentChunks = chunks;
      return {...documents, entries: concatenateArrays(chunks)};
    },

    upsert: (entries, documents) =>
      writeChange(documents, chunks => upsertIntoChunks(chunks, entries)),

    deleteById: (id, documents) => writeChange(documents, chunks => removeIdFromChunks(chunks, id)),

    deleteByDate: (date, documents) =>
      writeChange(documents, chunks => removeDateFromChunks(chunks, date)),

    replaceAll: (entries, documents) =>
      writeChange(documents, chunks => {
        const newChunks = createChunks(entries);
        // No storage call both sets and removes keys, so unused chunks are emptied.
        return [...newChunks, ...chunks.slice(newChunks.length).map(() => [])];
      }),

    async readRawValues() {
      const rawValues: Record<string, string | null> = {};
      // One call per key, so that an unreadable value does not hide the others.
      for (const key of await storage.getAllKeys()) {
        const values = await storage.getMany([key]).catch(() => null);
        rawValues[key] = values?.[key] ?? null;
      }
      return rawValues;
    },
  };
}
