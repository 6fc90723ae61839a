import type { ReactElement } from 'react';

import { Button } from '../../../ui';
import { useAppNavigation } from '../../common';
import type { Approval } from '../approvals.service';

export function ViewReceiptButton({ approval }: { approval: Approval }): ReactElement {
  const navigation = useAppNavigation();

  return (
    <Button
      label="View receipt"
      aria-label={`View receipt #${approval.receiptNumber}`}
      variant="text"
      size="small"
      trailingIcon="chevron-right"
      onPress={() => navigation.navigate('ReceiptDetail', { receiptId: approval.receiptId })}
    />
  );
}
