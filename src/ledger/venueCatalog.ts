import knownVenues from './knownVenues.json';
import {normalizeName} from './text';
import type {LanguageCode, RaceType, Venue} from './types';
import {getVenueKey} from './venues';

const KATAKANA_OFFSET = 0x60;
const FACILITY_WORDS = /^ボートレース|(?:競馬|競艇|競輪|オートレース|オート|ボート)場?$/g;

/** A real Japanese venue. It becomes a Venue only when an entry is saved for it. */
interface CatalogVenue {
  readonly raceType: string;
  readonly names: Readonly<Record<LanguageCode, string>>;
  readonly spellings: readonly string[];
}

export const VENUE_CATALOG: readonly CatalogVenue[] = knownVenues.map(venue => ({
  raceType: venue.raceType,
  names: {en: venue.romanization, ja: venue.name},
  spellings: [venue.name, venue.reading, venue.romanization, ...venue.aliases],
}));

const catalogByKey = new Map(
  VENUE_CATALOG.flatMap(venue =>
    venue.spellings.map(spelling => [getVenueKey(venue.raceType, spelling), venue] as const),
  ),
);

/** Finds a venue by any of its spellings, with or without a word such as 競馬場. */
export function findCatalogVenue(raceType: RaceType, name: string): CatalogVenue | undefined {
  return catalogByKey.get(getVenueKey(raceType, name.replace(FACILITY_WORDS, '')));
}

/** Also ignores katakana against hiragana, and long vowels: Tōkyō and toukyou are tokyo. */
function normalizeSpelling(text: string): string {
  return normalizeName(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036F-]/g, '')
    .replace(/[ァ-ヶ]/g, katakana => String.fromCharCode(katakana.charCodeAt(0) - KATAKANA_OFFSET))
    .replace(/(o)[ou]|(u)u/g, '$1$2');
}

/** Returns the index of `query` in each spelling of the venue that contains it. */
export function findQueryIndexes(
  {raceType, name}: Pick<Venue, 'raceType' | 'name'>,
  query: string,
): number[] {
  const normalizedQuery = normalizeSpelling(query);
  const catalogVenue = normalizedQuery === '' ? undefined : findCatalogVenue(raceType, name);
  const spellings = catalogVenue?.spellings ?? [];
  return [
    normalizeName(name).indexOf(normalizeName(query)),
    ...spellings.map(spelling => normalizeSpelling(spelling).indexOf(normalizedQuery)),
  ].filter(index => index >= 0);
}

/** Matches part of the name, or of another spelling of the same real venue. */
export function matchesVenueQuery(venue: Pick<Venue, 'raceType' | 'name'>, query: string): boolean {
  return findQueryIndexes(venue, query).length > 0;
}
