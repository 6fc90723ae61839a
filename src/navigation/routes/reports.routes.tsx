import { ReportsScreen } from '../../screens/manager/ReportsScreen';
import type { AreaRoutes } from '../areaRoutes';

export type ReportsParamList = {
  Reports: { type?: string; startDate?: string; endDate?: string } | undefined;
};

export const reportsRoutes: AreaRoutes<ReportsParamList> = {
  manager: { Reports: { component: ReportsScreen, title: 'Reports', path: 'reports' } },
};
