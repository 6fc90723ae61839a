import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { colors, Inline, radii, Stack, Text } from '../../../ui';
import { describePoint, type ChartPoint } from '../chartPoints';

const SIZE = 116;
const RING_WIDTH = 20;
const RADIUS = (SIZE - RING_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const SEGMENT_COLORS = [colors.primary, colors.accent, colors.accentMuted, colors.controlOff];

function sumValues(points: readonly ChartPoint[]): number {
  return points.reduce((total, point) => total + point.value, 0);
}

/** Up to four parts of a whole, as a ring beside its legend. */
export function ShareChart({
  title,
  points,
}: {
  title: string;
  points: readonly ChartPoint[];
}): ReactElement {
  const lengthPerValue = CIRCUMFERENCE / sumValues(points);

  return (
    <View accessible role="img" aria-label={`${title}: ${points.map(describePoint).join(', ')}`}>
      <Inline gap="lg" justify="center" wrap>
        <Svg width={SIZE} height={SIZE}>
          {points.map((point, index) => (
            <Circle
              key={point.label}
              cx={SIZE / 2}
              cy={SIZE / 2}
              r={RADIUS}
              fill="none"
              stroke={SEGMENT_COLORS[index]}
              strokeWidth={RING_WIDTH}
              strokeDasharray={[point.value * lengthPerValue, CIRCUMFERENCE]}
              strokeDashoffset={-sumValues(points.slice(0, index)) * lengthPerValue}
              transform={`rotate(-90 ${SIZE / 2} ${SIZE / 2})`}
            />
          ))}
        </Svg>
        <Stack gap="sm" style={styles.legend}>
          {points.map((point, index) => (
            <Inline key={point.label} gap="sm" justify="space-between" wrap>
              <Inline gap="sm">
                <View style={[styles.swatch, { backgroundColor: SEGMENT_COLORS[index] }]} />
                <Text variant="caption">{point.label}</Text>
              </Inline>
              <Text variant="label" tabular>
                {point.formattedValue}
              </Text>
            </Inline>
          ))}
        </Stack>
      </Inline>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexGrow: 1, flexBasis: 170 },
  swatch: { width: 10, height: 10, borderRadius: radii.pill },
});
