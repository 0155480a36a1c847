import {parseAmount, type ParsedAmount} from '../amounts';
import {formatBetType, listJapaneseNames} from '../betTypes';
import {convertToHalfWidth, normalizeName} from '../text';
import {BET_TYPES, RACE_NUMBERS, RACE_TYPES, type BetType, type RaceType} from '../types';

const PLAIN_AMOUNT = /^\d{0,8}$/;
const EMPTY_MARK = /^[¥\\]?\s*[-―—–−ー]$/;
// 1000.00, and 1000,00 from a spreadsheet that uses decimal commas. 1.000 is ambiguous and stays.
const ZERO_FRACTION = /(?:(\d)\.00?|(\d{3}|^0),00?)(?=\D*$)/;

const RACE_TYPE_PATTERNS: Record<RaceType, RegExp> = {
  horse: /^(?:horses?(?:race|racing)?|keiba|jra|nar|馬|中央|地方|ばんえい|.*競馬)$/,
  boat: /^(?:boats?(?:race|racing)?|kyotei|競艇|ボート(?:レース)?)$/,
  keirin: /^(?:(?:keirin|bicycle)(?:race|racing)?|競輪|ケイリン|けいりん)$/,
  auto: /^(?:(?:auto|motorcycle)(?:race|racing)?|オート(?:レース)?)$/,
};

const JAPANESE_BET_TYPE_NAMES = BET_TYPES.flatMap(betType =>
  listJapaneseNames(betType).map(name => ({betType, name: normalizeName(name)})),
).concat({betType: 'quinella', name: '馬複'}, {betType: 'bracketQuinella', name: '枠複'});

export function parseCellAmount(text: string): ParsedAmount {
  if (PLAIN_AMOUNT.test(text)) {
    return {amount: Number(text)};
  }
  return parseAmount(
    convertToHalfWidth(text).replace(EMPTY_MARK, '').replace(ZERO_FRACTION, '$1$2'),
  );
}

export function parseRaceType(text: string): RaceType | null {
  const name = normalizeName(text);
  return RACE_TYPES.find(raceType => RACE_TYPE_PATTERNS[raceType].test(name)) ?? null;
}

/** `unreadText` is what the value does not express. It belongs in the memo. */
interface OptionalCell<Value> {
  readonly value?: Value;
  readonly unreadText: string;
}

export function parseRaceNumber(text: string): OptionalCell<number> {
  const value = Number(/^(?:第|r|race)?(\d+)(?:\.0+|r|レース)?$/.exec(normalizeName(text))?.[1]);
  return RACE_NUMBERS.includes(value)
    ? {value, unreadText: ''}
    : {unreadText: text.replace(EMPTY_MARK, '')};
}

/** A Japanese name can be followed by the method, as in 3連複ＢＯＸ and 馬連ながし. */
export function parseBetType(text: string): OptionalCell<BetType> {
  const name = normalizeName(text).replace(/^三/, '3').replace(/^二/, '2');
  const englishMatch = BET_TYPES.find(
    betType =>
      name === betType.toLowerCase() || name === normalizeName(formatBetType(betType, [], 'en')),
  );
  if (englishMatch) {
    return {value: englishMatch, unreadText: ''};
  }
  const japaneseMatch = JAPANESE_BET_TYPE_NAMES.find(candidate => name.startsWith(candidate.name));
  return japaneseMatch
    ? {
        value: japaneseMatch.betType,
        unreadText: name.slice(japaneseMatch.name.length).toUpperCase(),
      }
    : {unreadText: text.replace(EMPTY_MARK, '')};
}
