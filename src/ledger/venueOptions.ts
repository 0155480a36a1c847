import type {LanguageCode, Ledger, RaceType} from './types';
import {findCatalogVenue, findQueryIndexes, matchesVenueQuery, VENUE_CATALOG} from './venueCatalog';
import {sortVenuesByRecency} from './venueUsage';

export interface VenueOptions {
  /** The user's venues that are not hidden, most recently used first. */
  readonly usedNames: readonly string[];
  /** The real venues that the user does not have under any spelling. */
  readonly suggestedNames: readonly string[];
}

export function listVenueOptions(
  ledger: Ledger,
  raceType: RaceType,
  language: LanguageCode,
): VenueOptions {
  const venues = ledger.venues.filter(venue => venue.raceType === raceType);
  const usedCatalogVenues = new Set(venues.map(venue => findCatalogVenue(raceType, venue.name)));
  return {
    usedNames: sortVenuesByRecency(venues, ledger.entriesByMonth)
      .filter(venue => !venue.hidden)
      .map(venue => venue.name),
    suggestedNames: VENUE_CATALOG.filter(
      venue => venue.raceType === raceType && !usedCatalogVenues.has(venue),
    ).map(venue => venue.names[language]),
  };
}

/** Returns the `names` that match `query`, first those with a spelling that starts with it. */
export function searchVenueNames(
  names: readonly string[],
  raceType: RaceType,
  query: string,
): string[] {
  const matches = names.filter(name => matchesVenueQuery({raceType, name}, query));
  const prefixMatches = matches.filter(name =>
    findQueryIndexes({raceType, name}, query).includes(0),
  );
  return [...new Set([...prefixMatches, ...matches])];
}
