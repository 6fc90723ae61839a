import type { ReactElement } from 'react';

import { useSession } from '../../../stores/session.store';
import { Notice } from '../../../ui';
import { useAppNavigation, useFormatters } from '../../common';
import type { Receipt } from '../receipts.types';

const ABANDONED_SALE_TEXT =
  'If the client has left, there’s nothing to clear: it stays out of sales, pay and stock.';

/** Says why a receipt does not count toward sales and pay. Renders nothing for a completed one. */
export function ReceiptStatusNotice({ receipt }: { receipt: Receipt }): ReactElement | null {
  const navigation = useAppNavigation();
  const isManager = useSession().user.role === 'manager';
  const { formatMoney } = useFormatters();

  switch (receipt.status) {
    case 'completed':
      return null;
    case 'open':
      return (
        <Notice
          title="Still open at the register"
          message={`It counts once it’s paid. ${ABANDONED_SALE_TEXT}`}
        />
      );
    case 'voided':
      return (
        <Notice
          icon="cancel"
          title={receipt.voidReason ?? undefined}
          message="This sale no longer counts toward sales or pay."
        />
      );
    case 'declined':
      return (
        <Notice
          tone="warning"
          title="The price was declined"
          message={`This sale counts once it’s rung again at the register. ${ABANDONED_SALE_TEXT}`}
        />
      );
    case 'pendingApproval':
      return (
        <>
          {receipt.approvals
            .filter(approval => approval.status === 'pending')
            .map(({ id, productName, lineTotal, minTotal }) => (
              <Notice
                key={id}
                tone="warning"
                title={`${productName} is waiting for approval`}
                message={`Rung at ${formatMoney(lineTotal)}. The minimum is ${formatMoney(minTotal)}.`}
                onPress={
                  isManager
                    ? () => navigation.navigate('ApprovalDetail', { approvalId: id })
                    : undefined
                }
              />
            ))}
        </>
      );
  }
}
