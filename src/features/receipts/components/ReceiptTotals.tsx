import type { ReactElement } from 'react';

import { isZero } from '../../../core/format';
import { KeyValueRow, Stack } from '../../../ui';
import { useFormatters } from '../../common';
import type { Receipt } from '../receipts.types';

interface ReceiptTotalsProps {
  totals: Pick<Receipt, 'subtotal' | 'discount' | 'tax' | 'total'>;
}

export function ReceiptTotals({ totals }: ReceiptTotalsProps): ReactElement {
  const { formatMoney } = useFormatters();

  return (
    <Stack gap="xs">
      <KeyValueRow label="Subtotal" value={formatMoney(totals.subtotal)} />
      {!isZero(totals.discount) && (
        <KeyValueRow label="Discount" value={formatMoney(`-${totals.discount}`)} />
      )}
      <KeyValueRow label="Tax" value={formatMoney(totals.tax)} />
      <KeyValueRow label="Total" value={formatMoney(totals.total)} emphasis="total" />
    </Stack>
  );
}
