import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { addDays, formatWeekday, parseWallClock } from '../../../core/format';
import { useSession } from '../../../stores/session.store';
import { colors, PeriodStepper, radii, spacing, Text } from '../../../ui';
import { useFormatters } from '../../common';
import { gridStyles, MAX_GRID_FONT_SCALE, useHasNameColumn } from './gridLayout';

interface WeekHeaderProps {
  weekStart: string;
  dates: string[];
  onSelectDate: (date: string) => void;
}

export function WeekHeader({ weekStart, dates, onSelectDate }: WeekHeaderProps): ReactElement {
  const { today } = useSession();
  const { formatDateRange } = useFormatters();
  const hasNameColumn = useHasNameColumn();

  return (
    // The opaque backdrop hides rows that scroll behind the rounded corners.
    <View style={styles.backdrop}>
      <View style={[gridStyles.cardSegment, styles.cardTop]}>
        <PeriodStepper
          unit="week"
          label={formatDateRange(weekStart, addDays(weekStart, 6))}
          onPrevious={() => onSelectDate(addDays(weekStart, -7))}
          onNext={() => onSelectDate(addDays(weekStart, 7))}
        />
        <View aria-hidden style={gridStyles.columns}>
          {hasNameColumn && <View style={gridStyles.nameColumn} />}
          {dates.map(date => (
            <View key={date} style={[gridStyles.dayColumn, date === today && styles.today]}>
              <Text variant="micro" align="center" maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}>
                {formatWeekday(date)}
              </Text>
              <Text variant="label" align="center" maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}>
                {parseWallClock(date).date()}
              </Text>
            </View>
          ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: colors.background },
  cardTop: {
    paddingBottom: spacing.xs,
    borderTopWidth: 1,
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
  },
  today: { borderRadius: radii.sm, backgroundColor: colors.accentSurface },
});
