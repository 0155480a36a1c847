import {formatBetType} from '@ledger/betTypes';
import type {Entry, LanguageCode} from '@ledger/types';

export type RaceDetails = Pick<Entry, 'raceType' | 'raceNumber' | 'betType'>;

export function formatRaceNumber(raceNumber: number): string {
  return `${raceNumber}R`;
}

/** Returns text such as `11R · Trio`, which is empty when neither field is set. */
export function formatRaceDetails(
  {raceType, raceNumber, betType}: RaceDetails,
  language: LanguageCode,
): string {
  return [
    raceNumber && formatRaceNumber(raceNumber),
    betType && formatBetType(betType, [raceType], language),
  ]
    .filter(Boolean)
    .join(' · ');
}
