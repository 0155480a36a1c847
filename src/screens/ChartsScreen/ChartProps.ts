import type {Size} from '@context/useElementSize';
import type {ChartMetric, ChartPoint} from '@ledger/chartSeries';
import type {PeriodUnit} from '@ledger/summaries';

export interface ChartProps {
  /** Not empty, oldest first. */
  points: readonly ChartPoint[];
  unit: PeriodUnit;
  metric: ChartMetric;
  size: Size;
  selectedPoint: ChartPoint;
  onSelect: (key: string) => void;
}
