import {calculatePercentage, calculateProfit, calculateReturnRate} from '../aggregate';
import {memoizeByIdentity} from '../collections';
import {calculateGrandTotal, type MonthSummary} from '../summaries';
import type {Entry} from '../types';

/** Of equally profitable entries, the first one. */
function selectBestEntry(entries: readonly Entry[]): Entry {
  return entries.reduce((best, entry) =>
    calculateProfit(entry) > calculateProfit(best) ? entry : best,
  );
}

export function isHit(entry: Entry): boolean {
  return entry.payout > 0;
}

const getMonthFigures = memoizeByIdentity((month: MonthSummary) => ({
  bestEntry: selectBestEntry(month.entries),
  hitCount: month.entries.filter(isHit).length,
}));

/** Returns null when there are no entries. */
export function calculateEntryInsights(months: readonly MonthSummary[]) {
  if (months.length === 0) {
    return null;
  }
  const total = calculateGrandTotal(months);
  const monthFigures = months.map(getMonthFigures);
  const bestEntry = selectBestEntry(monthFigures.map(figures => figures.bestEntry));
  const hitCount = monthFigures.reduce((count, figures) => count + figures.hitCount, 0);
  return {
    total,
    bestEntry,
    returnRateWithoutBest: calculateReturnRate({
      bought: total.bought - bestEntry.bought,
      payout: total.payout - bestEntry.payout,
    }),
    hitCount,
    hitRate: calculatePercentage(hitCount, total.entryCount),
  };
}
