import type { ReactElement } from 'react';

import { Inline, ProgressBar, Stack, Text } from '../../../ui';
import { sortByValue, type ChartPoint } from '../chartPoints';

const MAX_BAR_COUNT = 5;

/** The largest values as horizontal bars, each with its figure. */
export function RankingChart({ points }: { points: readonly ChartPoint[] }): ReactElement {
  const topPoints = sortByValue(points.filter(point => point.value > 0)).slice(0, MAX_BAR_COUNT);

  return (
    <Stack gap="md">
      {topPoints.map((point, index) => (
        <Stack key={index} gap="xs">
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
            color={index === 0 ? 'primary' : 'accent'}
            label={`${point.label}, compared with the highest`}
          />
        </Stack>
      ))}
    </Stack>
  );
}
