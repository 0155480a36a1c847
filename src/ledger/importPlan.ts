import {splitIntoBatches} from './collections';
import {BATCH_SIZE, mapInTimeSlices} from './timeSlicing';
import type {DateKey, Entry, IdFactory, Ledger, Venue} from './types';
import {getVenueKey, indexVenuesByKey} from './venues';

/** Validated records from a file. Each entry refers to one of `venues`. */
export interface ImportSource {
  readonly venues: readonly Venue[];
  readonly entries: readonly Entry[];
}

export interface ImportPlan {
  readonly addedVenues: readonly Venue[];
  readonly addedEntries: readonly Entry[];
  /** Oldest first. */
  readonly addedDates: readonly DateKey[];
  /** Dates that already have local entries, oldest first. */
  readonly skippedDates: readonly DateKey[];
}

function matchVenues(ledger: Ledger, source: ImportSource, createId: IdFactory) {
  const venuesByKey = new Map(indexVenuesByKey(ledger.venues));
  const localIds = new Set(ledger.venues.map(venue => venue.id));
  const addedVenues: Venue[] = [];
  const localIdBySourceId = new Map<string, string>();

  for (const sourceVenue of source.venues) {
    const key = getVenueKey(sourceVenue.raceType, sourceVenue.name);
    let venue = venuesByKey.get(key);
    if (!venue) {
      venue = localIds.has(sourceVenue.id) ? {...sourceVenue, id: createId()} : sourceVenue;
      venuesByKey.set(key, venue);
      addedVenues.push(venue);
    }
    localIdBySourceId.set(sourceVenue.id, venue.id);
  }
  return {addedVenues, localIdBySourceId};
}

/** Decides what importing `source` adds. A date with a local entry is skipped whole. */
export async function planImport(
  ledger: Ledger,
  source: ImportSource,
  createId: IdFactory,
): Promise<ImportPlan> {
  const {addedVenues, localIdBySourceId} = matchVenues(ledger, source, createId);

  const localDates = new Set<DateKey>();
  const localEntryIds = new Set<string>();
  await mapInTimeSlices(Array.from(ledger.entriesByMonth.values()), entries =>
    entries.forEach(entry => {
      localDates.add(entry.date);
      localEntryIds.add(entry.id);
    }),
  );

  const addedEntries: Entry[] = [];
  const addedDates = new Set<DateKey>();
  const skippedDates = new Set<DateKey>();
  function planEntry(entry: Entry): void {
    if (localDates.has(entry.date)) {
      skippedDates.add(entry.date);
      return;
    }
    const id = localEntryIds.has(entry.id) ? createId() : entry.id;
    const venueId = localIdBySourceId.get(entry.venueId) ?? entry.venueId;
    addedDates.add(entry.date);
    addedEntries.push(
      id === entry.id && venueId === entry.venueId ? entry : {...entry, id, venueId},
    );
  }
  await mapInTimeSlices(splitIntoBatches(source.entries, BATCH_SIZE), entries =>
    entries.forEach(planEntry),
  );

  return {
    addedVenues,
    addedEntries,
    addedDates: Array.from(addedDates).sort(),
    skippedDates: Array.from(skippedDates).sort(),
  };
}
