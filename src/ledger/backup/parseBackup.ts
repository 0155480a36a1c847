import * as v from 'valibot';
import {concatenateArrays, splitIntoBatches} from '../collections';
import {EntryLimitError} from '../entries';
import type {ImportSource} from '../importPlan';
import {MAX_ENTRY_COUNT} from '../limits';
import {entrySchema, timestampSchema, venueSchema} from '../schemas';
import {BATCH_SIZE, mapInTimeSlices, type ProgressListener} from '../timeSlicing';
import type {Entry, Venue} from '../types';
import {removeByteOrderMark} from '../utf8';
import {indexVenuesById} from '../venues';
import {BackupError, type RecordLocation} from './BackupError';
import {BACKUP_FORMAT, BACKUP_VERSION} from './backupFormat';

const headerSchema = v.object({format: v.literal(BACKUP_FORMAT), version: v.number()});

const envelopeSchema = v.object({
  format: v.literal(BACKUP_FORMAT),
  version: v.literal(BACKUP_VERSION),
  exportedAt: timestampSchema,
  venues: v.custom<unknown[]>(Array.isArray),
  entries: v.custom<unknown[]>(Array.isArray),
});

function parseEnvelope(text: string) {
  let document: unknown;
  try {
    document = JSON.parse(removeByteOrderMark(text));
  } catch {
    throw new BackupError({code: 'malformed'});
  }
  if (v.is(headerSchema, document) && document.version > BACKUP_VERSION) {
    throw new BackupError({code: 'newerVersion'});
  }
  if (!v.is(envelopeSchema, document)) {
    throw new BackupError({code: 'otherFormat'});
  }
  return document;
}

function createRecordError(issue: v.BaseIssue<unknown>, record: RecordLocation) {
  const field = v.getDotPath(issue);
  if (field === null) {
    return new BackupError({code: 'invalidRecord', record});
  }
  if (issue.input === undefined) {
    return new BackupError({code: 'missingField', record, field});
  }
  const value = JSON.stringify(issue.input);
  return new BackupError({code: 'invalidField', record, field, value});
}

/** Returns a function that parses the records of one kind in file order. */
function createRecordParser<Output extends {id: string}>(
  kind: RecordLocation['kind'],
  schema: v.GenericSchema<unknown, Output>,
): (value: unknown) => Output {
  const ids = new Set<string>();
  return value => {
    const record = {kind, position: ids.size + 1};
    const result = v.safeParse(schema, value);
    if (!result.success) {
      throw createRecordError(result.issues[0], record);
    }
    if (ids.has(result.output.id)) {
      throw new BackupError({code: 'repeatedId', record});
    }
    ids.add(result.output.id);
    return result.output;
  };
}

function checkVenueReferences(entries: readonly Entry[], venues: readonly Venue[]): void {
  const venuesById = indexVenuesById(venues);
  entries.forEach((entry, index) => {
    const venue = venuesById.get(entry.venueId);
    if (venue?.raceType !== entry.raceType) {
      throw new BackupError({
        code: venue ? 'raceTypeMismatch' : 'unknownVenue',
        record: {kind: 'entry', position: index + 1},
      });
    }
  });
}

/** Validates the whole export file. Throws BackupError or EntryLimitError at the first problem. */
export async function parseBackup(
  text: string,
  onProgress?: ProgressListener,
): Promise<ImportSource> {
  const envelope = parseEnvelope(text);
  if (envelope.entries.length > MAX_ENTRY_COUNT) {
    throw new EntryLimitError(envelope.entries.length);
  }

  const venues = envelope.venues.map(createRecordParser('venue', venueSchema));
  const parseEntry = createRecordParser('entry', entrySchema);
  const entryBatches = await mapInTimeSlices(
    splitIntoBatches(envelope.entries, BATCH_SIZE),
    values => values.map(parseEntry),
    onProgress,
  );
  const entries = concatenateArrays(entryBatches);
  checkVenueReferences(entries, venues);
  return {venues, entries};
}
