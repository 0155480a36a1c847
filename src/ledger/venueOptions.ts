import type {LanguageCode, Ledger, RaceType} from './types';
import {findCatalogVenue, VENUE_CATALOG} from './venueCatalog';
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
