import type { ReactElement } from 'react';

import { hasErrorCode } from '../../core/errors';
import { RuleActions } from '../../features/bonuses/components/RuleActions';
import { RuleOverview } from '../../features/bonuses/components/RuleOverview';
import { RULE_ERROR_MESSAGES, useRuleDetail } from '../../features/bonuses/useBonusRules';
import { QueryState, StackScreen, useRouteParams } from '../../features/common';
import { useSalaryGroups } from '../../features/team/useSalaryGroups';
import { SkeletonBlock, SkeletonRows, Stack } from '../../ui';

const SKELETON = (
  <>
    <Stack align="center">
      <SkeletonBlock height={24} width="55%" />
      <SkeletonBlock height={40} width="35%" />
      <SkeletonBlock height={14} width="70%" />
    </Stack>
    <SkeletonBlock height={108} />
    <SkeletonRows leading="avatar" />
  </>
);

export function BonusRuleDetailScreen(): ReactElement {
  const { ruleId } = useRouteParams<'BonusRuleDetail'>();
  const ruleDetail = useRuleDetail(ruleId);
  const salaryGroups = useSalaryGroups();
  const isDeleted = hasErrorCode(ruleDetail.error, 'not_found');

  return (
    <StackScreen
      queries={[ruleDetail]}
      footer={ruleDetail.data && !isDeleted && <RuleActions detail={ruleDetail.data} />}
    >
      <QueryState query={ruleDetail} skeleton={SKELETON} errorMessages={RULE_ERROR_MESSAGES}>
        {detail => <RuleOverview detail={detail} salaryGroups={salaryGroups.data} />}
      </QueryState>
    </StackScreen>
  );
}
