import {
  formatDuration,
  formatMonth,
  formatPercent,
  formatTime,
  getTimePart,
} from '../../core/format';
import type { Formatters } from '../common';
import type { ClockStatus, Dashboard, PayBreakdown, PayDay, Punch } from './pay.service';

export const PAY_DISCLAIMER = 'Before taxes, tips and overtime';

const MISSING_RATE_SUFFIX = ', no rate set';

export function formatPeriod(
  { period, startDate, endDate }: Pick<Dashboard, 'period' | 'startDate' | 'endDate'>,
  formatters: Formatters,
): string {
  switch (period) {
    case 'today':
      return formatters.formatDate(startDate, 'longWeekday');
    case 'month':
      return formatMonth(startDate);
    default:
      return formatters.formatDateRange(startDate, endDate);
  }
}

export function formatClockStatus({ clockIn, shiftStart, shiftEnd }: ClockStatus): string {
  if (clockIn) {
    const shiftText = shiftEnd ? ` · shift ends ${formatTime(shiftEnd)}` : '';
    return `On the clock since ${formatTime(clockIn)}${shiftText}`;
  }
  return shiftStart && shiftEnd
    ? `Not clocked in · shift ${formatTime(shiftStart)} – ${formatTime(shiftEnd)}`
    : 'Not clocked in';
}

/** `31h 30m × $18.00` */
export function formatHourlyLine(
  { workedMinutes, hourlyRate }: PayBreakdown['hourlyLines'][number],
  { formatMoney }: Formatters,
): string {
  const rateText = hourlyRate === null ? MISSING_RATE_SUFFIX : ` × ${formatMoney(hourlyRate)}`;
  return formatDuration(workedMinutes) + rateText;
}

/** `$2,846.00 × 25%` */
export function formatCommissionLine(
  { commissionableTotal, commissionPct }: PayBreakdown['commissionLines'][number],
  { formatMoney }: Formatters,
): string {
  const rateText =
    commissionPct === null ? MISSING_RATE_SUFFIX : ` × ${formatPercent(commissionPct, 4)}`;
  return formatMoney(commissionableTotal) + rateText;
}

function formatPunchTime(timestamp: string): string {
  return getTimePart(timestamp) === '00:00' ? 'midnight' : formatTime(timestamp);
}

/** `9:02 AM – now`, `10:00 PM – midnight` */
export function formatPunch({ start, end }: Punch): string {
  return `${formatTime(start)} – ${end ? formatPunchTime(end) : 'now'}`;
}

/** `9:00 AM – 5:30 PM · 8h 30m`, `2 clock-ins · 7h` */
export function formatWorkedTime({ punches, workedMinutes }: PayDay): string {
  const [firstPunch] = punches;
  if (!firstPunch) {
    return 'No hours clocked';
  }
  const timesText = punches.length > 1 ? `${punches.length} clock-ins` : formatPunch(firstPunch);
  return `${timesText} · ${formatDuration(workedMinutes)}`;
}
