const STEP_MULTIPLIERS = [1, 2, 5];
const MIN_STEP = 10;

export type ChartKind = 'bar' | 'line';

/** `min` and `max` are multiples of `step`, and `min` is less than `max`. */
export interface ChartScale {
  readonly min: number;
  readonly max: number;
  readonly step: number;
}

const ALL_ZERO_SCALE: ChartScale = {min: 0, max: 1000, step: 500};

/**
 * Returns the smallest round scale that holds `values` in `maxSectionCount` (2 or more) sections.
 * Bars start at zero. A line leaves out a distant zero, which would flatten it.
 */
export function calculateChartScale(
  values: readonly number[],
  kind: ChartKind,
  maxSectionCount: number,
): ChartScale {
  if (values.every(value => value === 0)) {
    return ALL_ZERO_SCALE;
  }
  let lowest = Math.min(...values);
  let highest = Math.max(...values);
  const distanceToZero = Math.max(lowest, -highest);
  if (kind === 'bar' || lowest === highest || distanceToZero <= highest - lowest) {
    lowest = Math.min(lowest, 0);
    highest = Math.max(highest, 0);
  }

  for (let magnitude = MIN_STEP; ; magnitude *= 10) {
    for (const multiplier of STEP_MULTIPLIERS) {
      const step = magnitude * multiplier;
      const min = Math.floor(lowest / step) * step;
      const max = Math.ceil(highest / step) * step;
      if (max - min <= step * maxSectionCount) {
        return {min, max, step};
      }
    }
  }
}

export function listTicks({min, max, step}: ChartScale): number[] {
  return Array.from({length: (max - min) / step + 1}, (_tick, index) => min + index * step);
}

export function clampToScale(value: number, {min, max}: ChartScale): number {
  return Math.min(Math.max(value, min), max);
}
