import { api, type Schema } from '../../core/api';
import type { Period } from '../../stores/period.store';

export type Dashboard = Schema<'Dashboard'>;
export type PayBreakdown = Schema<'PayBreakdown'>;
export type PayDay = Schema<'PayDay'>;
export type Punch = Schema<'Punch'>;
export type Adjustment = Schema<'AdjustmentRead'>;
export type ClockStatus = Schema<'ClockStatus'>;

export interface PaySelection {
  period: Period;
  /** Any day of the period. Undefined selects the current one. */
  date?: string;
  /** Undefined selects the signed-in user. */
  userId?: string;
}

export function fetchDashboard(query: PaySelection): Promise<Dashboard> {
  return api.get('/dashboard', { query });
}

export function fetchPayBreakdown(query: PaySelection): Promise<PayBreakdown> {
  return api.get('/pay-breakdown', { query });
}
