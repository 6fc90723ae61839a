import { Fragment, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Inline, ProgressBar, sizes, spacing, Stack, Text, Touchable } from '../../../ui';
import { describePoint, sortByValue, type ChartPoint } from '../chartPoints';
import { PointDetails } from './PointDetails';

const MAX_BAR_COUNT = 5;

/** The largest values as horizontal bars. Tapping a bar toggles its details. */
export function RankingChart({ points }: { points: readonly ChartPoint[] }): ReactElement {
  const [expandedIndex, setExpandedIndex] = useState<number | null>(null);
  const topPoints = sortByValue(points.filter(point => point.value > 0)).slice(0, MAX_BAR_COUNT);

  return (
    <View>
      {topPoints.map((point, index) => (
        <Fragment key={index}>
          <Touchable
            aria-label={describePoint(point)}
            aria-expanded={index === expandedIndex}
            onPress={() => setExpandedIndex(index === expandedIndex ? null : index)}
            style={styles.bar}
          >
            <Inline gap="sm" justify="space-between">
              <Stack fill>
                <Text variant="captionMedium" color="text" numberOfLines={2}>
                  {point.label}
                </Text>
              </Stack>
              <Text variant="label" tabular>
                {point.formattedValue}
              </Text>
            </Inline>
            <ProgressBar
              fraction={point.value / topPoints[0].value}
              color={index === (expandedIndex ?? 0) ? 'primary' : 'accent'}
              label={`${point.label}, compared with the highest`}
            />
          </Touchable>
          {index === expandedIndex && <PointDetails point={point} />}
        </Fragment>
      ))}
      <Text variant="micro" align="right">
        Tap a bar for details
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: sizes.touchTarget, gap: spacing.xs, paddingVertical: spacing.sm },
});
