import {MAX_AMOUNT} from './limits';
import {convertToHalfWidth} from './text';

export type AmountError = 'notNumber' | 'decimal' | 'negative' | 'tooLarge';
export type ParsedAmount = {amount: number; error?: never} | {amount?: never; error: AmountError};

// Shift_JIS encodes the yen sign as a backslash.
const CURRENCY_MARKS = /^(?:[¥￥\\]|JPY)\s*|\s*(?:円|[¥￥]|JPY|yen)$/gi;
const INTEGER_PATTERN = /^(?:\d*|\d{1,3}(?:[,\s]\d{3})+)$/;
const NEGATIVE_PATTERN = /^[-−▲△]\D?\d/;
const DECIMAL_PATTERN = /^[\d,]*\.\d*$/;

/** Reads whole yen as typed or pasted: `3,000`, `¥3000`, `３０００円`. Blank text is 0. */
export function parseAmount(text: string): ParsedAmount {
  const number = convertToHalfWidth(text).trim().replace(CURRENCY_MARKS, '');
  if (INTEGER_PATTERN.test(number)) {
    const amount = Number(number.replace(/\D/g, ''));
    return amount > MAX_AMOUNT ? {error: 'tooLarge'} : {amount};
  }
  if (NEGATIVE_PATTERN.test(number)) {
    return {error: 'negative'};
  }
  return {error: DECIMAL_PATTERN.test(number) ? 'decimal' : 'notNumber'};
}

export function isAmount(value: unknown): value is number {
  return typeof value === 'number' && value >= 0 && value <= MAX_AMOUNT && value % 1 === 0;
}
