import { useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';

import { colors, Inline, Stack, Text, useLayoutSize } from '../../../ui';
import { layOutBars } from '../chartGeometry';
import { describePoint, sortByValue, type ChartPoint } from '../chartPoints';

const CHART_HEIGHT = 132;
const AXIS_LABEL_WIDTH = 52;
const MAX_BAR_RADIUS = 6;
const MAX_DENSE_LABEL_COUNT = 5;
const MAX_FULLY_LABELED_COUNT = 7;

function getBarColor(value: number, isSelected: boolean): string {
  if (value < 0) {
    return isSelected ? colors.danger : colors.dangerOnDark;
  }
  return isSelected ? colors.primary : colors.accentMuted;
}

function getLabelInterval(points: readonly ChartPoint[]): number {
  const hasShortLabels = points.every(point => point.axisLabel.length <= 3);
  const maxLabelCount = hasShortLabels ? MAX_FULLY_LABELED_COUNT : MAX_DENSE_LABEL_COUNT;
  return Math.ceil(points.length / maxLabelCount);
}

export function TimeSeriesChart({
  title,
  points,
}: {
  title: string;
  points: readonly ChartPoint[];
}): ReactElement {
  const { width, onLayout } = useLayoutSize();
  const [tappedIndex, setTappedIndex] = useState<number | null>(null);
  const rankedPoints = sortByValue(points);
  const selectedIndex = tappedIndex ?? points.indexOf(rankedPoints[0]);
  const values = points.map(point => point.value);
  const { bars, baseline } = layOutBars(values, width, CHART_HEIGHT);
  const labelInterval = getLabelInterval(points);
  const summary = [
    `${title} chart`,
    `Highest: ${describePoint(rankedPoints[0])}`,
    `Lowest: ${describePoint(rankedPoints[points.length - 1])}`,
  ].join('. ');

  return (
    <Stack gap="sm">
      <Inline gap="sm" justify="space-between" wrap>
        <Text variant="label" aria-live="polite">
          {describePoint(points[selectedIndex])}
        </Text>
        <Text variant="micro">Tap a bar</Text>
      </Inline>
      <View accessible role="img" aria-label={summary} onLayout={onLayout}>
        <Svg width="100%" height={CHART_HEIGHT}>
          {bars.map((bar, index) => (
            <Rect
              key={index}
              {...bar}
              rx={Math.min(MAX_BAR_RADIUS, bar.width / 4, bar.height / 2)}
              fill={getBarColor(values[index], index === selectedIndex)}
            />
          ))}
          {baseline < CHART_HEIGHT && (
            <Line x2={width} y1={baseline} y2={baseline} stroke={colors.controlOff} />
          )}
        </Svg>
        <View style={styles.columns}>
          {points.map((point, index) => (
            <Pressable
              key={index}
              accessible={false}
              tabIndex={-1}
              testID={`bar-${point.label}`}
              onPress={() => setTappedIndex(index)}
              style={styles.column}
            >
              {index % labelInterval === Math.floor(labelInterval / 2) && (
                <Text
                  variant="micro"
                  align="center"
                  maxFontSizeMultiplier={1.2}
                  style={styles.axisLabel}
                >
                  {point.axisLabel}
                </Text>
              )}
            </Pressable>
          ))}
        </View>
      </View>
    </Stack>
  );
}

const styles = StyleSheet.create({
  // Each column covers its bar and its label, so that a short bar is as easy to tap as a tall one.
  columns: { flexDirection: 'row', marginTop: -CHART_HEIGHT },
  column: { flex: 1, minWidth: 0, alignItems: 'center', paddingTop: CHART_HEIGHT + 6 },
  axisLabel: { width: AXIS_LABEL_WIDTH },
});
