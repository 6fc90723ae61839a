import type { ReactElement } from 'react';

import { BonusRuleForm } from '../../features/bonuses/components/BonusRuleForm';
import { RULE_ERROR_MESSAGES, useRuleDetail } from '../../features/bonuses/useBonusRules';
import { QueryState, StackScreen, useRouteParams } from '../../features/common';
import { SkeletonRows } from '../../ui';

function EditRuleScreen({ ruleId }: { ruleId: string }): ReactElement {
  const ruleDetail = useRuleDetail(ruleId);

  return ruleDetail.data ? (
    <BonusRuleForm rule={ruleDetail.data.rule} />
  ) : (
    <StackScreen queries={[ruleDetail]}>
      <QueryState
        query={ruleDetail}
        skeleton={<SkeletonRows leading="none" />}
        errorMessages={RULE_ERROR_MESSAGES}
      >
        {() => null}
      </QueryState>
    </StackScreen>
  );
}

export function BonusRuleFormScreen(): ReactElement {
  const { ruleId } = useRouteParams<'BonusRuleForm'>();
  return ruleId ? <EditRuleScreen ruleId={ruleId} /> : <BonusRuleForm />;
}
