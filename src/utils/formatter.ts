import type {LanguageCode} from '@ledger/types';
import {createDateFormatter} from './dateLabels';
import {formatCurrency, formatSign} from './numberFormat';

export type Formatter = ReturnType<typeof createFormatter>;

export function createFormatter(
  language: LanguageCode,
  currencyLabel: string,
  currentYear: string,
) {
  const formatMoney = (value: number) => formatCurrency(value, currencyLabel);
  return {
    language,
    currencyLabel,
    formatMoney,
    formatSignedMoney: (value: number) => formatSign(value) + formatMoney(value),
    ...createDateFormatter(language, currentYear),
  };
}
