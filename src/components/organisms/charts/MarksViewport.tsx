import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';

interface MarksViewportProps {
  height: number;
  /** The position of the library's chart, which is larger than its marks. */
  chartFrame: {top: number; left: number; width: number};
}

/** Clips a chart to the plot, behind the columns that receive taps and carry the labels. */
export function MarksViewport({
  height,
  chartFrame,
  children,
}: PropsWithChildren<MarksViewportProps>) {
  return (
    <View aria-hidden testID="chart-marks" style={[styles.viewport, {height}]}>
      <View style={[styles.chart, chartFrame]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  chart: {position: 'absolute'},
});
