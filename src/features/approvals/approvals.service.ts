import { api, type RequestBody, type Schema } from '../../core/api';
import type { Page } from '../../core/queries';

export type Approval = Schema<'ApprovalRead'>;
export type ApprovalDecision = RequestBody<'post', '/approvals/{approval_id}/decision'>;
export type ApprovalFilter = 'pending' | 'decided';

export function listApprovals(
  status: ApprovalFilter,
  cursor: string | undefined,
): Promise<Page<Approval>> {
  return api.get('/approvals', { query: { status, cursor } });
}

export async function getPendingApprovalCount(): Promise<number> {
  return (await api.get('/approvals/pending-count')).count;
}

export function getApproval(approvalId: string): Promise<Approval> {
  return api.get('/approvals/{approval_id}', { path: { approval_id: approvalId } });
}

export function decideApproval(approvalId: string, body: ApprovalDecision): Promise<Approval> {
  return api.post('/approvals/{approval_id}/decision', { path: { approval_id: approvalId }, body });
}
