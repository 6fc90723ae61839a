import type { AreaRoutes } from '../areaRoutes';

export type BonusesParamList = {
  BonusRules: undefined;
};

export const bonusesRoutes: AreaRoutes<BonusesParamList> = {};
