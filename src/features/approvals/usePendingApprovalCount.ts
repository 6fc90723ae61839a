/** The number on the Approvals tab's badge. */
export function usePendingApprovalCount(): number {
  return 0;
}
