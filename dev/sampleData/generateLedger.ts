import {DEFAULT_DOCUMENTS} from '@ledger/defaults';
import {RACE_NUMBERS, type DateKey, type Entry, type LanguageCode, type Venue} from '@ledger/types';
import type {StoredLedger} from '@services/LedgerRepository';
import {createTimestamp, isWeekend} from './dates';
import {generateMemo} from './memos';
import {generateRaceDays} from './raceDays';
import {createRandomSource, generateId, pickItem, type RandomSource} from './random';
import {SAMPLE_VENUES} from './venues';

const STAKES = [500, 600, 1000, 1000, 1200, 1500, 1800, 2000, 2000, 2400, 3000, 3000, 3600, 5000];
const COMMON_BET_TYPES = ['quinella', 'exacta', 'wide', 'trio', 'trifecta'] as const;
const DETAIL_PROBABILITY = 0.8;
const HIT_PROBABILITY = 0.3;
const MIN_ODDS = 1.3;
const MAX_ODDS = 10;
const RETURN_RATIO = 0.9;
const PAYOUT_UNIT = 10;

interface LedgerOptions {
  readonly entryCount: number;
  /** The length of the period, which includes `endDate`. */
  readonly dayCount: number;
  readonly endDate: DateKey;
  readonly seed: number;
  /** The language of the venue names. */
  readonly language: LanguageCode;
}

/** Returns the venues, and lists in which each venue occurs as many times as its weight. */
function generateVenues(random: RandomSource, language: LanguageCode) {
  const venues: Venue[] = [];
  const weekdayVenues: Venue[] = [];
  const weekendVenues: Venue[] = [];
  for (const {raceType, names, weekdayWeight, weekendWeight} of SAMPLE_VENUES) {
    const venue = {id: generateId(random), raceType, name: names[language], hidden: false};
    venues.push(venue);
    weekdayVenues.push(...Array<Venue>(weekdayWeight).fill(venue));
    weekendVenues.push(...Array<Venue>(weekendWeight).fill(venue));
  }
  return {venues, weekdayVenues, weekendVenues};
}

function generateEntry(random: RandomSource, venue: Venue, date: DateKey, index: number): Entry {
  const bought = pickItem(random, STAKES);
  // The fourth power makes high odds rare.
  const odds = MIN_ODDS + (MAX_ODDS - MIN_ODDS) * random() ** 4;
  const createdAt = createTimestamp(date, index);
  return {
    id: generateId(random),
    date,
    raceType: venue.raceType,
    venueId: venue.id,
    bought,
    payout: random() < HIT_PROBABILITY ? Math.round(bought * odds) : 0,
    memo: generateMemo(random, venue.raceType),
    raceNumber: random() < DETAIL_PROBABILITY ? pickItem(random, RACE_NUMBERS) : undefined,
    betType: random() < DETAIL_PROBABILITY ? pickItem(random, COMMON_BET_TYPES) : undefined,
    createdAt,
    updatedAt: createdAt,
  };
}

/** Scales the payouts to RETURN_RATIO of the total stake, in multiples of PAYOUT_UNIT. */
function normalizePayouts(entries: readonly Entry[]): Entry[] {
  const totalBought = entries.reduce((sum, entry) => sum + entry.bought, 0);
  const totalPayout = entries.reduce((sum, entry) => sum + entry.payout, 0);
  const scale = (RETURN_RATIO * totalBought) / totalPayout;
  return entries.map(entry =>
    entry.payout === 0
      ? entry
      : {...entry, payout: Math.round((entry.payout * scale) / PAYOUT_UNIT) * PAYOUT_UNIT},
  );
}

/** Returns the same ledger for the same `options`, with the entries in date order. */
export function generateLedger(options: LedgerOptions): StoredLedger {
  const random = createRandomSource(options.seed);
  const {venues, weekdayVenues, weekendVenues} = generateVenues(random, options.language);
  const entries = generateRaceDays(random, options).flatMap(({date, entryCount}) => {
    const openVenues = isWeekend(date) ? weekendVenues : weekdayVenues;
    return Array.from({length: entryCount}, (_item, index) =>
      generateEntry(random, pickItem(random, openVenues), date, index),
    );
  });
  return {...DEFAULT_DOCUMENTS, venues, entries: normalizePayouts(entries)};
}
