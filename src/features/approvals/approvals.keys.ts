import { queryRoots } from '../../core/queries';
import type { ApprovalFilter } from './approvals.service';

export const approvalKeys = {
  list: (filter: ApprovalFilter) => [...queryRoots.approvals, 'list', filter],
  detail: (approvalId: string) => [...queryRoots.approvals, 'detail', approvalId],
  pendingCount: [...queryRoots.approvals, 'pendingCount'],
} as const;
