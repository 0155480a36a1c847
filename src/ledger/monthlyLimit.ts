import {sumAmounts} from './aggregate';
import {getMonthKey} from './dates';
import type {Entry, Ledger, MonthKey} from './types';

export interface LimitUsage {
  readonly limit: number;
  readonly bought: number;
  /** Negative once the limit is passed. */
  readonly remaining: number;
}

/** Counts every entry of `month`, whatever the filter. Returns null when no limit is set. */
export function calculateLimitUsage(
  {settings, entriesByMonth}: Ledger,
  month: MonthKey,
): LimitUsage | null {
  const limit = settings.monthlyLimit;
  if (limit === null) {
    return null;
  }
  const {bought} = sumAmounts(entriesByMonth.get(month) ?? []);
  return {limit, bought, remaining: limit - bought};
}

/** Returns how far saving `draft` leaves its month over the limit, or 0 if it adds nothing to it. */
export function calculateLimitExcess(
  ledger: Ledger,
  draft: Pick<Entry, 'date' | 'bought'>,
  original?: Entry,
): number {
  const month = getMonthKey(draft.date);
  const usage = calculateLimitUsage(ledger, month);
  const replacedAmount = original && getMonthKey(original.date) === month ? original.bought : 0;
  const increase = draft.bought - replacedAmount;
  return usage && increase > 0 ? Math.max(increase - usage.remaining, 0) : 0;
}
