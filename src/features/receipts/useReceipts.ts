import type { UseQueryResult } from '@tanstack/react-query';

import { usePagedQuery, useScreenQuery, type PagedQuery } from '../../core/queries';
import { receiptKeys } from './receipts.keys';
import { getReceipt, listReceipts } from './receipts.service';
import type { Receipt, ReceiptFilters, ReceiptSummary } from './receipts.types';

/** Newest first. The server limits an employee to their own receipts. */
export function useReceipts(
  filters: ReceiptFilters,
  options?: { enabled?: boolean; keepsPreviousItems?: boolean },
): PagedQuery<ReceiptSummary> {
  return usePagedQuery({
    queryKey: receiptKeys.list(filters),
    fetchPage: cursor => listReceipts(filters, cursor),
    ...options,
  });
}

export function useReceipt(receiptId: string): UseQueryResult<Receipt> {
  return useScreenQuery({
    queryKey: receiptKeys.detail(receiptId),
    queryFn: () => getReceipt(receiptId),
  });
}
