import {useMemo, useState} from 'react';
import {useMonthSummaries} from '@hooks/useMonthSummaries';
import {buildChartSeries, downsampleSeries, type ChartMetric} from '@ledger/chartSeries';
import type {PeriodUnit} from '@ledger/summaries';

const MAX_FITTED_POINT_COUNT = 150;

export type ChartsScreenState = ReturnType<typeof useChartsScreen>;

export function useChartsScreen() {
  const {ledger, months} = useMonthSummaries();
  const [unit, setUnit] = useState<PeriodUnit>('day');
  const [metric, setMetric] = useState<ChartMetric>('profit');
  const [prefersFitAll, setPrefersFitAll] = useState(false);
  const [selectedKey, selectKey] = useState<string | null>(null);
  const isFitAll = prefersFitAll && metric === 'cumulative';

  const points = useMemo(() => {
    const series = buildChartSeries(months, unit, metric);
    return isFitAll ? downsampleSeries(series, MAX_FITTED_POINT_COUNT) : series;
  }, [months, unit, metric, isFitAll]);

  return {
    unit,
    setUnit,
    metric,
    setMetric,
    isFitAll,
    toggleFitAll: () => setPrefersFitAll(!prefersFitAll),
    points,
    /** Changes with the set of periods, which reopens the chart at the newest one. */
    periodsKey: JSON.stringify([unit, ledger.filter]),
    selectedPoint: points.find(point => point.key === selectedKey) ?? points.at(-1),
    selectKey,
  };
}
