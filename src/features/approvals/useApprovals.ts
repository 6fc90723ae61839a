import type { UseQueryResult } from '@tanstack/react-query';

import { usePagedQuery, useScreenQuery, type PagedQuery } from '../../core/queries';
import { ROOTS_BY_EVENT } from '../../core/realtime';
import { useWriteMutation, type WriteMutation } from '../common';
import { approvalKeys } from './approvals.keys';
import {
  decideApproval,
  getApproval,
  listApprovals,
  type Approval,
  type ApprovalDecision,
  type ApprovalFilter,
} from './approvals.service';

export function useApprovals(filter: ApprovalFilter): PagedQuery<Approval> {
  return usePagedQuery({
    queryKey: approvalKeys.list(filter),
    fetchPage: cursor => listApprovals(filter, cursor),
  });
}

export function useApproval(approvalId: string): UseQueryResult<Approval> {
  return useScreenQuery({
    queryKey: approvalKeys.detail(approvalId),
    queryFn: () => getApproval(approvalId),
  });
}

/** Returns the other `approvals` of the receipt of `approval`. */
export function findSiblings(approval: Approval, approvals: Approval[]): Approval[] {
  return approvals.filter(
    ({ id, receiptId }) => receiptId === approval.receiptId && id !== approval.id,
  );
}

function describeDecision({ productName, receiptNumber, receiptStatus }: Approval): string {
  switch (receiptStatus) {
    case 'completed':
      return `Approved. Receipt #${receiptNumber} is complete.`;
    case 'declined':
      return `Declined. The register can re-price receipt #${receiptNumber}.`;
    default:
      return `${productName} approved`;
  }
}

export function useDecideApproval(approvalId: string): WriteMutation<Approval, ApprovalDecision> {
  return useWriteMutation({
    mutationFn: (body: ApprovalDecision) => decideApproval(approvalId, body),
    invalidates: ROOTS_BY_EVENT['approval.decided'],
    successMessage: describeDecision,
  });
}
