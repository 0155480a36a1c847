export const TOKYO = {id: 'venue-tokyo', raceType: 'horse', name: 'Tokyo', hidden: false};
export const KYOTO = {id: 'venue-kyoto', raceType: 'horse', name: 'Kyoto', hidden: false};
export const TODA = {id: 'venue-toda', raceType: 'boat', name: 'Toda', hidden: false};
export const MATSUDO = {id: 'venue-matsudo', raceType: 'keirin', name: 'Matsudo', hidden: false};
export const VENUES = [TOKYO, KYOTO, TODA, MATSUDO];

export const TODAY = '2026-12-27';

export function createIdFactory(prefix = 'generated') {
  let idCount = 0;
  return () => `${prefix}-${String(++idCount).padStart(6, '0')}`;
}

const createEntryId = createIdFactory('entry');

/** Returns a losing 1,000 yen entry at Tokyo today, with `overrides` applied. */
export function buildEntry({venue = TOKYO, ...overrides} = {}) {
  return {
    id: createEntryId(),
    date: TODAY,
    raceType: venue.raceType,
    venueId: venue.id,
    bought: 1000,
    payout: 0,
    memo: '',
    createdAt: '2026-01-01T00:00:00.000Z',
    updatedAt: '2026-01-01T00:00:00.000Z',
    ...overrides,
  };
}

/** Returns one entry per profit, on consecutive days from `startDate`. */
export function buildDailyEntries(profits, startDate = '2026-01-01') {
  const MILLISECONDS_PER_DAY = 86_400_000;
  return profits.map((profit, index) =>
    buildEntry({
      date: new Date(Date.parse(startDate) + index * MILLISECONDS_PER_DAY)
        .toISOString()
        .slice(0, 10),
      bought: 1000 + Math.max(-profit, 0),
      payout: 1000 + Math.max(profit, 0),
    }),
  );
}

export function buildDraft(overrides = {}) {
  return {
    date: TODAY,
    raceType: 'horse',
    venueName: 'Tokyo',
    bought: 1000,
    payout: 0,
    memo: '',
    ...overrides,
  };
}

export function buildBackup(overrides = {}) {
  return {
    format: 'race-ledger',
    version: 1,
    exportedAt: '2026-12-01T00:00:00.000Z',
    venues: VENUES,
    entries: [],
    ...overrides,
  };
}
