/** A local calendar date, `YYYY-MM-DD`. Keys sort in date order. */
export type DateKey = string;

/** A year and month, `YYYY-MM`. */
export type MonthKey = string;

/** Both dates are included. */
export interface DateRange {
  readonly startDate: DateKey;
  readonly endDate: DateKey;
}

/** An ISO 8601 date and time. */
export type Timestamp = string;

export const RACE_TYPES = ['horse', 'boat', 'keirin', 'auto'] as const;
export type RaceType = (typeof RACE_TYPES)[number];

export const RACE_NUMBERS: readonly number[] = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12];

export const BET_TYPES = [
  'win',
  'place',
  'bracketQuinella',
  'bracketExacta',
  'quinella',
  'exacta',
  'wide',
  'trio',
  'trifecta',
  'multiRace',
] as const;
export type BetType = (typeof BET_TYPES)[number];

export const LANGUAGE_CODES = ['en', 'ja'] as const;
export type LanguageCode = (typeof LANGUAGE_CODES)[number];

export const LANGUAGE_PREFERENCES = ['system', ...LANGUAGE_CODES] as const;
export const APPEARANCES = ['system', 'light', 'dark'] as const;
export const WEEK_STARTS = ['sunday', 'monday'] as const;
export type WeekStart = (typeof WEEK_STARTS)[number];

export interface Entry {
  readonly id: string;
  readonly date: DateKey;
  readonly raceType: RaceType;
  readonly venueId: string;
  readonly bought: number;
  readonly payout: number;
  readonly memo: string;
  readonly raceNumber?: number;
  readonly betType?: BetType;
  readonly createdAt: Timestamp;
  readonly updatedAt: Timestamp;
}

/** The values that the user enters. The venue is a name because it may not exist yet. */
export type EntryDraft = Omit<Entry, 'id' | 'venueId' | 'createdAt' | 'updatedAt'> & {
  readonly venueName: string;
};

/** Locates an entry: `date` selects the month to search for `id`. */
export type EntryReference = Pick<Entry, 'id' | 'date'>;

export interface Venue {
  readonly id: string;
  readonly raceType: RaceType;
  readonly name: string;
  readonly hidden: boolean;
}

export const PRESET_PERIOD_KINDS = ['all', 'thisYear', 'thisMonth'] as const;
export const PERIOD_KINDS = [...PRESET_PERIOD_KINDS, 'custom'] as const;
export type FilterPeriod =
  {readonly kind: (typeof PRESET_PERIOD_KINDS)[number]} | ({readonly kind: 'custom'} & DateRange);

/** An empty array matches every value. */
export interface FilterState {
  readonly period: FilterPeriod;
  readonly raceTypes: readonly RaceType[];
  readonly venueIds: readonly string[];
}

export interface Settings {
  readonly currencyLabel: string;
  readonly lastExportAt: Timestamp | null;
  readonly language: (typeof LANGUAGE_PREFERENCES)[number];
  readonly appearance: (typeof APPEARANCES)[number];
  readonly weekStart: WeekStart;
  readonly monthlyLimit: number | null;
  /** The time of the first change to entries or venues that no export holds. */
  readonly unexportedSince: Timestamp | null;
  readonly reminderDismissedAt: Timestamp | null;
}

/** Everything that is stored besides the entries. */
export interface LedgerDocuments {
  readonly venues: readonly Venue[];
  readonly settings: Settings;
  readonly filter: FilterState;
}

/** One immutable, non-empty array per month, so a change invalidates one month's summary. */
export type EntriesByMonth = ReadonlyMap<MonthKey, readonly Entry[]>;

export interface Ledger extends LedgerDocuments {
  readonly entriesByMonth: EntriesByMonth;
}

/** Returns a new UUID. */
export type IdFactory = () => string;
