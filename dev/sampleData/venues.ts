import type {LanguageCode, RaceType} from '@ledger/types';

interface SampleVenue {
  readonly raceType: RaceType;
  readonly names: Readonly<Record<LanguageCode, string>>;
  /** The relative frequency of entries from Monday to Friday. JRA courses hold no races then. */
  readonly weekdayWeight: number;
  readonly weekendWeight: number;
}

export const SAMPLE_VENUES: readonly SampleVenue[] = [
  {raceType: 'horse', names: {en: 'Tokyo', ja: '東京'}, weekdayWeight: 0, weekendWeight: 7},
  {raceType: 'horse', names: {en: 'Nakayama', ja: '中山'}, weekdayWeight: 0, weekendWeight: 6},
  {raceType: 'horse', names: {en: 'Hanshin', ja: '阪神'}, weekdayWeight: 0, weekendWeight: 4},
  {raceType: 'horse', names: {en: 'Kyoto', ja: '京都'}, weekdayWeight: 0, weekendWeight: 4},
  {raceType: 'horse', names: {en: 'Chukyo', ja: '中京'}, weekdayWeight: 0, weekendWeight: 2},
  {raceType: 'horse', names: {en: 'Oi', ja: '大井'}, weekdayWeight: 4, weekendWeight: 0},
  {raceType: 'horse', names: {en: 'Funabashi', ja: '船橋'}, weekdayWeight: 2, weekendWeight: 0},
  {raceType: 'boat', names: {en: 'Heiwajima', ja: '平和島'}, weekdayWeight: 4, weekendWeight: 3},
  {raceType: 'boat', names: {en: 'Toda', ja: '戸田'}, weekdayWeight: 3, weekendWeight: 2},
  {raceType: 'boat', names: {en: 'Suminoe', ja: '住之江'}, weekdayWeight: 3, weekendWeight: 2},
  {raceType: 'boat', names: {en: 'Tamagawa', ja: '多摩川'}, weekdayWeight: 1, weekendWeight: 1},
  {raceType: 'boat', names: {en: 'Omura', ja: '大村'}, weekdayWeight: 1, weekendWeight: 1},
  {raceType: 'keirin', names: {en: 'Tachikawa', ja: '立川'}, weekdayWeight: 2, weekendWeight: 2},
  {raceType: 'keirin', names: {en: 'Matsudo', ja: '松戸'}, weekdayWeight: 2, weekendWeight: 1},
  {raceType: 'keirin', names: {en: 'Hiratsuka', ja: '平塚'}, weekdayWeight: 2, weekendWeight: 1},
  {raceType: 'keirin', names: {en: 'Keiokaku', ja: '京王閣'}, weekdayWeight: 1, weekendWeight: 1},
  {raceType: 'auto', names: {en: 'Kawaguchi', ja: '川口'}, weekdayWeight: 2, weekendWeight: 2},
  {raceType: 'auto', names: {en: 'Isesaki', ja: '伊勢崎'}, weekdayWeight: 2, weekendWeight: 1},
];
