import { useQuery } from '@tanstack/react-query';

import { approvalKeys } from './approvals.keys';
import { getPendingApprovalCount } from './approvals.service';

/** The number on the Approvals tab's badge. */
export function usePendingApprovalCount(): number {
  const query = useQuery({ queryKey: approvalKeys.pendingCount, queryFn: getPendingApprovalCount });
  return query.data ?? 0;
}
