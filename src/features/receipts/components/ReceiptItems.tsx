import type { ReactElement } from 'react';

import { Card, Divider, KeyValueRow } from '../../../ui';
import { useFormatters } from '../../common';
import type { Receipt } from '../receipts.types';
import { ReceiptTotals } from './ReceiptTotals';

export function ReceiptItems({ receipt }: { receipt: Receipt }): ReactElement {
  const { formatMoney } = useFormatters();

  return (
    <Card gap="md">
      {receipt.lines.map(line => (
        <KeyValueRow
          key={line.lineIndex}
          emphasis="strong"
          label={line.name}
          caption={`${line.qty} × ${formatMoney(line.unitPrice)}${line.commissionable ? '' : ' · No commission'}`}
          value={formatMoney(line.subtotal)}
        />
      ))}
      <Divider />
      <ReceiptTotals totals={receipt} />
    </Card>
  );
}
