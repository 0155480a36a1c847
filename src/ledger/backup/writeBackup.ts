import {splitIntoBatches} from '../collections';
import {listEntries} from '../entries';
import {BATCH_SIZE, mapInTimeSlices, type ProgressListener} from '../timeSlicing';
import type {Ledger, Timestamp} from '../types';
import {BACKUP_FORMAT, BACKUP_VERSION} from './backupFormat';

const CLOSING_TEXT = ']}';

/** Returns the JSON export of every venue and entry, as text parts to be written in order. */
export async function writeBackup(
  {venues, entriesByMonth}: Ledger,
  exportedAt: Timestamp,
  onProgress?: ProgressListener,
): Promise<string[]> {
  const envelope = {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    exportedAt,
    venues,
    entries: [],
  };
  const openingText = JSON.stringify(envelope).slice(0, -CLOSING_TEXT.length);
  const entryParts = await mapInTimeSlices(
    splitIntoBatches(listEntries(entriesByMonth), BATCH_SIZE),
    (entries, index) => (index === 0 ? '' : ',') + JSON.stringify(entries).slice(1, -1),
    onProgress,
  );
  return [openingText, ...entryParts, CLOSING_TEXT];
}
