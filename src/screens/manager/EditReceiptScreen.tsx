import type { ReactElement } from 'react';

import { QueryState, StackScreen, useRouteParams } from '../../features/common';
import { EditReceiptForm } from '../../features/receipts/components/EditReceiptForm';
import { ReceiptSkeleton } from '../../features/receipts/components/ReceiptSkeleton';
import { useReceipt } from '../../features/receipts/useReceipts';

export function EditReceiptScreen(): ReactElement {
  const { receiptId } = useRouteParams<'EditReceipt'>();
  const query = useReceipt(receiptId);

  if (query.data) {
    return <EditReceiptForm receipt={query.data} />;
  }
  return (
    <StackScreen queries={[query]}>
      <QueryState query={query} skeleton={<ReceiptSkeleton />}>
        {() => null}
      </QueryState>
    </StackScreen>
  );
}
