import type {TextStyle} from 'react-native';
import type {LanguageCode} from '@ledger/types';

export const FONT_FAMILIES: Record<LanguageCode, string> = {en: 'Inter', ja: 'IBM Plex Sans JP'};
export const AMOUNT_FONT_FAMILY = FONT_FAMILIES.en;
/** Has the marks ◎ ○ ▲ △ at one size. */
export const MEMO_FONT_FAMILY = FONT_FAMILIES.ja;

export const MAX_FONT_SCALE = 1.5;

export const TEXT_VARIANTS = {
  display: {fontSize: 30, lineHeight: 36, fontWeight: '700', letterSpacing: -0.6},
  title: {fontSize: 26, lineHeight: 34, fontWeight: '700', letterSpacing: -0.5},
  heading: {fontSize: 20, lineHeight: 27, fontWeight: '700', letterSpacing: -0.3},
  subheading: {fontSize: 16, lineHeight: 22, fontWeight: '700'},
  body: {fontSize: 15, lineHeight: 21, fontWeight: '400'},
  bodyMedium: {fontSize: 15, lineHeight: 21, fontWeight: '500'},
  bodyStrong: {fontSize: 15, lineHeight: 21, fontWeight: '600'},
  control: {fontSize: 14, lineHeight: 20, fontWeight: '600'},
  detail: {fontSize: 13, lineHeight: 19, fontWeight: '400'},
  detailStrong: {fontSize: 13, lineHeight: 19, fontWeight: '600'},
  caption: {fontSize: 12, lineHeight: 17, fontWeight: '400'},
  captionStrong: {fontSize: 12, lineHeight: 17, fontWeight: '600'},
  label: {fontSize: 11, lineHeight: 15, fontWeight: '600'},
  overline: {
    fontSize: 11,
    lineHeight: 15,
    fontWeight: '600',
    letterSpacing: 0.7,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;
