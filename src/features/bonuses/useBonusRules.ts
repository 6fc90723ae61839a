import type { UseQueryResult } from '@tanstack/react-query';

import type { ErrorMessages } from '../../core/errors';
import { usePagedQuery, useScreenQuery, type PagedQuery } from '../../core/queries';
import { ROOTS_BY_EVENT } from '../../core/realtime';
import { useRetryableCreate, useWriteMutation, type WriteMutation } from '../common';
import { bonusKeys } from './bonuses.keys';
import {
  createRule,
  deleteRule,
  endRule,
  getRule,
  listCurrentRules,
  listEndedRules,
  updateRule,
  type BonusRule,
  type BonusRuleDetail,
  type BonusRuleWrite,
} from './bonuses.service';

export const RULE_ERROR_MESSAGES: ErrorMessages = {
  not_found: 'This bonus was deleted.',
  bonus_rule_has_awards: 'Someone has just earned this bonus, so it can’t be deleted.',
};

const RULE_WRITE_OPTIONS = {
  invalidates: ROOTS_BY_EVENT['bonus.updated'],
  errorMessages: RULE_ERROR_MESSAGES,
  errorDisplay: 'inline',
} as const;

/** The running and upcoming rules. */
export function useCurrentRules(): UseQueryResult<BonusRule[]> {
  return useScreenQuery({
    queryKey: bonusKeys.currentRules,
    queryFn: () => listCurrentRules(),
  });
}

export function useEndedRules(): PagedQuery<BonusRule> {
  return usePagedQuery({
    queryKey: bonusKeys.endedRules,
    fetchPage: listEndedRules,
  });
}

export function useRuleDetail(ruleId: string): UseQueryResult<BonusRuleDetail> {
  return useScreenQuery({
    queryKey: bonusKeys.getRuleKey(ruleId),
    queryFn: () => getRule(ruleId),
  });
}

/** Creates a rule when `ruleId` is undefined. */
export function useSaveRule(ruleId: string | undefined): WriteMutation<BonusRule, BonusRuleWrite> {
  const createNewRule = useRetryableCreate(createRule, updateRule);

  return useWriteMutation({
    ...RULE_WRITE_OPTIONS,
    mutationFn: (values: BonusRuleWrite) =>
      ruleId ? updateRule(ruleId, values) : createNewRule(values),
    successMessage: ruleId ? 'Bonus saved' : 'Bonus created',
  });
}

export function useEndRule(ruleId: string): WriteMutation<BonusRule> {
  return useWriteMutation({
    ...RULE_WRITE_OPTIONS,
    mutationFn: () => endRule(ruleId),
    successMessage: 'The bonus ends today',
  });
}

export function useDeleteRule(ruleId: string, onSuccess: () => void): WriteMutation<unknown> {
  return useWriteMutation({
    ...RULE_WRITE_OPTIONS,
    mutationFn: () => deleteRule(ruleId),
    successMessage: 'Bonus deleted',
    onSuccess,
  });
}
