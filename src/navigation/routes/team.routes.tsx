import type { AreaRoutes } from '../areaRoutes';

export type TeamParamList = {
  SalaryGroups: undefined;
  Messages: undefined;
};

export const teamRoutes: AreaRoutes<TeamParamList> = {};
