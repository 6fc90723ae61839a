import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { colors, Inline, radii, sizes, Stack, Text, Touchable } from '../../../ui';
import { findSegmentIndex, layOutSegments } from '../chartGeometry';
import { describePoint, type ChartPoint } from '../chartPoints';
import { PointDetails } from './PointDetails';

const SIZE = 128;
const CENTER = SIZE / 2;
const RING_WIDTH = 18;
const SELECTED_RING_WIDTH = 28;
const RADIUS = (SIZE - SELECTED_RING_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const SEGMENT_COLORS = [colors.primary, colors.accent, colors.accentMuted, colors.controlOff];

/** Up to four parts of a whole, as a ring beside its legend. Tapping either selects a part. */
export function ShareChart({
  title,
  points,
}: {
  title: string;
  points: readonly ChartPoint[];
}): ReactElement {
  const [selectedLabel, setSelectedLabel] = useState<string | null>(null);
  const selectedPoint = points.find(point => point.label === selectedLabel) ?? points[0];
  const segments = layOutSegments(points.map(point => point.value));

  function selectSegment({ nativeEvent: { locationX, locationY } }: GestureResponderEvent): void {
    const index = findSegmentIndex(segments, locationX - CENTER, locationY - CENTER);
    setSelectedLabel(points[index].label);
  }

  return (
    <Stack gap="sm">
      <Inline gap="lg" justify="center" wrap>
        <View
          accessible
          role="img"
          aria-label={`${title}: ${points.map(describePoint).join(', ')}`}
        >
          <Svg width={SIZE} height={SIZE}>
            {points.map((point, index) => (
              <Circle
                key={point.label}
                cx={CENTER}
                cy={CENTER}
                r={RADIUS}
                fill="none"
                stroke={SEGMENT_COLORS[index]}
                strokeWidth={point === selectedPoint ? SELECTED_RING_WIDTH : RING_WIDTH}
                strokeDasharray={[segments[index].length * CIRCUMFERENCE, CIRCUMFERENCE]}
                strokeDashoffset={-segments[index].start * CIRCUMFERENCE}
                transform={`rotate(-90 ${CENTER} ${CENTER})`}
              />
            ))}
          </Svg>
          <View
            onStartShouldSetResponder={() => true}
            onResponderRelease={selectSegment}
            style={StyleSheet.absoluteFill}
          />
        </View>
        <View role="radiogroup" aria-label={title} style={styles.legend}>
          {points.map((point, index) => (
            <Touchable
              key={point.label}
              role="radio"
              aria-label={describePoint(point)}
              aria-checked={point === selectedPoint}
              onPress={() => setSelectedLabel(point.label)}
              style={styles.legendRow}
            >
              <Inline gap="sm" justify="space-between" wrap>
                <Inline gap="sm">
                  <View style={[styles.swatch, { backgroundColor: SEGMENT_COLORS[index] }]} />
                  <Text variant={point === selectedPoint ? 'label' : 'caption'}>{point.label}</Text>
                </Inline>
                <Text variant="label" tabular>
                  {point.formattedValue}
                </Text>
              </Inline>
            </Touchable>
          ))}
        </View>
      </Inline>
      <Inline gap="sm" justify="space-between" wrap>
        <Text variant="label" aria-live="polite">
          {selectedPoint.label}
        </Text>
        <Text variant="micro">Tap the ring</Text>
      </Inline>
      <PointDetails point={selectedPoint} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  legend: { flexGrow: 1, flexBasis: 170 },
  legendRow: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  swatch: { width: 10, height: 10, borderRadius: radii.pill },
});
