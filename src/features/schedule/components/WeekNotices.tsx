import type { ReactElement } from 'react';

import { formatCount, formatWeekday } from '../../../core/format';
import { Notice } from '../../../ui';
import type { TimeOffSummary, Week } from '../schedule.service';
import { formatTimeOffHours } from '../scheduleText';

interface WeekNoticesProps {
  week: Week;
  /** Makes the notice of a pending request open it. */
  onOpenRequest?: (requestId: string) => void;
}

function describeConflict(name: string, timeOff: TimeOffSummary): string {
  const day = formatWeekday(timeOff.date);
  const period = timeOff.type === 'hours' ? `${day} ${formatTimeOffHours(timeOff)}` : day;
  return timeOff.status === 'pending'
    ? `${name} asked for ${period} off during a shift`
    : `${name} has ${period} off but is still scheduled`;
}

/** One warning for each request that overlaps a shift. */
export function ConflictNotices({ week, onOpenRequest }: WeekNoticesProps): ReactElement[] {
  return week.rows.flatMap(row =>
    row.timeOff
      .filter(timeOff => timeOff.conflictingShifts.length > 0)
      .map(timeOff => (
        <Notice
          key={timeOff.id}
          tone="warning"
          message={describeConflict(row.person.name, timeOff)}
          onPress={
            onOpenRequest && timeOff.status === 'pending'
              ? () => onOpenRequest(timeOff.id)
              : undefined
          }
        />
      )),
  );
}

export function WeekNotices({ week, onOpenRequest }: WeekNoticesProps): ReactElement {
  const unratedStaff = formatCount(week.unratedStaffCount, 'person', 'people');

  return (
    <>
      <ConflictNotices week={week} onOpenRequest={onOpenRequest} />
      {week.unratedStaffCount > 0 && (
        <Notice message={`Hourly pay leaves out ${unratedStaff} with no salary group`} />
      )}
    </>
  );
}
