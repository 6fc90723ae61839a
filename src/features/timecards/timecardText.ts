import { formatTime, formatWeekday, getDatePart } from '../../core/format';
import type { PillProps } from '../../ui';
import type { Timecard } from './timecards.service';

export const FLAG_EXPLANATIONS: Record<Exclude<Timecard['flag'], 'none'>, string> = {
  over16Hours: 'This timecard ran for more than 16 hours.',
  endedByClockIn: 'This timecard was still open at the next clock-in.',
  endedByDeactivation: 'This timecard was still open when the account was closed.',
};

export function isFlagged({ flag }: Timecard): boolean {
  return flag !== 'none';
}

export function isOvernight({ date, clockOut }: Timecard): boolean {
  return clockOut !== null && getDatePart(clockOut) !== date;
}

/** `9:00 AM – 5:30 PM`, `10:00 PM – Sat 2:00 AM`, `9:00 AM – no clock-out` */
export function formatClockTimes(clockIn: string, clockOut: string | null): string {
  if (clockOut === null) {
    return `${formatTime(clockIn)} – no clock-out`;
  }
  const endDate = getDatePart(clockOut);
  const weekdayText = endDate === getDatePart(clockIn) ? '' : `${formatWeekday(endDate)} `;
  return `${formatTime(clockIn)} – ${weekdayText}${formatTime(clockOut)}`;
}

export function isOnTheClock(timecard: Timecard): boolean {
  return timecard.clockOut === null && !isFlagged(timecard);
}

export function listStatusPills(timecard: Timecard): PillProps[] {
  if (timecard.isDeleted) {
    return [{ label: 'Deleted', tone: 'danger' }];
  }
  const pills: PillProps[] = [];
  if (isFlagged(timecard)) {
    pills.push({ label: 'Needs review', tone: 'warning' });
  }
  if (isOnTheClock(timecard)) {
    pills.push({ label: 'On the clock', tone: 'success' });
  }
  if (isOvernight(timecard)) {
    pills.push({ label: 'Overnight', tone: 'accent', icon: 'weather-night' });
  }
  if (timecard.isCorrected) {
    pills.push({ label: timecard.originalClockIn ? 'Corrected' : 'Added by a manager' });
  }
  return pills;
}
