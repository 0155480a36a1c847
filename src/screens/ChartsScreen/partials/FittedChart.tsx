import {useMemo, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, type GestureResponderEvent} from 'react-native';
import {AxisLabel} from '@components/organisms/charts/AxisLabel';
import {getValueOffset} from '@components/organisms/charts/chartGeometry';
import {LineMarks} from '@components/organisms/charts/LineMarks';
import {ValueAxis} from '@components/organisms/charts/ValueAxis';
import {useFormatter} from '@context/FormatterContext';
import {calculateChartScale} from '@ledger/chartScale';
import {isDateKey} from '@ledger/dates';
import type {ChartProps} from '../ChartProps';
import {
  calculateAxisWidth,
  describePoint,
  getMaxSectionCount,
  PERIOD_LABELS_HEIGHT,
} from '../mappers';
import {PointMarker} from './PointMarker';

const MIN_DOT_SPACING = 14;

/** The whole cumulative line on one screen. A tap or drag selects the nearest point. */
export function FittedChart({points, metric, size, selectedPoint, onSelect}: ChartProps) {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const plotPageX = useRef(0);
  const values = useMemo(() => points.map(point => point.value), [points]);
  const height = size.height - PERIOD_LABELS_HEIGHT;
  const geometry = useMemo(
    () => ({
      scale: calculateChartScale([0, ...values], 'line', getMaxSectionCount(height)),
      height,
    }),
    [values, height],
  );
  const axisWidth = calculateAxisWidth(points, 'line');
  const columnWidth = (size.width - axisWidth) / points.length;
  const selectedIndex = points.indexOf(selectedPoint);
  const endPoints = points.filter((_point, index) => index === 0 || index === points.length - 1);

  function selectIndex(index: number) {
    const point = points[index];
    if (point) {
      onSelect(point.key);
    }
  }

  function selectTouchedPoint({nativeEvent}: GestureResponderEvent) {
    selectIndex(Math.floor((nativeEvent.pageX - plotPageX.current) / columnWidth));
  }

  /** During a drag on Android, locationX is relative to whichever view is under the finger. */
  function startDrag(event: GestureResponderEvent) {
    plotPageX.current = event.nativeEvent.pageX - event.nativeEvent.locationX;
    selectTouchedPoint(event);
  }

  return (
    <View style={[StyleSheet.absoluteFill, {paddingLeft: axisWidth}]}>
      <ValueAxis geometry={geometry} axisWidth={axisWidth} isSigned />
      <View
        accessible
        // On iOS, role="slider" does not give the adjustable trait.
        accessibilityRole="adjustable"
        aria-label={t('ledger.cumulative')}
        aria-valuetext={describePoint(selectedPoint, metric, formatter)}
        accessibilityActions={[{name: 'increment'}, {name: 'decrement'}]}
        onAccessibilityAction={({nativeEvent}) =>
          selectIndex(selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1))
        }
        onStartShouldSetResponder={() => true}
        onResponderGrant={startDrag}
        onResponderMove={selectTouchedPoint}
        style={{height}}>
        <LineMarks
          values={values}
          geometry={geometry}
          columnWidth={columnWidth}
          hasDots={columnWidth >= MIN_DOT_SPACING}
        />
        <PointMarker
          x={(selectedIndex + 0.5) * columnWidth}
          y={getValueOffset(selectedPoint.value, geometry)}
        />
      </View>
      <View style={[styles.labels, points.length === 1 && styles.singleLabel]}>
        {endPoints.map(({key}) => (
          <AxisLabel key={key}>
            {isDateKey(key)
              ? formatter.formatDateLabel(key, 'plain', true)
              : formatter.formatPeriodLabel(key)}
          </AxisLabel>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  labels: {flexDirection: 'row', justifyContent: 'space-between'},
  singleLabel: {justifyContent: 'center'},
});
