import {memoizeByIdentity} from './collections';
import {MAX_VENUE_NAME_LENGTH} from './limits';
import {isWithinLength, normalizeName} from './text';
import {RACE_TYPES, type IdFactory, type RaceType, type Venue} from './types';

export type VenueNameError = 'required' | 'tooLong';

export function validateVenueName(name: string): VenueNameError | undefined {
  const trimmedName = name.trim();
  if (trimmedName === '') {
    return 'required';
  }
  return isWithinLength(trimmedName, MAX_VENUE_NAME_LENGTH) ? undefined : 'tooLong';
}

/** Two venues with the same key are the same venue. */
export function getVenueKey(raceType: string, name: string): string {
  return `${raceType}:${normalizeName(name)}`;
}

export const indexVenuesById = memoizeByIdentity(
  (venues: readonly Venue[]): ReadonlyMap<string, Venue> =>
    new Map(venues.map(venue => [venue.id, venue])),
);

export const indexVenuesByKey = memoizeByIdentity(
  (venues: readonly Venue[]): ReadonlyMap<string, Venue> =>
    new Map(venues.map(venue => [getVenueKey(venue.raceType, venue.name), venue])),
);

export function getVenue(venues: readonly Venue[], venueId: string): Venue {
  const venue = indexVenuesById(venues).get(venueId);
  if (!venue) {
    throw new Error(`Unknown venueId: ${venueId}`);
  }
  return venue;
}

export function findVenueByName(
  venues: readonly Venue[],
  raceType: RaceType,
  name: string,
): Venue | undefined {
  return indexVenuesByKey(venues).get(getVenueKey(raceType, name));
}

/** Returns the venue called `name`, and `venues` with it appended if it is new. */
export function findOrAddVenue(
  venues: readonly Venue[],
  raceType: RaceType,
  name: string,
  createId: IdFactory,
): {venue: Venue; venues: readonly Venue[]} {
  const existingVenue = findVenueByName(venues, raceType, name);
  if (existingVenue) {
    return {venue: existingVenue, venues};
  }
  const venue = {id: createId(), raceType, name: name.trim(), hidden: false};
  return {venue, venues: [...venues, venue]};
}

export function updateVenue(
  venues: readonly Venue[],
  venueId: string,
  changes: Partial<Pick<Venue, 'name' | 'hidden'>>,
): Venue[] {
  return venues.map(venue => (venue.id === venueId ? {...venue, ...changes} : venue));
}

/** Returns the race types that have venues, in their usual order. */
export function groupVenuesByRaceType(venues: readonly Venue[]) {
  return RACE_TYPES.map(raceType => ({
    raceType,
    venues: venues.filter(venue => venue.raceType === raceType),
  })).filter(group => group.venues.length > 0);
}
