import type { ReactElement } from 'react';

import { formatCount } from '../../../core/format';
import {
  AmountHeader,
  Card,
  EmptyState,
  KeyValueRow,
  ListRow,
  RowGroup,
  SectionHeader,
  Stack,
  Text,
} from '../../../ui';
import { PersonAvatar, useFormatters } from '../../common';
import type { SalaryGroup } from '../../team/team.service';
import type { BonusRule, BonusRuleDetail } from '../bonuses.service';
import { formatGoal, formatMetricValue, formatOutcome } from '../bonusText';
import { BonusProgressBar } from './BonusProgressBar';
import { RuleStatusPill } from './RuleStatusPill';

interface RuleOverviewProps {
  detail: BonusRuleDetail;
  /** Undefined until the groups have loaded. */
  salaryGroups: SalaryGroup[] | undefined;
}

function formatAudience({ appliesTo }: BonusRule, salaryGroups: SalaryGroup[] = []): string {
  if (appliesTo.length === 0) {
    return 'Everyone';
  }
  const names = salaryGroups.filter(group => appliesTo.includes(group.id)).map(group => group.name);
  return names.length > 0 ? names.join(', ') : formatCount(appliesTo.length, 'salary group');
}

export function RuleOverview({ detail, salaryGroups }: RuleOverviewProps): ReactElement {
  const formatters = useFormatters();
  const { rule, people, awardedTotal } = detail;
  const hasStarted = rule.status !== 'upcoming';
  const earnedCount = people.filter(({ progress }) => progress.earnedDate).length;

  return (
    <>
      <Stack gap="xxs">
        <Text role="heading" variant="titleSmall" align="center">
          {rule.name}
        </Text>
        <AmountHeader
          amount={formatters.formatShortMoney(rule.amount)}
          caption={`For each person who reaches ${formatGoal(rule, formatters)}`}
        >
          <RuleStatusPill rule={rule} />
        </AmountHeader>
      </Stack>
      <Card gap="sm">
        <KeyValueRow
          label="Dates"
          value={formatters.formatDateRange(rule.start, rule.end)}
          valueColor="text"
        />
        <KeyValueRow label="Open to" value={formatAudience(rule, salaryGroups)} valueColor="text" />
        {hasStarted && (
          <KeyValueRow
            label="Awarded"
            value={formatters.formatMoney(awardedTotal)}
            valueColor="text"
          />
        )}
      </Card>
      <SectionHeader
        title={hasStarted ? 'Progress' : 'Who can earn it'}
        detail={
          hasStarted && people.length > 0
            ? `${earnedCount} of ${people.length} earned it`
            : undefined
        }
      />
      {people.length === 0 ? (
        <Card>
          <EmptyState
            compact
            icon="account-group-outline"
            title="Nobody is in these groups"
            message="Edit the bonus, or give someone one of its salary groups on the Team tab."
          />
        </Card>
      ) : (
        <RowGroup>
          {people.map(({ person, progress }) => (
            <ListRow
              key={person.id}
              leading={<PersonAvatar person={person} />}
              title={person.name}
              {...(hasStarted && {
                subtitle: formatOutcome(rule, progress, formatters),
                value: formatMetricValue(rule.metric, progress.current, formatters),
                valueCaption: `${progress.percent}%`,
                children: <BonusProgressBar label={person.name} progress={progress} />,
              })}
            />
          ))}
        </RowGroup>
      )}
    </>
  );
}
