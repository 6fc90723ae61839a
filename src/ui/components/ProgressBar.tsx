import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { useLayoutSize } from '../hooks/useLayoutSize';
import { colors, type ColorName } from '../tokens';

const BAR_HEIGHT = 8;

type ProgressBarProps = {
  /** From 0 to 1; values outside that range are clamped. */
  fraction: number;
  /** The accessible name, e.g. "Winter sales goal". */
  label: string;
  color?: ColorName;
};

export function ProgressBar({ fraction, label, color = 'accent' }: ProgressBarProps) {
  const { width, onLayout } = useLayoutSize();
  const progress = fraction > 0 ? Math.min(fraction, 1) : 0;

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(progress * 100)}
      onLayout={onLayout}
      style={{ height: BAR_HEIGHT }}
    >
      <Svg width="100%" height={BAR_HEIGHT}>
        <Rect width={width} height={BAR_HEIGHT} rx={BAR_HEIGHT / 2} fill={colors.accentSurface} />
        {progress > 0 && (
          <Rect
            width={Math.max(BAR_HEIGHT, width * progress)}
            height={BAR_HEIGHT}
            rx={BAR_HEIGHT / 2}
            fill={colors[color]}
          />
        )}
      </Svg>
    </View>
  );
}
