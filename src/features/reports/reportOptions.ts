import type { Schema } from '../../core/api';
import type { ReportType } from './reports.service';

export interface RangePresetOption {
  preset: Schema<'RangePreset'>;
  label: string;
}

/** Payroll has its own screen. */
export const REPORT_OPTIONS: readonly { value: ReportType; label: string }[] = [
  { value: 'sales', label: 'Sales' },
  { value: 'payments', label: 'Payments' },
  { value: 'categories', label: 'Categories' },
  { value: 'products', label: 'Products' },
  { value: 'staff-hours', label: 'Staff hours' },
  { value: 'stock', label: 'Stock' },
  { value: 'profit-and-loss', label: 'Profit and loss' },
];

export const RANGE_PRESETS: readonly RangePresetOption[] = [
  { preset: 'today', label: 'Today' },
  { preset: 'yesterday', label: 'Yesterday' },
  { preset: 'last7Days', label: 'Last 7 days' },
  { preset: 'last30Days', label: 'Last 30 days' },
  { preset: 'thisWeek', label: 'This week' },
  { preset: 'lastWeek', label: 'Last week' },
  { preset: 'thisPayPeriod', label: 'This pay period' },
  { preset: 'lastPayPeriod', label: 'Last pay period' },
  { preset: 'thisMonth', label: 'This month' },
  { preset: 'lastMonth', label: 'Last month' },
  { preset: 'thisYear', label: 'This year' },
  { preset: 'lastYear', label: 'Last year' },
];
