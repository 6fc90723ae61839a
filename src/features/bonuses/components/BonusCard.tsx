import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card, Inline, Pill, SkeletonBlock, Stack, Text } from '../../../ui';
import { useFormatters } from '../../common';
import type { BonusProgress, BonusRule } from '../bonuses.service';
import { formatMetricValue, formatOutcomeWithPace, METRICS } from '../bonusText';
import { BonusProgressBar } from './BonusProgressBar';
import { RuleStatusPill } from './RuleStatusPill';

interface BonusCardProps {
  rule: BonusRule;
  progress: BonusProgress;
}

export function BonusCard({ rule, progress }: BonusCardProps): ReactElement {
  const formatters = useFormatters();

  return (
    <Card>
      <Inline wrap gap="xs">
        <Stack gap="xxs" style={styles.title}>
          <Text role="heading" variant="heading">
            {rule.name}
          </Text>
          <Text variant="caption">
            {METRICS[rule.metric].label} · {formatters.formatDateRange(rule.start, rule.end)}
          </Text>
        </Stack>
        <Text variant="amountSmall" color="accentText">
          {formatters.formatShortMoney(progress.earnedAmount ?? rule.amount)}
        </Text>
      </Inline>
      <Stack gap="xs">
        <Inline>
          <Text variant="caption" style={styles.fill}>
            <Text variant="bodyStrong">
              {formatMetricValue(rule.metric, progress.current, formatters)}
            </Text>
            {` of ${formatMetricValue(rule.metric, rule.target, formatters)}`}
          </Text>
          <Text variant="bodyStrong">{progress.percent}%</Text>
        </Inline>
        <BonusProgressBar label={rule.name} progress={progress} />
      </Stack>
      <Inline>
        <Text variant="caption" style={styles.fill}>
          {formatOutcomeWithPace(rule, progress, formatters)}
        </Text>
        {progress.earnedDate ? (
          <Pill label="Reached" tone="success" icon="check" />
        ) : (
          <RuleStatusPill rule={rule} />
        )}
      </Inline>
    </Card>
  );
}

export function BonusCardSkeleton(): ReactElement {
  return (
    <Card gap="lg">
      <Inline>
        <Stack fill gap="sm">
          <SkeletonBlock height={16} width="65%" />
          <SkeletonBlock height={12} width="50%" />
        </Stack>
        <SkeletonBlock height={22} width={56} />
      </Inline>
      <Stack gap="sm">
        <SkeletonBlock height={14} width="40%" />
        <SkeletonBlock height={8} />
      </Stack>
      <SkeletonBlock height={14} width="55%" />
    </Card>
  );
}

const styles = StyleSheet.create({
  // A long amount wraps under the title instead of narrowing it.
  title: { flexGrow: 1, flexShrink: 1, flexBasis: '60%' },
  fill: { flex: 1 },
});
