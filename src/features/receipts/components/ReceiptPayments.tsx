import type { ReactElement } from 'react';

import { isZero } from '../../../core/format';
import { ListRow, RowGroup } from '../../../ui';
import { useFormatters } from '../../common';
import { PAYMENT_METHODS } from '../receiptLabels';
import type { Receipt } from '../receipts.types';

export function ReceiptPayments({ payments }: Pick<Receipt, 'payments'>): ReactElement | null {
  const { formatMoney } = useFormatters();

  if (payments.length === 0) {
    return null;
  }
  return (
    <RowGroup>
      {payments.map(({ method, amount, tip }, index) => (
        <ListRow
          key={index}
          icon={PAYMENT_METHODS[method].icon}
          title={PAYMENT_METHODS[method].label}
          subtitle={isZero(tip) ? undefined : `Plus ${formatMoney(tip)} tip`}
          value={formatMoney(amount)}
        />
      ))}
    </RowGroup>
  );
}
