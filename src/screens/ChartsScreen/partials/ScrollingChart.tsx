import {useMemo} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import {AxisLabel} from '@components/organisms/charts/AxisLabel';
import {ValueAxis} from '@components/organisms/charts/ValueAxis';
import {calculateChartScale} from '@ledger/chartScale';
import {getYearKey} from '@ledger/dates';
import type {ChartProps} from '../ChartProps';
import {
  calculateAxisWidth,
  getChartKind,
  getMaxSectionCount,
  isSignedMetric,
  PERIOD_LABELS_HEIGHT,
} from '../mappers';
import {useChartScroll} from '../useChartScroll';
import {ChartTile} from './ChartTile';

// gifted-charts virtualises nothing, and Android allocates one bitmap per SVG.
const POINTS_PER_TILE = 12;
const MIN_COLUMN_WIDTH = 38;

/** Returns the index range of each tile, newest first. */
function listTiles(pointCount: number) {
  return Array.from({length: Math.ceil(pointCount / POINTS_PER_TILE)}, (_tile, tileIndex) => {
    const endIndex = pointCount - tileIndex * POINTS_PER_TILE;
    return {startIndex: Math.max(endIndex - POINTS_PER_TILE, 0), endIndex};
  });
}

/** Any length of history as a virtualised row of small charts beside a fixed axis. */
export function ScrollingChart({points, unit, metric, size, selectedPoint, onSelect}: ChartProps) {
  const kind = getChartKind(metric);
  const tiles = useMemo(() => listTiles(points.length), [points.length]);
  const minAxisWidth = useMemo(() => calculateAxisWidth(points, kind), [points, kind]);

  // Whole columns fill the plot, so no label is cut at its edge. The axis takes the remainder.
  const availableWidth = size.width - minAxisWidth;
  const visibleCount = Math.min(Math.floor(availableWidth / MIN_COLUMN_WIDTH), points.length);
  const columnWidth = Math.floor(availableWidth / visibleCount);
  const axisWidth = size.width - visibleCount * columnWidth;
  const {startIndex, endIndex, scrollProps} = useChartScroll(
    points.length,
    visibleCount,
    columnWidth,
  );

  // A line runs on to the next point on each side, so the scale holds those too.
  const margin = kind === 'line' ? 1 : 0;
  const scaledValues = points
    .slice(Math.max(startIndex - margin, 0), endIndex + margin)
    .map(point => point.value);
  const height = size.height - PERIOD_LABELS_HEIGHT;
  const {min, max, step} = calculateChartScale(scaledValues, kind, getMaxSectionCount(height));
  const geometry = useMemo(() => ({scale: {min, max, step}, height}), [min, max, step, height]);

  function getTileLayout(_tiles: unknown, index: number) {
    const newerPointCount = index * POINTS_PER_TILE;
    const length = Math.min(points.length - newerPointCount, POINTS_PER_TILE) * columnWidth;
    return {index, length, offset: newerPointCount * columnWidth};
  }

  return (
    <View style={StyleSheet.absoluteFill}>
      <ValueAxis geometry={geometry} axisWidth={axisWidth} isSigned={isSignedMetric(metric)} />
      {unit !== 'year' && (
        <View
          testID="first-visible-year"
          style={[styles.firstVisibleYear, {top: height, width: axisWidth}]}>
          <AxisLabel isEmphasized>{getYearKey(points[startIndex]?.key ?? '')}</AxisLabel>
        </View>
      )}
      <FlatList
        testID="chart-tiles"
        horizontal
        // Starts at the newest period, and keeps the right edge in position when the width changes.
        inverted
        data={tiles}
        getItemLayout={getTileLayout}
        initialNumToRender={Math.ceil(visibleCount / POINTS_PER_TILE)}
        windowSize={3}
        removeClippedSubviews={false}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        snapToInterval={columnWidth}
        {...scrollProps}
        style={{marginLeft: axisWidth}}
        renderItem={({item}) => (
          <ChartTile
            {...item}
            points={points}
            unit={unit}
            metric={metric}
            geometry={geometry}
            columnWidth={columnWidth}
            selectedPoint={selectedPoint}
            onSelect={onSelect}
          />
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  firstVisibleYear: {position: 'absolute', alignItems: 'flex-end', paddingRight: 8},
});
