import type { ReactElement } from 'react';

import { Pill } from '../../../ui';
import { useFormatters } from '../../common';
import type { BonusRule } from '../bonuses.service';
import { formatRuleStatus } from '../bonusText';

const ENDING_SOON_DAY_COUNT = 3;

export function RuleStatusPill({ rule }: { rule: BonusRule }): ReactElement {
  const formatters = useFormatters();
  const isEndingSoon = rule.status === 'active' && rule.daysLeft <= ENDING_SOON_DAY_COUNT;

  return (
    <Pill label={formatRuleStatus(rule, formatters)} tone={isEndingSoon ? 'warning' : 'neutral'} />
  );
}
