import {groupEntriesByMonth, listEntries} from './entries';
import type {Ledger, Timestamp} from './types';
import {getVenue} from './venues';

/** Moves the entries and filter selection of `sourceId` to `targetId`, and removes the source. */
export function mergeVenues(
  ledger: Ledger,
  sourceId: string,
  targetId: string,
  updatedAt: Timestamp,
): Ledger {
  const source = getVenue(ledger.venues, sourceId);
  const target = getVenue(ledger.venues, targetId);
  if (source === target || source.raceType !== target.raceType) {
    throw new Error(`Expected two venues of one race type, received ${sourceId} and ${targetId}`);
  }

  const entries = listEntries(ledger.entriesByMonth).map(entry =>
    entry.venueId === sourceId ? {...entry, venueId: targetId, updatedAt} : entry,
  );
  const venueIds = new Set(ledger.filter.venueIds.map(id => (id === sourceId ? targetId : id)));
  return {
    ...ledger,
    entriesByMonth: groupEntriesByMonth(entries),
    venues: ledger.venues.filter(venue => venue !== source),
    filter: {...ledger.filter, venueIds: Array.from(venueIds)},
  };
}
