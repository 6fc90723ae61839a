import type { ReactElement } from 'react';

import { QueryState, StackScreen, useRouteParams } from '../../features/common';
import { CommissionCard } from '../../features/receipts/components/CommissionCard';
import { ReceiptActions } from '../../features/receipts/components/ReceiptActions';
import { ReceiptHeader } from '../../features/receipts/components/ReceiptHeader';
import { ReceiptHistory } from '../../features/receipts/components/ReceiptHistory';
import { ReceiptItems } from '../../features/receipts/components/ReceiptItems';
import { ReceiptPayments } from '../../features/receipts/components/ReceiptPayments';
import { ReceiptSkeleton } from '../../features/receipts/components/ReceiptSkeleton';
import { ReceiptStatusNotice } from '../../features/receipts/components/ReceiptStatusNotice';
import { useReceipt } from '../../features/receipts/useReceipts';
import { useSession } from '../../stores/session.store';

const ERROR_MESSAGES = {
  forbidden: 'This sale isn’t credited to you.',
  not_found: 'We couldn’t find this receipt.',
};

export function ReceiptDetailScreen(): ReactElement {
  const { receiptId } = useRouteParams<'ReceiptDetail'>();
  const { user } = useSession();
  const query = useReceipt(receiptId);
  const { data } = query;
  const hasActions = user.role === 'manager' && data?.status === 'completed';

  return (
    <StackScreen
      title={data && `Receipt #${data.number}`}
      queries={[query]}
      // A notification tap reuses this screen, and an open Void sheet must not follow it.
      footer={hasActions ? <ReceiptActions key={data.id} receipt={data} /> : undefined}
    >
      <QueryState query={query} skeleton={<ReceiptSkeleton />} errorMessages={ERROR_MESSAGES}>
        {receipt => (
          <>
            <ReceiptHeader receipt={receipt} />
            <ReceiptStatusNotice receipt={receipt} />
            <ReceiptItems receipt={receipt} />
            <ReceiptPayments payments={receipt.payments} />
            <CommissionCard receipt={receipt} />
            <ReceiptHistory entries={receipt.history} />
          </>
        )}
      </QueryState>
    </StackScreen>
  );
}
