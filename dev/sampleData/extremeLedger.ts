import {DEFAULT_DOCUMENTS, DEFAULT_SETTINGS} from '@ledger/defaults';
import {
  MAX_AMOUNT,
  MAX_CURRENCY_LABEL_LENGTH,
  MAX_MEMO_LENGTH,
  MAX_VENUE_NAME_LENGTH,
} from '@ledger/limits';
import {RACE_TYPES, type DateKey, type Entry, type LanguageCode} from '@ledger/types';
import type {StoredLedger} from '@services/LedgerRepository';
import {createTimestamp, subtractDays} from './dates';
import {createRandomSource, generateId, pickItem} from './random';

const TEXTS = {
  en: {
    currencyLabel: 'POINTS',
    memo: '◎7 ○3 ▲12 Heavy going after the morning rain, so I widened the trifecta. ',
    venueNames: {
      horse: 'Nakayama Memorial Grand Course',
      boat: 'Heiwajima Waterfront Motorboat',
      keirin: 'Kyoto Mukomachi Main Velodrome',
      auto: 'Hamamatsu Municipal Motor Oval',
    },
  },
  ja: {
    currencyLabel: '投票ポイント',
    memo: '◎7 ○3 ▲12 朝からの雨で荒れると読み、三連単の相手を広く押さえた。',
    venueNames: {
      horse: '中山競馬場開設記念特別開催指定席',
      boat: 'ボートレース平和島劇場外向発売所',
      keirin: '京都向日町競輪場開設記念特別観覧席',
      auto: '浜松オートレース場メインスタンド',
    },
  },
};

const MAX_WIN = {bought: 1, payout: MAX_AMOUNT};
const MAX_LOSS = {bought: MAX_AMOUNT, payout: 0};
const MAX_DRAW = {bought: MAX_AMOUNT, payout: MAX_AMOUNT};

// Eleven maximum amounts sum to ten digits. `dayOffset` counts back from the end date.
const ENTRY_GROUPS = [
  {dayOffset: 124, entryCount: 12, amounts: MAX_LOSS},
  {dayOffset: 93, entryCount: 12, amounts: MAX_LOSS},
  {dayOffset: 62, entryCount: 1, amounts: {bought: 100, payout: 110}},
  {dayOffset: 31, entryCount: 12, amounts: MAX_WIN},
  {dayOffset: 3, entryCount: 1, amounts: MAX_DRAW},
  {dayOffset: 2, entryCount: 1, amounts: MAX_LOSS},
  {dayOffset: 1, entryCount: 1, amounts: MAX_WIN},
  {dayOffset: 0, entryCount: 23, amounts: MAX_LOSS},
  {dayOffset: 0, entryCount: 11, amounts: MAX_WIN},
];

function repeatToLength(text: string, length: number): string {
  return ''.padEnd(length, text);
}

/** Returns a ledger whose amounts and texts are at their limits. */
export function createExtremeLedger(endDate: DateKey, language: LanguageCode): StoredLedger {
  const random = createRandomSource(1);
  const texts = TEXTS[language];
  const currencyLabel = repeatToLength(texts.currencyLabel, MAX_CURRENCY_LABEL_LENGTH);
  const memo = repeatToLength(texts.memo, MAX_MEMO_LENGTH);

  const venues = RACE_TYPES.map(raceType => ({
    id: generateId(random),
    raceType,
    name: repeatToLength(texts.venueNames[raceType], MAX_VENUE_NAME_LENGTH),
    hidden: false,
  }));
  const entries = ENTRY_GROUPS.flatMap(({dayOffset, entryCount, amounts}) =>
    Array.from({length: entryCount}, (_item, index): Entry => {
      const id = generateId(random);
      const date = subtractDays(endDate, dayOffset);
      const {id: venueId, raceType} = pickItem(random, venues);
      const createdAt = createTimestamp(date, index);
      return {
        id,
        date,
        raceType,
        venueId,
        ...amounts,
        memo,
        raceNumber: 12,
        betType: 'trifecta',
        createdAt,
        updatedAt: createdAt,
      };
    }),
  );

  return {...DEFAULT_DOCUMENTS, settings: {...DEFAULT_SETTINGS, currencyLabel}, venues, entries};
}
