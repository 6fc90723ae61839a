import type { ReactElement } from 'react';

import { HeroCard, Inline, Pill, Stack, Text } from '../../../ui';
import { useFormatters } from '../../common';
import { PAY_DISCLAIMER } from '../../pay/payText';
import { listPayParts } from '../payParts';
import type { Payroll } from '../payroll.service';

export function PayrollTotalCard({ payroll }: { payroll: Payroll }): ReactElement {
  const formatters = useFormatters();
  const { isFinal, totals } = payroll;
  const lines = [
    ...listPayParts(totals, formatters),
    { label: 'Tips, on top', amountText: formatters.formatMoney(totals.tipTotal) },
  ];

  return (
    <HeroCard
      overline="Total pay"
      amount={formatters.formatMoney(totals.estimatedPay)}
      badge={
        <Pill
          tone="onDark"
          label={isFinal ? 'Final' : 'Estimate'}
          icon={isFinal ? 'lock-outline' : undefined}
        />
      }
      caption={PAY_DISCLAIMER}
    >
      <Stack gap="xs">
        {lines.map(({ label, amountText }) => (
          <Inline key={label} wrap gap="xs" justify="space-between">
            <Text variant="captionMedium" color="textSecondaryOnDark">
              {label}
            </Text>
            <Text tabular variant="label" color="textOnDark">
              {amountText}
            </Text>
          </Inline>
        ))}
      </Stack>
    </HeroCard>
  );
}
