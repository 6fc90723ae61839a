import type { ReactElement } from 'react';

import { Card, EqualColumns, FitText, Stack, Text, type ColorName } from '../../../ui';
import { useFormatters } from '../../common';
import type { Approval } from '../approvals.service';

interface PriceProps {
  label: string;
  amount: string;
  color?: ColorName;
}

function Price({ label, amount, color }: PriceProps): ReactElement {
  const { formatMoney } = useFormatters();

  return (
    <Stack accessible gap="xxs">
      <Text variant="caption">{label}</Text>
      <FitText variant="amountSmall" color={color}>
        {formatMoney(amount)}
      </FitText>
    </Stack>
  );
}

/** Both amounts cover the line's whole quantity, and the rung one is net of its discount share. */
export function PriceComparison({ approval }: { approval: Approval }): ReactElement {
  const { lineTotal, minTotal, qty, status } = approval;

  return (
    <Card variant="inset">
      <EqualColumns>
        <Price
          label={qty > 1 ? `${qty} rung at` : 'Rung at'}
          amount={lineTotal}
          color={status === 'pending' ? 'danger' : 'text'}
        />
        <Price label={qty > 1 ? `Minimum for ${qty}` : 'Minimum'} amount={minTotal} />
      </EqualColumns>
    </Card>
  );
}
