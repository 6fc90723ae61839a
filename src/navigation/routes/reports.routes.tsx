import type { AreaRoutes } from '../areaRoutes';

export type ReportsParamList = {
  Reports: { type?: string; startDate?: string; endDate?: string } | undefined;
};

export const reportsRoutes: AreaRoutes<ReportsParamList> = {};
