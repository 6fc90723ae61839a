import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatCompactTime } from '../../../core/format';
import { colors, getPersonColors, Icon, radii } from '../../../ui';
import { useFormatters } from '../../common';
import type { Shift, TimeOffSummary, WeekRow } from '../schedule.service';
import { describeTimeOff, formatShiftTimes } from '../scheduleText';
import { GridBlock } from './GridBlock';
import { gridStyles } from './gridLayout';

interface DayCellProps {
  row: WeekRow;
  date: string;
  /** Called without a shift to add one. */
  onSelect: (shift?: Shift) => void;
}

function getTimeOffLines({ status, startTime, endTime }: TimeOffSummary): string[] {
  const times = startTime && endTime ? [startTime, endTime].map(formatCompactTime) : [];
  return [status === 'approved' ? 'Off' : 'Off?', ...times];
}

/** One person's day. Time off that overlaps a shift is drawn as a warning on that shift. */
export function DayCell({ row, date, onSelect }: DayCellProps): ReactElement {
  const { formatDate } = useFormatters();
  const { foreground, background } = getPersonColors(row.person.id);
  const labelPrefix = `${row.person.name}, ${formatDate(date, 'weekday')}`;

  const shifts = row.shifts.filter(shift => shift.date === date);
  const absences = row.timeOff.filter(
    timeOff =>
      timeOff.date === date && !timeOff.conflictingShifts.some(shift => shift.date === date),
  );
  const conflictingIds = row.timeOff.flatMap(timeOff =>
    timeOff.conflictingShifts.map(shift => shift.id),
  );

  return (
    <View style={gridStyles.dayColumn}>
      {shifts.map(shift => {
        const hasConflict = conflictingIds.includes(shift.id);
        const warning = hasConflict ? ', overlaps time off' : '';
        return (
          <GridBlock
            key={shift.id}
            label={`${labelPrefix}, ${formatShiftTimes([shift])}${warning}`}
            lines={[shift.startTime, shift.endTime].map(formatCompactTime)}
            textColor={foreground}
            style={[{ backgroundColor: background }, hasConflict && styles.conflict]}
            onPress={() => onSelect(shift)}
          >
            {hasConflict && (
              <View style={styles.conflictBadge}>
                <Icon name="alert-circle" size={13} color="warning" />
              </View>
            )}
          </GridBlock>
        );
      })}
      {absences.map(timeOff => (
        <GridBlock
          key={timeOff.id}
          label={`${labelPrefix}, ${describeTimeOff(timeOff)}`}
          lines={getTimeOffLines(timeOff)}
          textColor={timeOff.status === 'approved' ? colors.textSecondary : colors.warning}
          style={timeOff.status === 'approved' ? styles.approved : styles.pending}
          onPress={() => onSelect()}
        />
      ))}
      {shifts.length === 0 && absences.length === 0 && row.active && (
        <GridBlock
          label={`${labelPrefix}, add shift`}
          style={styles.empty}
          onPress={() => onSelect()}
        >
          <Icon name="plus" size={14} color="controlOff" />
        </GridBlock>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { borderColor: colors.inputBorder, borderStyle: 'dashed' },
  approved: { backgroundColor: colors.surfaceMuted },
  pending: {
    borderColor: colors.warningBorder,
    borderStyle: 'dashed',
    backgroundColor: colors.warningSurface,
  },
  conflict: { borderWidth: 2, borderColor: colors.warningBorder },
  conflictBadge: {
    position: 'absolute',
    top: -5,
    right: -5,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
});
