import type {DateKey, Timestamp} from '@ledger/types';

const MILLISECONDS_PER_SECOND = 1000;
const MILLISECONDS_PER_DAY = 86_400_000;
const SUNDAY = 0;
const SATURDAY = 6;

// A date key parses as midnight UTC, so these functions give one result in every time zone.
export function subtractDays(date: DateKey, dayCount: number): DateKey {
  return new Date(Date.parse(date) - dayCount * MILLISECONDS_PER_DAY).toISOString().slice(0, 10);
}

export function isWeekend(date: DateKey): boolean {
  const weekday = new Date(date).getUTCDay();
  return weekday === SATURDAY || weekday === SUNDAY;
}

/** Returns a time just after midnight in Japan, so that an entry added today is the newest. */
export function createTimestamp(date: DateKey, entryIndex: number): Timestamp {
  const midnight = Date.parse(`${date}T00:00:00+09:00`);
  return new Date(midnight + entryIndex * MILLISECONDS_PER_SECOND).toISOString();
}
