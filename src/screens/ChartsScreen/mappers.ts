import {DEFAULT_AXIS_WIDTH} from '@components/organisms/charts/ValueAxis';
import type {ChartKind} from '@ledger/chartScale';
import type {ChartMetric, ChartPoint} from '@ledger/chartSeries';
import {getDayOfMonth} from '@ledger/dates';
import type {PeriodUnit} from '@ledger/summaries';
import {joinPhrases} from '@utils/descriptions';
import type {Formatter} from '@utils/formatter';

export const PERIOD_LABELS_HEIGHT = 32;

const MIN_SECTION_HEIGHT = 36;
const AXIS_DIGIT_WIDTH = 8;
const AXIS_PADDING = 14;

export function getChartKind(metric: ChartMetric): ChartKind {
  return metric === 'cumulative' ? 'line' : 'bar';
}

export function isSignedMetric(metric: ChartMetric): boolean {
  return metric === 'profit' || metric === 'cumulative';
}

export function getMaxSectionCount(plotHeight: number): number {
  return Math.min(Math.max(Math.floor(plotHeight / MIN_SECTION_HEIGHT), 3), 7);
}

/** Fits every label that scrolling can produce. A line far from zero has unabbreviated labels. */
export function calculateAxisWidth(points: readonly ChartPoint[], kind: ChartKind): number {
  if (kind === 'bar') {
    return DEFAULT_AXIS_WIDTH;
  }
  const largestMagnitude = points.reduce((max, point) => Math.max(max, Math.abs(point.value)), 0);
  return Math.max(
    String(largestMagnitude).length * AXIS_DIGIT_WIDTH + AXIS_PADDING,
    DEFAULT_AXIS_WIDTH,
  );
}

export function formatColumnLabel(key: string, unit: PeriodUnit, formatter: Formatter): string {
  switch (unit) {
    case 'day':
      return `${Number(key.slice(5, 7))}/${getDayOfMonth(key)}`;
    case 'month':
      return formatter.formatMonthLabel(key, 'name');
    case 'year':
      return key;
  }
}

export function describePoint(
  {key, value}: ChartPoint,
  metric: ChartMetric,
  formatter: Formatter,
): string {
  const formatValue = isSignedMetric(metric) ? formatter.formatSignedMoney : formatter.formatMoney;
  return joinPhrases([formatter.formatPeriodLabel(key), formatValue(value)]);
}
