import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatDuration } from '../../../core/format';
import { Inline, spacing, Text } from '../../../ui';
import { PersonAvatar } from '../../common';
import type { Shift, WeekRow } from '../schedule.service';
import { DayCell } from './DayCell';
import { gridStyles, useHasNameColumn } from './gridLayout';

interface PersonRowProps {
  row: WeekRow;
  dates: string[];
  onSelect: (date: string, shift?: Shift) => void;
}

export function PersonRow({ row, dates, onSelect }: PersonRowProps): ReactElement {
  const hasNameColumn = useHasNameColumn();
  const hours = formatDuration(row.scheduledMinutes);
  const headingProps = {
    accessible: true,
    role: 'heading',
    'aria-label': `${row.person.name}, ${hours} scheduled`,
  } as const;

  return (
    <View style={gridStyles.cardSegment}>
      {!hasNameColumn && (
        <Inline {...headingProps} gap="sm" style={styles.nameLine}>
          <PersonAvatar person={row.person} size={20} />
          <Text variant="label" numberOfLines={1} style={styles.fullName}>
            {row.person.name}
          </Text>
          <Text tabular variant="caption">
            {hours}
          </Text>
        </Inline>
      )}
      <View style={gridStyles.columns}>
        {hasNameColumn && (
          <View {...headingProps} style={[gridStyles.nameColumn, styles.nameColumn]}>
            <PersonAvatar person={row.person} size={22} />
            <Text variant="labelSmall" numberOfLines={1} style={styles.firstName}>
              {row.person.name.split(' ')[0]}
            </Text>
            <Text variant="micro" numberOfLines={1} style={styles.hours}>
              {hours}
            </Text>
          </View>
        )}
        {dates.map(date => (
          <DayCell key={date} row={row} date={date} onSelect={shift => onSelect(date, shift)} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  nameLine: { paddingHorizontal: spacing.sm, paddingTop: spacing.sm, paddingBottom: spacing.xxs },
  fullName: { flex: 1 },
  nameColumn: { paddingVertical: spacing.xs },
  firstName: { maxWidth: '100%', fontSize: 11, lineHeight: 14, letterSpacing: -0.2 },
  hours: { fontSize: 10, lineHeight: 12, letterSpacing: -0.3 },
});
