import {BET_TYPES, RACE_TYPES, type BetType, type LanguageCode, type RaceType} from './types';

/** A race type has a Japanese name for each bet type that it offers. */
const BET_TYPE_NAMES: Record<BetType, {en: string} & Partial<Record<RaceType, string>>> = {
  win: {en: 'Win', horse: '単勝', boat: '単勝', auto: '単勝'},
  place: {en: 'Place', horse: '複勝', boat: '複勝', auto: '複勝'},
  bracketQuinella: {en: 'Bracket quinella', horse: '枠連', keirin: '2枠複'},
  bracketExacta: {en: 'Bracket exacta', horse: '枠単', keirin: '2枠単'},
  quinella: {en: 'Quinella', horse: '馬連', boat: '2連複', keirin: '2車複', auto: '2連複'},
  exacta: {en: 'Exacta', horse: '馬単', boat: '2連単', keirin: '2車単', auto: '2連単'},
  wide: {en: 'Wide', horse: 'ワイド', boat: '拡連複', keirin: 'ワイド', auto: 'ワイド'},
  trio: {en: 'Trio', horse: '3連複', boat: '3連複', keirin: '3連複', auto: '3連複'},
  trifecta: {en: 'Trifecta', horse: '3連単', boat: '3連単', keirin: '3連単', auto: '3連単'},
  multiRace: {en: 'Multi-race', horse: 'WIN5', keirin: '重勝式', auto: '重勝式'},
};

export function listBetTypes(raceType: RaceType): BetType[] {
  return BET_TYPES.filter(betType => raceType in BET_TYPE_NAMES[betType]);
}

export function listJapaneseNames(
  betType: BetType,
  raceTypes: readonly RaceType[] = RACE_TYPES,
): string[] {
  return Array.from(
    new Set(raceTypes.flatMap(raceType => BET_TYPE_NAMES[betType][raceType] ?? [])),
  );
}

/** Names `betType` as `raceTypes` name it. An imported entry can have one that they do not offer. */
export function formatBetType(
  betType: BetType,
  raceTypes: readonly RaceType[],
  language: LanguageCode,
): string {
  if (language === 'en') {
    return BET_TYPE_NAMES[betType].en;
  }
  const names = listJapaneseNames(betType, raceTypes);
  return (names.length > 0 ? names : listJapaneseNames(betType).slice(0, 1)).join('・');
}
