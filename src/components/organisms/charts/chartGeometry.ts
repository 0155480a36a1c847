import {clampToScale, type ChartScale} from '@ledger/chartScale';

/** The space above the highest grid line and below the lowest, for labels and point markers. */
const PLOT_PADDING = 10;

export interface PlotGeometry {
  readonly scale: ChartScale;
  /** Includes the padding. */
  readonly height: number;
}

/** Returns the distance of `value` from the top of the plot. */
export function getValueOffset(value: number, {scale, height}: PlotGeometry): number {
  const fraction = (scale.max - clampToScale(value, scale)) / (scale.max - scale.min);
  return PLOT_PADDING + fraction * (height - 2 * PLOT_PADDING);
}

/** gifted-charts always draws from zero, so it receives values relative to the scale's baseline. */
export function getRelativeValue(value: number, scale: ChartScale): number {
  return clampToScale(value, scale) - clampToScale(0, scale);
}

/**
 * Returns the props that make gifted-charts draw bare marks on our scale, because its own scale
 * ignores negative values. `top` puts the library's top section at the matching grid line.
 */
export function getLibraryLayout(geometry: PlotGeometry) {
  const {scale} = geometry;
  const stepHeight =
    getValueOffset(scale.min, geometry) - getValueOffset(scale.min + scale.step, geometry);
  // The library divides by maxValue, so it needs a section above the baseline even when unused.
  const noOfSections = Math.max(getRelativeValue(scale.max, scale) / scale.step, 1);
  // A spare section below keeps the library from clipping a point on the lowest grid line.
  const mostNegativeValue = getRelativeValue(scale.min, scale) - scale.step;
  const height = noOfSections * stepHeight;

  return {
    top: getValueOffset(0, geometry) - height,
    chartProps: {
      height,
      stepHeight,
      noOfSections,
      noOfSectionsBelowXAxis: Math.abs(mostNegativeValue / scale.step),
      stepValue: scale.step,
      negativeStepValue: scale.step,
      maxValue: noOfSections * scale.step,
      mostNegativeValue,
      hideAxesAndRules: true,
      disableScroll: true,
      xAxisThickness: 0,
      yAxisThickness: 0,
      yAxisLabelWidth: 0,
      yAxisExtraHeight: PLOT_PADDING,
      endSpacing: 0,
    },
  };
}
