import {sumAggregates, type Aggregate} from './aggregate';
import {listPeriodTotals, type MonthSummary, type PeriodUnit} from './summaries';

export const CHART_METRICS = ['bought', 'payout', 'profit', 'cumulative'] as const;
export type ChartMetric = (typeof CHART_METRICS)[number];

export interface ChartPoint {
  readonly key: string;
  readonly value: number;
  /** The period's total. For the cumulative metric it includes all earlier periods. */
  readonly total: Aggregate;
}

/** Returns one point per period that has entries, oldest first. */
export function buildChartSeries(
  months: readonly MonthSummary[],
  unit: PeriodUnit,
  metric: ChartMetric,
): ChartPoint[] {
  const totals = listPeriodTotals(months, unit);
  if (metric !== 'cumulative') {
    return totals.map(total => ({key: total.key, value: total[metric], total}));
  }
  let runningTotal: Aggregate = sumAggregates('', []);
  return totals.map(total => {
    runningTotal = sumAggregates(total.key, [runningTotal, total]);
    return {key: total.key, value: runningTotal.profit, total: runningTotal};
  });
}

function listExtremes(points: readonly ChartPoint[]): ChartPoint[] {
  const lowest = points.reduce((best, point) => (point.value < best.value ? point : best));
  const highest = points.reduce((best, point) => (point.value >= best.value ? point : best));
  return lowest.key < highest.key ? [lowest, highest] : [highest, lowest];
}

/** Keeps the first and last points, and the lowest and highest of each interval between them. */
export function downsampleSeries(
  points: readonly ChartPoint[],
  maxPointCount: number,
): readonly ChartPoint[] {
  if (points.length <= maxPointCount) {
    return points;
  }
  const innerPoints = points.slice(1, -1);
  const intervalCount = Math.floor((maxPointCount - 2) / 2);
  const getStartIndex = (interval: number) =>
    Math.floor((interval * innerPoints.length) / intervalCount);
  const extremes = Array.from({length: intervalCount}, (_extremes, interval) =>
    listExtremes(innerPoints.slice(getStartIndex(interval), getStartIndex(interval + 1))),
  );
  return [...points.slice(0, 1), ...extremes.flat(), ...points.slice(-1)];
}
