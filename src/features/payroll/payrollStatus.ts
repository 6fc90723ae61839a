import { formatCount } from '../../core/format';
import type { Formatters } from '../common';
import type { PayPeriod, Payroll } from './payroll.service';

/** A period in which nobody worked or earned has nothing to close. */
export function isAwaitingClose({ nextDate, isFinal, rows }: Payroll): boolean {
  return nextDate !== null && !isFinal && rows.length > 0;
}

export function formatPeriodStatus(
  { closedAt, nextDate }: PayPeriod,
  { formatDate }: Formatters,
): string {
  if (closedAt) {
    return `Closed ${formatDate(closedAt)}`;
  }
  return nextDate === null ? 'In progress' : 'Ended, not closed yet';
}

/** `1 timecard to check` */
export function formatFlaggedCount(flaggedCount: number): string {
  return `${formatCount(flaggedCount, 'timecard')} to check`;
}

/** `Jan 4 – 17 · 1 timecard to check` */
export function formatPayrollSummary(payroll: Payroll, formatters: Formatters): string {
  const rangeText = formatters.formatDateRange(payroll.startDate, payroll.endDate);
  if (payroll.flaggedTimecardCount > 0) {
    return `${rangeText} · ${formatFlaggedCount(payroll.flaggedTimecardCount)}`;
  }
  return `${rangeText} · ${payroll.canClose ? 'Ready to close' : formatPeriodStatus(payroll, formatters)}`;
}
