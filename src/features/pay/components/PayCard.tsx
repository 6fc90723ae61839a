import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { isZero } from '../../../core/format';
import { HeroCard, Icon, Inline, Pill, StackedBar, Text } from '../../../ui';
import { useFormatters } from '../../common';
import type { Dashboard } from '../pay.service';
import { PAY_DISCLAIMER } from '../payText';

interface PayCardProps {
  dashboard: Dashboard;
  onPress: () => void;
}

export function PayCard({ dashboard, onPress }: PayCardProps): ReactElement {
  const { formatMoney } = useFormatters();
  const { isFinal } = dashboard;
  const parts = [
    { name: 'Hourly', amount: dashboard.hourlyPay, color: 'textOnDark' },
    { name: 'Commission', amount: dashboard.commission, color: 'accentOnDark' },
    { name: 'Bonuses', amount: dashboard.bonusTotal, color: 'successOnDark' },
  ] as const;
  const earnedParts = parts.filter(part => !isZero(part.amount));
  const hasTips = !isZero(dashboard.tipTotal);

  return (
    <HeroCard
      overline={isFinal ? 'Final pay' : 'Estimated pay'}
      amount={formatMoney(dashboard.estimatedPay)}
      badge={
        <Pill
          tone="onDark"
          label={isFinal ? 'Final' : 'Estimate'}
          icon={isFinal ? 'lock-outline' : undefined}
        />
      }
      caption={PAY_DISCLAIMER}
      action={{ label: 'See breakdown', onPress }}
    >
      <StackedBar
        label={parts.map(({ name, amount }) => `${name} ${formatMoney(amount)}`).join(', ')}
        segments={parts.map(({ amount, color }) => ({ value: Number(amount), color }))}
      />
      {(earnedParts.length > 0 || hasTips) && (
        <Inline wrap gap="xs" justify="space-between">
          <Inline wrap gap="sm" style={styles.legend}>
            {earnedParts.map(({ name, color }) => (
              <Inline key={name} gap="xs">
                <Icon name="circle" size={8} color={color} />
                <Text variant="caption" color="textSecondaryOnDark">
                  {name}
                </Text>
              </Inline>
            ))}
          </Inline>
          {hasTips && (
            <Text variant="label" color="textOnDark">
              Plus {formatMoney(dashboard.tipTotal)} in tips
            </Text>
          )}
        </Inline>
      )}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  legend: { flexShrink: 1 },
});
