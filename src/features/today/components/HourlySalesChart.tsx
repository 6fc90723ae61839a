import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatCompactTime, formatTime } from '../../../core/format';
import { colors, Text } from '../../../ui';
import { useFormatters } from '../../common';
import type { TodaySummary } from '../today.service';

const BAR_HEIGHT_RANGE = { min: 3, max: 48 };
const MAX_LABEL_COUNT = 6;
const LABEL_WIDTH = 44;

function toLocalTime(hour: number): string {
  return `${String(hour).padStart(2, '0')}:00`;
}

export function HourlySalesChart({
  salesByHour,
  currentHour,
}: Pick<TodaySummary, 'salesByHour' | 'currentHour'>): ReactElement {
  const { formatMoney } = useFormatters();
  const maxAmount = Math.max(...salesByHour.map(({ grossSales }) => Number(grossSales)));
  const labelInterval = Math.ceil(salesByHour.length / MAX_LABEL_COUNT);
  const summary = salesByHour
    .filter(({ receiptCount }) => receiptCount > 0)
    .map(({ hour, grossSales }) => `${formatTime(toLocalTime(hour))}: ${formatMoney(grossSales)}`)
    .join(', ');

  function getBarHeight(amount: string): number {
    const fraction = maxAmount > 0 ? Number(amount) / maxAmount : 0;
    return BAR_HEIGHT_RANGE.min + fraction * (BAR_HEIGHT_RANGE.max - BAR_HEIGHT_RANGE.min);
  }

  return (
    <View
      accessible
      role="img"
      aria-label={`Sales by hour. ${summary || 'No sales yet'}`}
      style={styles.chart}
    >
      {salesByHour.map(({ hour, grossSales }, index) => (
        <View key={hour} style={styles.column}>
          <View style={styles.barArea}>
            <View
              style={[
                styles.bar,
                hour === currentHour && styles.currentBar,
                { height: getBarHeight(grossSales) },
              ]}
            />
          </View>
          {index % labelInterval === 0 && (
            <Text
              variant="micro"
              color="textSecondaryOnDark"
              align="center"
              maxFontSizeMultiplier={1.3}
              style={styles.label}
            >
              {formatCompactTime(toLocalTime(hour))}
            </Text>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: 5 },
  column: { flex: 1, minWidth: 0, alignItems: 'center', gap: 6 },
  barArea: { alignSelf: 'stretch', justifyContent: 'flex-end', height: BAR_HEIGHT_RANGE.max },
  bar: { borderRadius: 5, backgroundColor: colors.barOnDark },
  currentBar: { backgroundColor: colors.accentOnDark },
  label: { width: LABEL_WIDTH },
});
