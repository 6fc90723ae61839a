import type { ReactElement } from 'react';

import { formatPercent, isZero } from '../../../core/format';
import { useSession } from '../../../stores/session.store';
import { ListRow, RowGroup } from '../../../ui';
import { useFormatters } from '../../common';
import { getFirstName } from '../receiptLabels';
import type { Receipt } from '../receipts.types';

/** Renders nothing unless the receipt is completed. */
export function CommissionCard({ receipt }: { receipt: Receipt }): ReactElement | null {
  const { user } = useSession();
  const { formatMoney, formatSignedMoney } = useFormatters();
  const { commission, commissionPct, commissionableTotal, employee } = receipt;

  if (commission === null) {
    return null;
  }
  return (
    <RowGroup>
      <ListRow
        icon="percent-outline"
        title={`${employee.id === user.id ? 'Your' : `${getFirstName(employee.name)}’s`} commission`}
        subtitle={
          commissionPct === null
            ? 'Pay rate not set'
            : `${formatMoney(commissionableTotal)} × ${formatPercent(commissionPct)}`
        }
        value={formatSignedMoney(commission)}
        valueColor={isZero(commission) ? 'textSecondary' : 'success'}
      />
    </RowGroup>
  );
}
