import { api } from '../../core/api';
import type { ReceiptContents, ReceiptEdit, ReceiptFilters } from './receipts.types';

export const receiptsService = {
  listReceipts: (filters: ReceiptFilters, cursor?: string) =>
    api.get('/receipts', { query: { ...filters, cursor } }),

  getReceipt: (receiptId: string) =>
    api.get('/receipts/{receipt_id}', { path: { receipt_id: receiptId } }),

  previewEdit: (receiptId: string, body: ReceiptContents) =>
    api.post('/receipts/{receipt_id}/preview', { path: { receipt_id: receiptId }, body }),

  editReceipt: (receiptId: string, body: ReceiptEdit) =>
    api.put('/receipts/{receipt_id}', { path: { receipt_id: receiptId }, body }),

  voidReceipt: (receiptId: string, reason: string) =>
    api.post('/receipts/{receipt_id}/void', { path: { receipt_id: receiptId }, body: { reason } }),

  emailReceipt: (receiptId: string, email: string) =>
    api.post('/receipts/{receipt_id}/email', { path: { receipt_id: receiptId }, body: { email } }),
};
