import type { AreaRoutes } from '../areaRoutes';

export type TimeOffParamList = Record<never, never>;

export const timeOffRoutes: AreaRoutes<TimeOffParamList> = {};
