import {concatenateArrays, memoizeByText, splitIntoBatches} from '../collections';
import {createEntry, EntryLimitError} from '../entries';
import type {ImportSource} from '../importPlan';
import {MAX_ENTRY_COUNT} from '../limits';
import {BATCH_SIZE, mapInTimeSlices, type ProgressListener} from '../timeSlicing';
import type {EntryDraft, IdFactory, RaceType, Venue} from '../types';
import {findCatalogVenue} from '../venueCatalog';
import {findVenueByName} from '../venues';

export interface SourceContext {
  readonly localVenues: readonly Venue[];
  readonly createId: IdFactory;
  readonly currentTime: Date;
}

/** A statement's 東京 is the venue that the user has as Tokyo. */
function findLocalVenue(
  localVenues: readonly Venue[],
  raceType: RaceType,
  name: string,
): Venue | undefined {
  const catalogVenue = findCatalogVenue(raceType, name);
  return (
    findVenueByName(localVenues, raceType, name) ??
    (catalogVenue &&
      localVenues.find(venue => findCatalogVenue(venue.raceType, venue.name) === catalogVenue))
  );
}

/** Gives `drafts` ids, venues and creation times, so that they import as an export file does. */
export async function createImportSource(
  drafts: readonly EntryDraft[],
  {localVenues, createId, currentTime}: SourceContext,
  onProgress?: ProgressListener,
): Promise<ImportSource> {
  if (drafts.length > MAX_ENTRY_COUNT) {
    throw new EntryLimitError(drafts.length);
  }

  const venues: Venue[] = [];
  const getVenueResolver = memoizeByText((raceType: RaceType) =>
    memoizeByText(name => {
      const venue = findLocalVenue(localVenues, raceType, name) ?? {
        id: createId(),
        raceType,
        name: name.trim(),
        hidden: false,
      };
      venues.push(venue);
      return venue;
    }),
  );

  // One millisecond per row keeps the file's order within a day.
  let creationTime = currentTime.getTime() - drafts.length;
  function convertDraft(draft: EntryDraft) {
    creationTime += 1;
    const createdAt = new Date(creationTime).toISOString();
    const venueId = getVenueResolver(draft.raceType)(draft.venueName).id;
    return createEntry(draft, {id: createId(), venueId, createdAt, updatedAt: createdAt});
  }

  const batches = await mapInTimeSlices(
    splitIntoBatches(drafts, BATCH_SIZE),
    batch => batch.map(convertDraft),
    onProgress,
  );
  return {venues, entries: concatenateArrays(batches)};
}
