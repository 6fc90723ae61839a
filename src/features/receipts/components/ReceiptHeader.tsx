import type { ReactElement } from 'react';

import { AmountHeader, Pill } from '../../../ui';
import { useFormatters } from '../../common';
import { STATUS_PILLS } from '../receiptLabels';
import type { Receipt } from '../receipts.types';

export function ReceiptHeader({ receipt }: { receipt: Receipt }): ReactElement {
  const { formatDateTime, formatMoney } = useFormatters();
  const peopleText = [receipt.employee.name, receipt.customerName].filter(Boolean).join(' for ');

  return (
    <AmountHeader
      amount={formatMoney(receipt.total)}
      caption={`${formatDateTime(receipt.createdAt)} · ${peopleText}`}
      isStruckThrough={receipt.status === 'voided'}
    >
      <Pill {...STATUS_PILLS[receipt.status]} />
      {receipt.editedAt !== null && <Pill label="Edited" />}
    </AmountHeader>
  );
}
