import type { ReactElement } from 'react';

import { ListRow } from '../../../ui';
import { useAppNavigation, useFormatters } from '../../common';
import type { BonusRule } from '../bonuses.service';
import { formatGoal, formatRuleStatus, METRICS } from '../bonusText';

export function RuleRow({ rule }: { rule: BonusRule }): ReactElement {
  const navigation = useAppNavigation();
  const formatters = useFormatters();
  const isEnded = rule.status === 'ended';

  return (
    <ListRow
      icon={METRICS[rule.metric].icon}
      iconTone={isEnded ? 'neutral' : 'accent'}
      title={rule.name}
      subtitle={`${formatGoal(rule, formatters)}\n${formatters.formatDateRange(rule.start, rule.end)}`}
      value={formatters.formatShortMoney(rule.amount)}
      valueColor={isEnded ? 'textSecondary' : 'accentText'}
      valueCaption={rule.status === 'active' ? formatRuleStatus(rule, formatters) : undefined}
      onPress={() => navigation.navigate('BonusRuleDetail', { ruleId: rule.id })}
    />
  );
}
