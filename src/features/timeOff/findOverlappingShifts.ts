import type { Shift } from '../schedule/schedule.service';
import type { TimeOffFormInput } from './timeOffForm.schema';

export type RequestedPeriod = Omit<TimeOffFormInput, 'reason'>;

/** Compares wall-clock text. Until its hours are valid, a request counts as the whole day. */
export function findOverlappingShifts(
  shifts: Shift[],
  { type, date, startTime, endTime }: RequestedPeriod,
): Shift[] {
  const hasHours = type === 'hours' && startTime !== '' && endTime > startTime;
  const start = `${date}T${hasHours ? startTime : '00:00'}`;
  const end = `${date}T${hasHours ? endTime : '24:00'}`;

  return shifts.filter(
    shift => shift.start.slice(0, end.length) < end && shift.end.slice(0, start.length) > start,
  );
}
