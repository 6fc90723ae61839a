import { useState, type ReactElement } from 'react';

import { formatInteger } from '../../core/format';
import type { ApprovalFilter } from '../../features/approvals/approvals.service';
import { ApprovalCard } from '../../features/approvals/components/ApprovalCard';
import { ApprovalSkeleton } from '../../features/approvals/components/ApprovalSkeleton';
import { useApprovals } from '../../features/approvals/useApprovals';
import { useDecisionAnnouncements } from '../../features/approvals/useDecisionAnnouncements';
import { usePendingApprovalCount } from '../../features/approvals/usePendingApprovalCount';
import { PagedList, TabScreen } from '../../features/common';
import { NotificationBell } from '../../features/notifications/components/NotificationBell';
import { PermissionPrompt } from '../../features/notifications/components/PermissionPrompt';
import { EmptyState, SegmentedControl, type EmptyStateProps } from '../../ui';

const FILTER_OPTIONS: { value: ApprovalFilter; label: string }[] = [
  { value: 'pending', label: 'Pending' },
  { value: 'decided', label: 'Decided' },
];

const EMPTY_STATES: Record<ApprovalFilter, EmptyStateProps> = {
  pending: {
    icon: 'check-decagram-outline',
    title: 'All caught up',
    message: 'When a sale is rung under a product’s minimum price, it waits here for your answer.',
  },
  decided: {
    icon: 'history',
    title: 'No decisions yet',
    message: 'Sales that you or another manager approve or decline are kept here.',
  },
};

export function ApprovalsScreen(): ReactElement {
  const [filter, setFilter] = useState<ApprovalFilter>('pending');
  const approvalsQuery = useApprovals(filter);
  const pendingCount = usePendingApprovalCount();
  useDecisionAnnouncements(filter === 'pending');

  return (
    <TabScreen
      overline={pendingCount > 0 ? `${formatInteger(pendingCount)} waiting` : 'Under-minimum sales'}
      title="Approvals"
      action={<NotificationBell />}
      queries={[approvalsQuery]}
      scrollable={false}
    >
      <PagedList
        query={approvalsQuery}
        layout="cards"
        header={
          <>
            <SegmentedControl
              label="Approval status"
              options={FILTER_OPTIONS}
              value={filter}
              onChange={setFilter}
            />
            <PermissionPrompt message="Turn on notifications so no sale is kept waiting." />
          </>
        }
        renderItem={approval => <ApprovalCard key={approval.id} approval={approval} />}
        skeleton={
          <>
            <ApprovalSkeleton />
            <ApprovalSkeleton />
          </>
        }
        empty={<EmptyState {...EMPTY_STATES[filter]} />}
      />
    </TabScreen>
  );
}
