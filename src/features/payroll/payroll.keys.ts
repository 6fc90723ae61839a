import { queryRoots } from '../../core/queries';

export const payrollKeys = {
  period: (date?: string) => [...queryRoots.payroll, { date }] as const,
  previousPeriod: (date?: string) => [...queryRoots.payroll, 'previous', { date }] as const,
};
