import { scaleBand, scaleLinear } from 'd3-scale';

const ZERO_BAR_HEIGHT = 2;
const BAR_PADDING = 0.14;
const MAX_BAR_WIDTH = 56;

export interface Bar {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface BarLayout {
  bars: Bar[];
  /** The y coordinate of zero. Negative values hang below it. */
  baseline: number;
}

/** Gives each value an equal share of `width`. Zero keeps a sliver, so that its day is visible. */
export function layOutBars(values: readonly number[], width: number, height: number): BarLayout {
  const columns = scaleBand<number>(values.keys(), [0, width]);
  const minValue = Math.min(0, ...values);
  const maxValue = Math.max(minValue < 0 ? 0 : 1, ...values);
  const toY = scaleLinear([minValue, maxValue], [height, ZERO_BAR_HEIGHT]);
  const baseline = toY(0);
  const barWidth = Math.min(columns.bandwidth() * (1 - BAR_PADDING), MAX_BAR_WIDTH);

  const bars = values.map((value, index) => {
    const barHeight = Math.max(Math.abs(toY(value) - baseline), ZERO_BAR_HEIGHT);
    return {
      x: (columns(index) ?? 0) + (columns.bandwidth() - barWidth) / 2,
      y: value < 0 ? baseline : baseline - barHeight,
      width: barWidth,
      height: barHeight,
    };
  });
  return { bars, baseline };
}
