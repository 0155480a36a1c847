import {StyleSheet, View} from 'react-native';
import {Card} from '@components/atoms/Card';
import {GAP, GUTTER} from '@constants/metrics';
import {useElementSize} from '@context/useElementSize';
import {useWindowLayout} from '@context/useWindowLayout';
import type {ChartPoint} from '@ledger/chartSeries';
import type {ChartsScreenState} from '../useChartsScreen';
import {FittedChart} from './FittedChart';
import {PointFigures} from './PointFigures';
import {ScrollingChart} from './ScrollingChart';

export function ChartCard({
  chart,
  selectedPoint,
}: {
  chart: ChartsScreenState;
  selectedPoint: ChartPoint;
}) {
  const {isLandscape} = useWindowLayout();
  const {size, onLayout} = useElementSize();
  const Chart = chart.isFitAll ? FittedChart : ScrollingChart;

  return (
    <Card style={isLandscape ? styles.fullScreen : styles.card}>
      <PointFigures
        point={selectedPoint}
        metric={chart.metric}
        isFitAll={chart.isFitAll}
        onToggleFitAll={chart.toggleFitAll}
      />
      <View testID="chart" onLayout={onLayout} style={styles.chart}>
        {size && (
          <Chart
            key={chart.periodsKey}
            points={chart.points}
            unit={chart.unit}
            metric={chart.metric}
            size={size}
            selectedPoint={selectedPoint}
            onSelect={chart.selectKey}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flex: 1, marginHorizontal: GUTTER, marginBottom: GAP, paddingVertical: 8},
  fullScreen: {flex: 1, boxShadow: 'none'},
  chart: {flex: 1, minHeight: 90, marginTop: 4, marginRight: GAP},
});
