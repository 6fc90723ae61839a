import { BonusRuleDetailScreen } from '../../screens/manager/BonusRuleDetailScreen';
import { BonusRuleFormScreen } from '../../screens/manager/BonusRuleFormScreen';
import { BonusRulesScreen } from '../../screens/manager/BonusRulesScreen';
import { MyBonusesScreen } from '../../screens/manager/MyBonusesScreen';
import type { AreaRoutes } from '../areaRoutes';

export type BonusesParamList = {
  BonusRules: undefined;
  BonusRuleDetail: { ruleId: string };
  /** Without `ruleId`, the form creates a rule. */
  BonusRuleForm: { ruleId?: string } | undefined;
  MyBonuses: undefined;
};

export const bonusesRoutes: AreaRoutes<BonusesParamList> = {
  manager: {
    BonusRules: { component: BonusRulesScreen, title: 'Bonus rules', path: 'bonus-rules' },
    BonusRuleDetail: { component: BonusRuleDetailScreen, title: 'Bonus' },
    BonusRuleForm: { component: BonusRuleFormScreen, title: 'Bonus' },
    // The path of an employee's Bonuses tab, so that one link serves both roles.
    MyBonuses: { component: MyBonusesScreen, title: 'My bonuses', path: 'bonuses' },
  },
};
