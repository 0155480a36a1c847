import type {LanguageCode} from '@ledger/types';
import {formatCompactNumber, formatSign, formatSignedNumber} from '@utils/numberFormat';

const MAX_UNABBREVIATED_PROFIT = 99_999;

export function formatCellProfit(profit: number, language: LanguageCode): string {
  return Math.abs(profit) <= MAX_UNABBREVIATED_PROFIT
    ? formatSignedNumber(profit)
    : formatSign(profit) + formatCompactNumber(profit, language);
}
