import type { ReactElement } from 'react';

import { formatInteger } from '../../core/format';
import type { Approval } from '../../features/approvals/approvals.service';
import { ApprovalCard } from '../../features/approvals/components/ApprovalCard';
import { ApprovalSkeleton } from '../../features/approvals/components/ApprovalSkeleton';
import { findSiblings, useApproval, useApprovals } from '../../features/approvals/useApprovals';
import { usePendingApprovalCount } from '../../features/approvals/usePendingApprovalCount';
import { QueryState, StackScreen, useOpenTab, useRouteParams } from '../../features/common';
import { useSession } from '../../stores/session.store';
import { Button, Notice, SectionHeader } from '../../ui';

interface ApprovalDetailProps {
  approval: Approval;
  pendingApprovals: Approval[];
  pendingCount: number;
}

function ApprovalDetail({
  approval,
  pendingApprovals,
  pendingCount,
}: ApprovalDetailProps): ReactElement {
  const { user } = useSession();
  const openTab = useOpenTab();
  const siblings = findSiblings(approval, pendingApprovals);
  const isPending = approval.status === 'pending';

  return (
    <>
      {!isPending && approval.decidedBy !== user.id && (
        <Notice message={`Already decided by ${approval.decidedByName}`} />
      )}
      <ApprovalCard key={approval.id} approval={approval} />
      {siblings.length > 0 && <SectionHeader title="Also waiting on this receipt" />}
      {siblings.map(sibling => (
        <ApprovalCard key={sibling.id} approval={sibling} />
      ))}
      {!isPending && (
        <Button
          label={
            pendingCount > 0
              ? `All approvals · ${formatInteger(pendingCount)} waiting`
              : 'All approvals'
          }
          variant="secondary"
          onPress={() => openTab({ screen: 'Approvals' })}
        />
      )}
    </>
  );
}

/** One approval, opened from a notification or an alert email. */
export function ApprovalDetailScreen(): ReactElement {
  const { approvalId } = useRouteParams<'ApprovalDetail'>();
  const approvalQuery = useApproval(approvalId);
  const { data: pendingApprovals = [] } = useApprovals('pending');
  const pendingCount = usePendingApprovalCount();

  return (
    <StackScreen queries={[approvalQuery]}>
      <QueryState query={approvalQuery} skeleton={<ApprovalSkeleton />}>
        {approval => (
          <ApprovalDetail
            approval={approval}
            pendingApprovals={pendingApprovals}
            pendingCount={pendingCount}
          />
        )}
      </QueryState>
    </StackScreen>
  );
}
