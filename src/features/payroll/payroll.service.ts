import { api, type Schema } from '../../core/api';

export type Payroll = Schema<'Payroll'>;
export type PersonPay = Schema<'PayrollRow'>;
export type PayTotals = Schema<'PayTotals'>;
export type PayPeriod = Pick<
  Payroll,
  'startDate' | 'endDate' | 'previousDate' | 'nextDate' | 'isFinal' | 'closedAt'
>;

/** `date` is any day of the pay period. Undefined selects the current one. */
export function fetchPayroll(date: string | undefined): Promise<Payroll> {
  return api.get('/payroll', { query: { date } });
}

export function fetchPreviousPayroll(date: string | undefined): Promise<Payroll> {
  return api.get('/payroll', { query: { date, previous: true } });
}

export function closePayPeriod(date: string): Promise<Payroll> {
  return api.post('/payroll/close', { body: { date } });
}
