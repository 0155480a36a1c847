import {calculateProfit} from '@ledger/aggregate';
import {USUAL_PAYOUT_RATES, type Insights} from '@ledger/insights/insights';
import type {Ledger} from '@ledger/types';
import {getVenue} from '@ledger/venues';
import {formatRate} from '@utils/numberFormat';
import {getProfitColors} from '@utils/profitColors';
import type {Figure, TextFormatter} from './Figure';

/** A figure that compares entries or days needs at least this many. */
export const MIN_SAMPLE_SIZE = 2;

const formatOptionalRate = (rate: number | null) => (rate === null ? null : formatRate(rate));

export function mapReturnRates(insights: Insights, {venues}: Ledger, formatter: TextFormatter) {
  const {t, formatDateLabel, formatSignedMoney} = formatter;
  const {total, bestEntry} = insights;
  const overall: Figure = {
    title: t('ledger.returnRate'),
    value: formatOptionalRate(total.returnRate),
    basis: t('ledger.entryCount', {count: total.entryCount}),
    explanation: t('insights.returnRateExplanation'),
  };
  const withoutBest: Figure = {
    title: t('insights.withoutBest'),
    value: formatOptionalRate(insights.returnRateWithoutBest),
    basis: t('ledger.entryCount', {count: total.entryCount - 1}),
    explanation: t('insights.withoutBestExplanation'),
    scope: {kind: 'bestEntry', entryId: bestEntry.id},
  };
  const bestEntryLabel = t('insights.bestEntryDetail', {
    venue: getVenue(venues, bestEntry.venueId).name,
    date: formatDateLabel(bestEntry.date, 'plain'),
    profit: formatSignedMoney(calculateProfit(bestEntry)),
  });
  return {overall, withoutBest, bestEntryLabel, bestEntryId: bestEntry.id};
}

export function mapHitRate({total, hitCount, hitRate}: Insights, {t}: TextFormatter): Figure {
  return {
    title: t('insights.hitRate'),
    value: total.entryCount < MIN_SAMPLE_SIZE ? null : formatRate(hitRate),
    basis: t('insights.hitCount', {hitCount, count: total.entryCount}),
    explanation: t('insights.hitRateExplanation'),
    scope: hitCount > 0 ? {kind: 'hits'} : undefined,
  };
}

export function mapDrawdown({total, maxDrawdown}: Insights, formatter: TextFormatter): Figure {
  const {t, formatDateRange, formatSignedMoney} = formatter;
  const figure = {
    title: t('insights.drawdown'),
    basis: t('insights.dayBasis', {count: total.days}),
    explanation: t('insights.drawdownExplanation'),
  };
  if (total.days < MIN_SAMPLE_SIZE) {
    return {...figure, value: null};
  }
  if (!maxDrawdown) {
    return {...figure, value: t('insights.none')};
  }
  const {amount, peakDate, startDate, endDate} = maxDrawdown;
  return {
    ...figure,
    value: formatSignedMoney(-amount),
    color: 'loss',
    dates: formatDateRange({startDate: peakDate ?? startDate, endDate}),
    scope: {kind: 'dateRange', range: maxDrawdown},
  };
}

export function mapRun(
  {total, longestRuns}: Insights,
  outcome: 'wins' | 'losses',
  {t, formatDateRange}: TextFormatter,
): Figure {
  const run = longestRuns[outcome];
  const figure = {
    title: t(`insights.runs.${outcome}`),
    basis: t('insights.dayBasis', {count: total.days}),
    explanation: t(`insights.runExplanations.${outcome}`),
  };
  if (total.days < MIN_SAMPLE_SIZE || !run) {
    return {...figure, value: total.days < MIN_SAMPLE_SIZE ? null : t('insights.none')};
  }
  return {
    ...figure,
    value: t('ledger.dayCount', {count: run.dayCount}),
    dates: formatDateRange(run),
    scope: {kind: 'dateRange', range: run},
  };
}

export function mapRaceTypeRates({raceTypeTotals}: Insights, {t}: TextFormatter) {
  return raceTypeTotals.map(total => {
    const raceType = total.key;
    const usualRate = USUAL_PAYOUT_RATES[raceType];
    const figure: Figure = {
      title: t(`ledger.raceTypes.${raceType}`),
      value: formatOptionalRate(total.returnRate),
      basis: t('ledger.entryCount', {count: total.entryCount}),
      explanation: t('insights.raceTypeExplanation', {usualRate}),
      scope: {kind: 'raceType', raceType},
    };
    return {raceType, returnRate: total.returnRate ?? 0, usualRate, figure};
  });
}

export function mapWeekdays(
  {weekdayTotals}: Insights,
  {t, formatSignedMoney, formatWeekday}: TextFormatter,
) {
  return weekdayTotals.map(({weekday, total}) => {
    const hasEntries = total.days > 0;
    const figure: Figure = {
      title: formatWeekday(weekday, 'long'),
      value: hasEntries ? formatSignedMoney(total.profit) : null,
      color: getProfitColors(total.profit).text,
      basis: t('ledger.dayCount', {count: total.days}),
      explanation: t('insights.weekdayExplanation'),
      scope: hasEntries ? {kind: 'weekday', weekday} : undefined,
    };
    return {label: formatWeekday(weekday, 'short'), total, figure};
  });
}

export function mapYearsToDate(
  {yearsToDate}: Insights,
  {filter}: Ledger,
  formatter: TextFormatter,
) {
  const {t, formatDateRange, formatSignedMoney, formatYearLabel} = formatter;
  return yearsToDate.map(({range, total}) => {
    const hasEntries = total.days > 0;
    const figure: Figure = {
      title: formatYearLabel(total.key),
      value: hasEntries ? formatSignedMoney(total.profit) : null,
      color: getProfitColors(total.profit).text,
      dates: formatDateRange(range, false),
      basis: t('ledger.entryCount', {count: total.entryCount}),
      explanation: t('insights.yearExplanation'),
      // Entries applies the filter's period, which this figure ignores.
      scope: hasEntries && filter.period.kind === 'all' ? {kind: 'dateRange', range} : undefined,
    };
    return {total, figure};
  });
}
