import type {TFunction} from 'i18next';
import type {LimitUsage} from '@ledger/monthlyLimit';
import type {LanguageCode} from '@ledger/types';
import type {Formatter} from '@utils/formatter';
import {formatCompactNumber, formatSign, formatSignedNumber} from '@utils/numberFormat';

const MAX_UNABBREVIATED_PROFIT = 99_999;

export function formatCellProfit(profit: number, language: LanguageCode): string {
  return Math.abs(profit) <= MAX_UNABBREVIATED_PROFIT
    ? formatSignedNumber(profit)
    : formatSign(profit) + formatCompactNumber(profit, language);
}

export function getLimitLabels(
  {limit, remaining}: LimitUsage,
  t: TFunction,
  {formatMoney}: Formatter,
): [string, string] {
  return [
    t('limit.amount', {amount: formatMoney(limit)}),
    t(remaining < 0 ? 'limit.excess' : 'limit.remaining', {
      amount: formatMoney(Math.abs(remaining)),
    }),
  ];
}
