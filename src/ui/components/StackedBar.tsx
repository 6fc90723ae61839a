import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { useLayoutSize } from '../hooks/useLayoutSize';
import { layOutSegments, STACKED_BAR_HEIGHT } from '../stackedBarLayout';
import { colors, type ColorName } from '../tokens';

type StackedBarProps = {
  segments: readonly { value: number; color: ColorName }[];
  /** The text summary, e.g. "Hourly $567.00, commission $711.50". */
  label: string;
  /** Drawn when no segment has a positive value. */
  trackColor?: ColorName;
};

/** Shows the parts of a total in proportion. */
export function StackedBar({ segments, label, trackColor = 'surfaceOnDark' }: StackedBarProps) {
  const { width, onLayout } = useLayoutSize();
  const segmentBars = layOutSegments(segments, width);
  const bars = segmentBars.length > 0 ? segmentBars : [{ x: 0, width, color: trackColor }];

  return (
    <View accessible role="img" aria-label={label} onLayout={onLayout}>
      <Svg width="100%" height={STACKED_BAR_HEIGHT}>
        {bars.map((bar, index) => (
          <Rect
            key={index}
            x={bar.x}
            width={bar.width}
            height={STACKED_BAR_HEIGHT}
            rx={STACKED_BAR_HEIGHT / 2}
            fill={colors[bar.color]}
          />
        ))}
      </Svg>
    </View>
  );
}
