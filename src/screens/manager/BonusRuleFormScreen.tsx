import type { ReactElement } from 'react';

import { BonusRuleForm } from '../../features/bonuses/components/BonusRuleForm';
import { useRuleDetail } from '../../features/bonuses/useBonusRules';
import { FormPlaceholder, useRouteParams } from '../../features/common';

function EditRuleScreen({ ruleId }: { ruleId: string }): ReactElement {
  const ruleDetail = useRuleDetail(ruleId);

  return ruleDetail.data ? (
    <BonusRuleForm rule={ruleDetail.data.rule} queries={[ruleDetail]} />
  ) : (
    <FormPlaceholder query={ruleDetail} notFoundMessage="This bonus was deleted." />
  );
}

export function BonusRuleFormScreen(): ReactElement {
  const { ruleId } = useRouteParams<'BonusRuleForm'>();
  return ruleId ? <EditRuleScreen ruleId={ruleId} /> : <BonusRuleForm />;
}
