import type { Period } from '../../stores/period.store';
import type { AreaRoutes } from '../areaRoutes';

export type PayParamList = {
  PayBreakdown: { period: Period; date?: string; userId?: string };
  MyEarnings: undefined;
};

export const payRoutes: AreaRoutes<PayParamList> = {};
