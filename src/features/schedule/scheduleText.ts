import { formatTime, formatTimeRange, type DateFormatter } from '../../core/format';
import type { Shift, TimeOffSummary, UpcomingShift } from './schedule.service';

type TimeRange = Pick<Shift, 'startTime' | 'endTime'>;

export function endsOnNextDay({ startTime, endTime }: TimeRange): boolean {
  return endTime <= startTime;
}

/** `9:00 AM – 1:00 PM and 4:00 PM – 8:00 PM` */
export function formatShiftTimes(shifts: TimeRange[]): string {
  return shifts.map(shift => formatTimeRange(shift.startTime, shift.endTime)).join(' and ');
}

/** `Full day`, or `2:00 PM – 5:00 PM` */
export function formatTimeOffHours({ startTime, endTime }: TimeOffSummary): string {
  return startTime && endTime ? formatTimeRange(startTime, endTime) : 'Full day';
}

/** `Approved time off: Full day`, `Asked for time off: 2:00 PM – 5:00 PM` */
export function describeTimeOff(timeOff: TimeOffSummary): string {
  const status = timeOff.status === 'approved' ? 'Approved time off' : 'Asked for time off';
  return `${status}: ${formatTimeOffHours(timeOff)}`;
}

/** `now` is in epoch milliseconds. */
export function describeNextShift(
  upcomingShifts: UpcomingShift[],
  now: number,
  { formatRelativeDate }: DateFormatter,
): string {
  const shift = upcomingShifts.find(upcoming => Date.parse(upcoming.shift.end) > now)?.shift;
  if (!shift) {
    return 'No upcoming shifts';
  }
  return Date.parse(shift.start) <= now
    ? `On shift until ${formatTime(shift.endTime)}`
    : `Next: ${formatRelativeDate(shift.date, 'weekday')}, ${formatTime(shift.startTime)}`;
}
