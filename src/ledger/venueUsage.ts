import {memoizeByIdentity} from './collections';
import {compareText} from './text';
import type {EntriesByMonth, Entry, Venue} from './types';

interface VenueUsage {
  entryCount: number;
  latestEntry: Entry;
}

function compareByRecency(left: Entry | undefined, right: Entry | undefined): number {
  return (
    compareText(right?.date ?? '', left?.date ?? '') ||
    compareText(right?.createdAt ?? '', left?.createdAt ?? '')
  );
}

function addUsage(usageByVenueId: Map<string, VenueUsage>, entry: Entry, entryCount: number): void {
  const usage = usageByVenueId.get(entry.venueId);
  if (!usage) {
    usageByVenueId.set(entry.venueId, {entryCount, latestEntry: entry});
    return;
  }
  usage.entryCount += entryCount;
  if (compareByRecency(entry, usage.latestEntry) <= 0) {
    usage.latestEntry = entry;
  }
}

const getMonthUsage = memoizeByIdentity((entries: readonly Entry[]) => {
  const usageByVenueId = new Map<string, VenueUsage>();
  entries.forEach(entry => addUsage(usageByVenueId, entry, 1));
  return usageByVenueId;
});

/** Returns the usage of each venue that has entries, by venue id. */
export const getVenueUsage = memoizeByIdentity(
  (entriesByMonth: EntriesByMonth): ReadonlyMap<string, Readonly<VenueUsage>> => {
    const usageByVenueId = new Map<string, VenueUsage>();
    entriesByMonth.forEach(entries => {
      getMonthUsage(entries).forEach(usage =>
        addUsage(usageByVenueId, usage.latestEntry, usage.entryCount),
      );
    });
    return usageByVenueId;
  },
);

/** Returns `venues` with the most recently used first and the unused last. */
export function sortVenuesByRecency(
  venues: readonly Venue[],
  entriesByMonth: EntriesByMonth,
): Venue[] {
  const usage = getVenueUsage(entriesByMonth);
  return [...venues].sort((left, right) =>
    compareByRecency(usage.get(left.id)?.latestEntry, usage.get(right.id)?.latestEntry),
  );
}
