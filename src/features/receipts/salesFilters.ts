import { addDays } from '../../core/format';
import type { DateRange } from '../forms';
import type { ReceiptStatus } from './receipts.types';

/** The earliest date that the API accepts. */
export const MIN_DATE = '2000-01-01';
export const DEFAULT_DAY_COUNT = 90;

export interface SalesFilters {
  startDate?: string;
  endDate?: string;
  employeeId?: string;
  status?: ReceiptStatus;
}

export function listDatePresets(today: string): (DateRange & { label: string })[] {
  const yesterday = addDays(today, -1);
  return [
    { label: 'Today', startDate: today, endDate: today },
    { label: 'Yesterday', startDate: yesterday, endDate: yesterday },
    ...[7, 30, DEFAULT_DAY_COUNT].map(dayCount => ({
      label: `Last ${dayCount} days`,
      startDate: addDays(today, 1 - dayCount),
      endDate: today,
    })),
    { label: 'All time', startDate: MIN_DATE, endDate: today },
  ];
}

/** Reads "4182" or "#4182". Any other text is not a receipt number. */
export function parseReceiptNumber(searchText: string): number | undefined {
  const match = /^#?\s*(\d{1,9})$/.exec(searchText.trim());
  return match ? Number(match[1]) : undefined;
}
