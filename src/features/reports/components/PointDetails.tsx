import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Inline, Text } from '../../../ui';
import type { ChartPoint } from '../chartPoints';

/** The figures of a tapped point that its chart does not draw. */
export function PointDetails({ point }: { point: ChartPoint }): ReactElement {
  return (
    <Card variant="inset">
      <Inline wrap gap="sm" align="flex-start">
        {point.details.map(({ title, formattedValue }) => (
          <View key={title} accessible style={styles.figure}>
            <Text variant="micro">{title}</Text>
            <Text variant="label" tabular>
              {formattedValue}
            </Text>
          </View>
        ))}
      </Inline>
    </Card>
  );
}

const styles = StyleSheet.create({
  figure: { minWidth: 92 },
});
