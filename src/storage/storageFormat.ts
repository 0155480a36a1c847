import * as v from 'valibot';
import {isAmount} from '@ledger/amounts';
import {memoizeByText} from '@ledger/collections';
import {isDateKey} from '@ledger/dates';
import {EMPTY_FILTER} from '@ledger/defaults';
import {amountSchema, dateKeySchema, timestampSchema, venueSchema} from '@ledger/schemas';
import {
  APPEARANCES,
  BET_TYPES,
  LANGUAGE_PREFERENCES,
  PRESET_PERIOD_KINDS,
  RACE_NUMBERS,
  RACE_TYPES,
  WEEK_STARTS,
  type Entry,
  type LedgerDocuments,
  type Venue,
} from '@ledger/types';
import {indexVenuesById} from '@ledger/venues';

const STORAGE_VERSION = 1;

export const MANIFEST_KEY = 'manifest';
export const DOCUMENT_KEYS = ['venues', 'settings', 'filter'] as const;

export function getChunkKey(chunkIndex: number): string {
  return `entries/${chunkIndex}`;
}

export function createManifest(chunkCount: number) {
  return {version: STORAGE_VERSION, chunkCount};
}

const versionSchema = v.object({version: v.number()});
const manifestSchema = v.object({chunkCount: v.pipe(v.number(), v.integer(), v.minValue(0))});

const settingsSchema = v.object({
  currencyLabel: v.string(),
  lastExportAt: v.nullable(timestampSchema),
  language: v.picklist(LANGUAGE_PREFERENCES),
  appearance: v.picklist(APPEARANCES),
  weekStart: v.picklist(WEEK_STARTS),
  monthlyLimit: v.nullish(amountSchema, null),
  unexportedSince: v.nullish(timestampSchema, null),
  reminderDismissedAt: v.nullish(timestampSchema, null),
});

const periodSchema = v.union([
  v.object({kind: v.picklist(PRESET_PERIOD_KINDS)}),
  v.object({kind: v.literal('custom'), startDate: dateKeySchema, endDate: dateKeySchema}),
]);

const filterSchema = v.object({
  period: v.optional(periodSchema, EMPTY_FILTER.period),
  raceTypes: v.array(v.picklist(RACE_TYPES)),
  venueIds: v.array(v.string()),
});

type StoredValues = Readonly<Record<string, string | null>>;

function parseValue(values: StoredValues, key: string): unknown {
  const text = values[key];
  if (typeof text !== 'string') {
    throw new Error(`Missing storage key: ${key}`);
  }
  return JSON.parse(text);
}

export function parseChunkCount(values: StoredValues): number {
  const manifest = parseValue(values, MANIFEST_KEY);
  const {version} = v.parse(versionSchema, manifest);
  if (version !== STORAGE_VERSION) {
    throw new Error(
      `Unsupported storage version: expected ${STORAGE_VERSION}, received ${version}`,
    );
  }
  return v.parse(manifestSchema, manifest).chunkCount;
}

export function parseDocuments(values: StoredValues): LedgerDocuments {
  return {
    venues: v.parse(v.array(venueSchema), parseValue(values, 'venues')),
    settings: v.parse(settingsSchema, parseValue(values, 'settings')),
    filter: v.parse(filterSchema, parseValue(values, 'filter')),
  };
}

// The cache holds at most one result per date from MIN_DATE to MAX_DATE.
const isValidDate = memoizeByText(isDateKey);
const RACE_NUMBER_VALUES = new Set<unknown>([undefined, ...RACE_NUMBERS]);
const BET_TYPE_VALUES = new Set<unknown>([undefined, ...BET_TYPES]);

/** A type guard, because `entrySchema` is too slow to run on every entry at launch. */
function isStoredEntry(value: unknown, venuesById: ReadonlyMap<string, Venue>): value is Entry {
  if (typeof value !== 'object' || value === null) {
    return false;
  }
  const entry: Partial<Record<keyof Entry, unknown>> = value;
  return (
    typeof entry.id === 'string' &&
    typeof entry.date === 'string' &&
    isValidDate(entry.date) &&
    typeof entry.venueId === 'string' &&
    typeof entry.raceType === 'string' &&
    venuesById.get(entry.venueId)?.raceType === entry.raceType &&
    isAmount(entry.bought) &&
    isAmount(entry.payout) &&
    typeof entry.memo === 'string' &&
    RACE_NUMBER_VALUES.has(entry.raceNumber) &&
    BET_TYPE_VALUES.has(entry.betType) &&
    typeof entry.createdAt === 'string' &&
    typeof entry.updatedAt === 'string'
  );
}

export function parseChunk(values: StoredValues, key: string, venues: readonly Venue[]): Entry[] {
  const chunk = parseValue(values, key);
  const venuesById = indexVenuesById(venues);
  if (!Array.isArray(chunk) || !chunk.every(value => isStoredEntry(value, venuesById))) {
    throw new Error(`Invalid entries in storage key: ${key}`);
  }
  return chunk;
}
