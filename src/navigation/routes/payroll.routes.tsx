import type { AreaRoutes } from '../areaRoutes';

export type PayrollParamList = {
  Payroll: { date?: string } | undefined;
  Timecards: { userId?: string; date?: string } | undefined;
};

export const payrollRoutes: AreaRoutes<PayrollParamList> = {};
