import type { ReactElement } from 'react';

import { isZero } from '../../../core/format';
import { HeroCard, Pill, StackedBar, Text } from '../../../ui';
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
      {!isZero(dashboard.tipTotal) && (
        <Text variant="label" color="accentOnDark">
          Plus {formatMoney(dashboard.tipTotal)} in tips
        </Text>
      )}
      <StackedBar
        label={parts.map(({ name, amount }) => `${name} ${formatMoney(amount)}`).join(', ')}
        segments={parts.map(({ amount, color }) => ({ value: Number(amount), color }))}
      />
    </HeroCard>
  );
}
