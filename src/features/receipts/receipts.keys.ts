import { queryRoots } from '../../core/queries';
import type { ReceiptContents, ReceiptFilters } from './receipts.types';

export const receiptKeys = {
  list: (filters: ReceiptFilters) => [...queryRoots.receipts, 'list', filters] as const,
  detail: (receiptId: string) => [...queryRoots.receipts, 'detail', receiptId] as const,
  preview: (receiptId: string, contents: ReceiptContents | null) =>
    [...queryRoots.receipts, 'preview', receiptId, contents] as const,
};
