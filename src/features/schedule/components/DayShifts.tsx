import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatDuration, getDayDifference, getWeekStart } from '../../../core/format';
import { useSession } from '../../../stores/session.store';
import { colors, ListRow, Pill, radii, RowGroup } from '../../../ui';
import { useFormatters } from '../../common';
import type { Shift } from '../schedule.service';
import { endsOnNextDay, formatShiftTimes } from '../scheduleText';

interface DayShiftsProps {
  date: string;
  monthShifts: Shift[];
}

function describeShift(shift: Shift): string {
  const parts = [
    shift.note,
    formatDuration(shift.durationMinutes),
    endsOnNextDay(shift) && 'Ends the next day',
  ];
  return parts.filter(Boolean).join(' · ');
}

export function DayShifts({ date, monthShifts }: DayShiftsProps): ReactElement {
  const { store, today } = useSession();
  const { formatRelativeDate } = useFormatters();
  const shifts = monthShifts.filter(shift => shift.date === date);
  // A shift elsewhere in the week shows that the week is published.
  const isKnownDayOff = monthShifts.some(
    shift =>
      getWeekStart(shift.date, store.firstWeekday) === getWeekStart(date, store.firstWeekday),
  );
  const hasRelativeName = Math.abs(getDayDifference(today, date)) <= 1;

  return (
    <RowGroup>
      {shifts.length === 0 && (
        <ListRow
          icon="calendar-blank-outline"
          title={monthShifts.length === 0 ? 'No shifts this month' : 'No shifts this day'}
          subtitle={
            isKnownDayOff ? undefined : 'Shifts appear once your manager publishes the week.'
          }
        />
      )}
      {shifts.map(shift => (
        <ListRow
          key={shift.id}
          leading={<View style={styles.bar} />}
          title={formatShiftTimes([shift])}
          subtitle={describeShift(shift)}
          trailing={hasRelativeName ? <Pill label={formatRelativeDate(date)} /> : undefined}
        />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  bar: { alignSelf: 'stretch', width: 4, borderRadius: radii.pill, backgroundColor: colors.accent },
});
