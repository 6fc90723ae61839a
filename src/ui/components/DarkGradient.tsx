import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useId } from 'react';
import { useLayoutSize } from '../hooks/useLayoutSize';
import { colors } from '../tokens';

/** Fills its parent, which must clip it with `overflow: 'hidden'`. */
export function DarkGradient() {
  const gradientId = useId();
  // Percentage sizes are not redrawn by react-native-svg when the parent resizes.
  const { width, height, onLayout } = useLayoutSize();

  return (
    <View aria-hidden onLayout={onLayout} style={StyleSheet.absoluteFill}>
      <Svg width={width} height={height}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={colors.primary} />
            <Stop offset="1" stopColor={colors.primaryGradientEnd} />
          </LinearGradient>
        </Defs>
        <Rect width={width} height={height} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
