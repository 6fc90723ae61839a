import type { ReactElement } from 'react';

import { isZero } from '../../../core/format';
import { HeroCard, Inline, Pill, Stack, Text } from '../../../ui';
import { useFormatters } from '../../common';
import { PAY_DISCLAIMER } from '../../pay/payText';
import { listPayParts } from '../payParts';
import type { Payroll } from '../payroll.service';

export function PayrollTotalCard({ payroll }: { payroll: Payroll }): ReactElement {
  const formatters = useFormatters();
  const { isFinal, totals } = payroll;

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
        {listPayParts(totals, formatters).map(({ label, amountText }) => (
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
      {!isZero(totals.tipTotal) && (
        <Text variant="label" color="accentOnDark">
          Plus {formatters.formatMoney(totals.tipTotal)} in tips
        </Text>
      )}
    </HeroCard>
  );
}
