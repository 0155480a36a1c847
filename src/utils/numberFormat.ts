import type {LanguageCode} from '@ledger/types';

const MINUS_SIGN = '\u2212';
const NO_RATE = '—';

const COMPACT_UNITS: Record<LanguageCode, {size: number; suffix: string}[]> = {
  en: [
    {size: 1e12, suffix: 'T'},
    {size: 1e9, suffix: 'B'},
    {size: 1e6, suffix: 'M'},
    {size: 1e3, suffix: 'k'},
  ],
  ja: [
    {size: 1e12, suffix: '兆'},
    {size: 1e8, suffix: '億'},
    {size: 1e4, suffix: '万'},
  ],
};

export function formatSign(value: number): string {
  if (value === 0) {
    return '';
  }
  return value > 0 ? '+' : MINUS_SIGN;
}

/** Returns the magnitude of `value`, which has at most one decimal, with thousands separators. */
export function formatNumber(value: number): string {
  return String(Math.abs(value)).replace(/\B(?=(\d{3})+\b)/g, ',');
}

export function formatSignedNumber(value: number): string {
  return formatSign(value) + formatNumber(value);
}

/** Returns the magnitude of `value` abbreviated: `123k`, `1.2M` or `12.3万`. */
export function formatCompactNumber(value: number, language: LanguageCode): string {
  const magnitude = Math.abs(value);
  // Rounding first turns 999,999 into 1M instead of 1000k.
  const unit = COMPACT_UNITS[language].find(({size}) => Number(magnitude.toPrecision(3)) >= size);
  if (!unit) {
    return formatNumber(magnitude);
  }
  const tenths = Math.round((magnitude * 10) / unit.size);
  return `${tenths < 1000 ? tenths / 10 : Math.round(magnitude / unit.size)}${unit.suffix}`;
}

/** Returns the magnitude of a multiple of `step`, abbreviated only as far as it stays exact. */
export function formatTick(tick: number, step: number, language: LanguageCode): string {
  const magnitude = Math.abs(tick);
  const unit = COMPACT_UNITS[language].find(({size}) => magnitude >= size && step * 10 >= size);
  return unit ? formatNumber(magnitude / unit.size) + unit.suffix : formatNumber(magnitude);
}

export function formatRate(percentage: number | null): string {
  if (percentage === null) {
    return NO_RATE;
  }
  const [integerPart, decimalPart] = percentage.toFixed(1).split('.');
  return `${formatNumber(Number(integerPart))}.${decimalPart}%`;
}

/** A currency sign precedes the number (`¥500`); any other label follows it (`500円`, `500 pt`). */
export function isCurrencyPrefix(currencyLabel: string): boolean {
  return /[$¢-¥￠￡￥₠-₿฿]$/.test(currencyLabel);
}

export function formatCurrency(value: number, currencyLabel: string): string {
  if (isCurrencyPrefix(currencyLabel)) {
    return currencyLabel + formatNumber(value);
  }
  const separator = /^\w/.test(currencyLabel) ? '\u00A0' : '';
  return formatNumber(value) + separator + currencyLabel;
}
