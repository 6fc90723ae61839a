import { formatCount, formatInteger } from '../../core/format';
import type { IconName } from '../../ui';
import type { Formatters } from '../common';
import type { BonusMetric, BonusProgress, BonusRule } from './bonuses.service';

export const METRICS: Record<BonusMetric, { label: string; icon: IconName }> = {
  sales: { label: 'Total sales', icon: 'cash-multiple' },
  productSales: { label: 'Retail sales', icon: 'shopping-outline' },
  serviceCount: { label: 'Services', icon: 'spa-outline' },
};

/** `$3,280` or `27`. The API sends a count as a decimal string too. */
export function formatMetricValue(
  metric: BonusMetric,
  value: string,
  formatters: Formatters,
): string {
  return metric === 'serviceCount'
    ? formatInteger(Number(value))
    : formatters.formatShortMoney(value);
}

/** `$4,000 in sales`, `$250 in retail`, `60 services` */
export function formatGoal(
  { metric, target }: BonusRule,
  { formatShortMoney }: Formatters,
): string {
  switch (metric) {
    case 'sales':
      return `${formatShortMoney(target)} in sales`;
    case 'productSales':
      return `${formatShortMoney(target)} in retail`;
    case 'serviceCount':
      return formatCount(Number(target), 'service');
  }
}

/** `8 days left`, `Last day`, `Starts Jan 18`, `Ended` */
export function formatRuleStatus(rule: BonusRule, { formatDate }: Formatters): string {
  switch (rule.status) {
    case 'upcoming':
      return `Starts ${formatDate(rule.start, 'short')}`;
    case 'active':
      return rule.daysLeft === 1 ? 'Last day' : `${formatCount(rule.daysLeft, 'day')} left`;
    case 'ended':
      return 'Ended';
  }
}

/** `$720 to go`, `$720 short`, `Earned $150 on Jan 7` */
export function formatOutcome(
  rule: BonusRule,
  progress: BonusProgress,
  formatters: Formatters,
): string {
  const { earnedAmount, earnedDate, remaining } = progress;
  if (earnedAmount && earnedDate) {
    const amount = formatters.formatShortMoney(earnedAmount);
    return `Earned ${amount} on ${formatters.formatDate(earnedDate, 'short')}`;
  }
  const remainingText = formatMetricValue(rule.metric, remaining, formatters);
  return `${remainingText} ${rule.status === 'ended' ? 'short' : 'to go'}`;
}

/** As `formatOutcome`, with the daily pace where it helps: `$720 to go, about $90 a day`. */
export function formatOutcomeWithPace(
  rule: BonusRule,
  progress: BonusProgress,
  formatters: Formatters,
): string {
  const outcome = formatOutcome(rule, progress, formatters);
  // The pace is rounded up to a whole unit, which overstates a remainder under one unit a day.
  if (!progress.dailyPace || rule.daysLeft === 1 || Number(progress.remaining) < rule.daysLeft) {
    return outcome;
  }
  return `${outcome}, about ${formatMetricValue(rule.metric, progress.dailyPace, formatters)} a day`;
}
