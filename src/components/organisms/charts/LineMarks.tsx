import {memo} from 'react';
import {LineChart} from 'react-native-gifted-charts';
import {useTheme} from '@context/ThemeContext';
import {getLibraryLayout, getRelativeValue, type PlotGeometry} from './chartGeometry';
import {MarksViewport} from './MarksViewport';

// The distance from the top of LineChart's view to its top section. BarChart's differs.
const LIBRARY_TOP_PADDING = 9;
const AREA_OPACITY = 0.12;

interface LineMarksProps {
  values: readonly number[];
  geometry: PlotGeometry;
  columnWidth: number;
  /** The number of leading values that lie left of the viewport. */
  clippedValueCount?: number;
  hasDots: boolean;
}

export const LineMarks = memo(function LineMarks(props: LineMarksProps) {
  const {values, geometry, columnWidth, clippedValueCount = 0, hasDots} = props;
  const {colors} = useTheme();
  const {top, chartProps} = getLibraryLayout(geometry);
  const width = values.length * columnWidth;

  return (
    <MarksViewport
      height={geometry.height}
      chartFrame={{top: top - LIBRARY_TOP_PADDING, left: -clippedValueCount * columnWidth, width}}>
      <LineChart
        {...chartProps}
        data={values.map(value => ({value: getRelativeValue(value, geometry.scale)}))}
        width={width}
        spacing={columnWidth}
        initialSpacing={columnWidth / 2}
        overflowBottom={0}
        // The library runs its entrance animations even when the chart is not animated.
        animationDuration={0}
        color={colors.chart}
        thickness={hasDots ? 2.5 : 2}
        hideDataPoints={!hasDots}
        dataPointsColor={colors.chart}
        dataPointsRadius={3.5}
        areaChart
        startFillColor={colors.chart}
        endFillColor={colors.chart}
        startOpacity={AREA_OPACITY}
        endOpacity={AREA_OPACITY}
      />
    </MarksViewport>
  );
});
