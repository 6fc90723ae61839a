import { queryRoots } from '../../core/queries';

export const bonusKeys = {
  own: [...queryRoots.bonuses, 'own'],
  awards: [...queryRoots.bonuses, 'awards'],
  currentRules: [...queryRoots.bonuses, 'currentRules'],
  endedRules: [...queryRoots.bonuses, 'endedRules'],
  getRuleKey: (ruleId: string) => [...queryRoots.bonuses, 'rule', ruleId],
} as const;
