export const STACKED_BAR_HEIGHT = 6;
const SEGMENT_GAP = 3;

/**
 * Divides `barWidth` among the segments with a positive `value`. Each gets at least the bar's
 * height, so that a small share remains visible as a dot.
 */
export function layOutSegments<Segment extends { value: number }>(
  segments: readonly Segment[],
  barWidth: number,
) {
  const visibleSegments = segments.filter(segment => segment.value > 0);
  const total = visibleSegments.reduce((sum, segment) => sum + segment.value, 0);
  const reservedWidth = visibleSegments.length * (STACKED_BAR_HEIGHT + SEGMENT_GAP) - SEGMENT_GAP;
  const sharedWidth = Math.max(0, barWidth - reservedWidth);

  let nextX = 0;
  return visibleSegments.map(segment => {
    const x = nextX;
    const width = STACKED_BAR_HEIGHT + (sharedWidth * segment.value) / total;
    nextX += width + SEGMENT_GAP;
    return { ...segment, x, width };
  });
}
