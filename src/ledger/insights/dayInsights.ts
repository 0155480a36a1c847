import {sumAggregates, type Aggregate} from '../aggregate';
import {groupItems} from '../collections';
import {getWeekday, listWeekdays} from '../dates';
import type {DateKey, DateRange, WeekStart} from '../types';

// Each function takes one aggregate per active day, oldest first.

/** The profit of the days from `startDate` to `endDate` is minus `amount`. */
interface Drawdown extends DateRange {
  readonly amount: number;
  /** Null when the peak is the 0 before the first day. */
  readonly peakDate: DateKey | null;
}

interface Run extends DateRange {
  readonly dayCount: number;
}

/** Returns the largest fall of the cumulative profit, or null when it never fell. */
export function findMaxDrawdown(days: readonly Aggregate[]): Drawdown | null {
  let maxDrawdown: Drawdown | null = null;
  let amount = 0;
  let peakDate: DateKey | null = null;
  let startDate: DateKey | null = null;

  for (const day of days) {
    amount = Math.max(amount - day.profit, 0);
    if (amount === 0) {
      peakDate = day.key;
      startDate = null;
      continue;
    }
    startDate ??= day.key;
    if (maxDrawdown === null || amount > maxDrawdown.amount) {
      maxDrawdown = {amount, peakDate, startDate, endDate: day.key};
    }
  }
  return maxDrawdown;
}

/** A draw ends a run, and a day without entries does not. Of equal runs, the latest is returned. */
export function findLongestRun(days: readonly Aggregate[], outcome: 'wins' | 'losses'): Run | null {
  let longestRun: Run | null = null;
  let dayCount = 0;
  let startDate = '';

  for (const day of days) {
    dayCount = day[outcome] > 0 ? dayCount + 1 : 0;
    if (dayCount === 1) {
      startDate = day.key;
    }
    if (dayCount > 0 && (longestRun === null || dayCount >= longestRun.dayCount)) {
      longestRun = {dayCount, startDate, endDate: day.key};
    }
  }
  return longestRun;
}

interface WeekdayTotal {
  readonly weekday: number;
  readonly total: Aggregate;
}

export function listWeekdayTotals(
  days: readonly Aggregate[],
  weekStart: WeekStart,
): WeekdayTotal[] {
  const daysByWeekday = groupItems(days, day => getWeekday(day.key));
  return listWeekdays(weekStart).map(weekday => ({
    weekday,
    total: sumAggregates(String(weekday), daysByWeekday.get(weekday) ?? []),
  }));
}
