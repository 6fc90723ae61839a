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

/** Fractions of a full turn, clockwise from the top of a ring. */
export interface Segment {
  start: number;
  length: number;
}

function sumValues(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

export function layOutSegments(values: readonly number[]): Segment[] {
  const total = sumValues(values);
  return values.map((value, index) => ({
    start: sumValues(values.slice(0, index)) / total,
    length: value / total,
  }));
}

/** `x` and `y` are relative to the ring's center, with `y` increasing downward. */
export function findSegmentIndex(segments: readonly Segment[], x: number, y: number): number {
  const turnFraction = (Math.atan2(x, -y) / (2 * Math.PI) + 1) % 1;
  return segments.filter(segment => segment.start <= turnFraction).length - 1;
}
