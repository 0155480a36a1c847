import {memo} from 'react';
import {BarChart} from 'react-native-gifted-charts';
import {useTheme} from '@context/ThemeContext';
import {getProfitColors} from '@utils/profitColors';
import {getLibraryLayout, getRelativeValue, type PlotGeometry} from './chartGeometry';
import {MarksViewport} from './MarksViewport';

// The distance from the top of BarChart's view to its top section.
const LIBRARY_TOP_PADDING = 10;
const MIN_BAR_HEIGHT = 2;
const MAX_BAR_WIDTH = 44;
const BAR_WIDTH_RATIO = 0.6;

interface BarMarksProps {
  values: readonly number[];
  geometry: PlotGeometry;
  columnWidth: number;
  /** Colours each bar as a profit or a loss. */
  isSigned: boolean;
}

export const BarMarks = memo(function BarMarks({
  values,
  geometry,
  columnWidth,
  isSigned,
}: BarMarksProps) {
  const {colors} = useTheme();
  const {top, chartProps} = getLibraryLayout(geometry);
  const width = values.length * columnWidth;
  const barWidth = Math.min(columnWidth * BAR_WIDTH_RATIO, MAX_BAR_WIDTH);
  const spacing = columnWidth - barWidth;
  // Keeps a small value visible beside a large one.
  const minMagnitude = (MIN_BAR_HEIGHT / chartProps.stepHeight) * chartProps.stepValue;
  const bars = values.map(value => ({
    value:
      Math.sign(value) * Math.max(Math.abs(getRelativeValue(value, geometry.scale)), minMagnitude),
    frontColor: colors[isSigned ? getProfitColors(value).bar : 'chart'],
  }));

  return (
    <MarksViewport
      height={geometry.height}
      chartFrame={{top: top - LIBRARY_TOP_PADDING, left: spacing / 2, width}}>
      <BarChart
        {...chartProps}
        data={bars}
        width={width}
        barWidth={barWidth}
        spacing={spacing}
        initialSpacing={0}

        barBorderTopLeftRadius={6}
        barBorderTopRightRadius={6}
        disablePress
      />
    </MarksViewport>
  );
});
