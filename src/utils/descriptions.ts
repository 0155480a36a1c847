import type {TFunction} from 'i18next';
import {calculateProfit, calculateReturnRate} from '@ledger/aggregate';
import type {Entry} from '@ledger/types';
import type {Formatter} from './formatter';
import {formatRate} from './numberFormat';

/** Joins the non-empty phrases into one sentence for a screen reader. */
export function joinPhrases(phrases: readonly (string | undefined)[]): string {
  return phrases.filter(Boolean).join(', ');
}

export function describeAmounts(
  amounts: Pick<Entry, 'bought' | 'payout'>,
  t: TFunction,
  {formatMoney, formatSignedMoney}: Formatter,
): string {
  return t('ledger.amountsDescription', {
    profit: formatSignedMoney(calculateProfit(amounts)),
    bought: formatMoney(amounts.bought),
    payout: formatMoney(amounts.payout),
    returnRate: formatRate(calculateReturnRate(amounts)),
  });
}
