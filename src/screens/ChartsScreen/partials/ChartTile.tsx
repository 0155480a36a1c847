import {memo, useMemo} from 'react';
import {View} from 'react-native';
import {AppPressable} from '@components/atoms/AppPressable';
import {AxisLabel} from '@components/organisms/charts/AxisLabel';
import {BarMarks} from '@components/organisms/charts/BarMarks';
import {getValueOffset, type PlotGeometry} from '@components/organisms/charts/chartGeometry';
import {LineMarks} from '@components/organisms/charts/LineMarks';
import {useFormatter} from '@context/FormatterContext';
import {createThemedStyles} from '@context/ThemeContext';
import {getYearKey} from '@ledger/dates';
import type {ChartProps} from '../ChartProps';
import {
  describePoint,
  formatColumnLabel,
  getChartKind,
  isSignedMetric,
  PERIOD_LABELS_HEIGHT,
} from '../mappers';
import {PointMarker} from './PointMarker';

const MAX_SELECTION_WIDTH = 64;

interface ChartTileProps extends Omit<ChartProps, 'size'> {
  startIndex: number;
  endIndex: number;
  geometry: PlotGeometry;
  columnWidth: number;
}

export const ChartTile = memo(function ChartTile(props: ChartTileProps) {
  const {
    points,
    startIndex,
    endIndex,
    unit,
    metric,
    geometry,
    columnWidth,
    selectedPoint,
    onSelect,
  } = props;
  const styles = useStyles();
  const formatter = useFormatter();
  const isLine = getChartKind(metric) === 'line';
  const tilePoints = points.slice(startIndex, endIndex);
  const selectedIndex = tilePoints.indexOf(selectedPoint);
  const selectionWidth = Math.min(columnWidth, MAX_SELECTION_WIDTH);

  // A line includes the adjacent point of each neighbouring tile, so that the tiles join.
  const firstDrawnIndex = isLine ? Math.max(startIndex - 1, 0) : startIndex;
  const drawnEndIndex = isLine ? endIndex + 1 : endIndex;
  const values = useMemo(
    () => points.slice(firstDrawnIndex, drawnEndIndex).map(point => point.value),
    [points, firstDrawnIndex, drawnEndIndex],
  );

  return (
    <View style={[styles.tile, {height: geometry.height + PERIOD_LABELS_HEIGHT}]}>
      {selectedIndex >= 0 && (
        <View
          style={[
            styles.selection,
            {left: (selectedIndex + 0.5) * columnWidth - selectionWidth / 2, width: selectionWidth},
          ]}
        />
      )}
      {isLine ? (
        <LineMarks
          values={values}
          geometry={geometry}
          columnWidth={columnWidth}
          clippedValueCount={startIndex - firstDrawnIndex}
          hasDots
        />
      ) : (
        <BarMarks
          values={values}
          geometry={geometry}
          columnWidth={columnWidth}
          isSigned={isSignedMetric(metric)}
        />
      )}
      {tilePoints.map((point, index) => {
        const isSelected = index === selectedIndex;
        const year = getYearKey(point.key);
        const previousKey = points[startIndex + index - 1]?.key ?? point.key;
        return (
          <AppPressable
            key={point.key}
            aria-label={describePoint(point, metric, formatter)}
            aria-selected={isSelected}
            onPress={() => onSelect(point.key)}
            style={[styles.column, {width: columnWidth, paddingTop: geometry.height}]}>
            <AxisLabel isEmphasized={isSelected}>
              {formatColumnLabel(point.key, unit, formatter)}
            </AxisLabel>
            {unit !== 'year' && year !== getYearKey(previousKey) && (
              <AxisLabel isEmphasized>{year}</AxisLabel>
            )}
            {isLine && isSelected && (
              <PointMarker x={columnWidth / 2} y={getValueOffset(point.value, geometry)} />
            )}
          </AppPressable>
        );
      })}
    </View>
  );
});

const useStyles = createThemedStyles(colors => ({
  tile: {flexDirection: 'row'},
  selection: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    borderRadius: 10,
    backgroundColor: colors.chart,
    opacity: 0.1,
  },
  column: {alignItems: 'center'},
}));
