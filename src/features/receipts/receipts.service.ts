import { api } from '../../core/api';
import type { Page } from '../../core/queries';
import type {
  Receipt,
  ReceiptContents,
  ReceiptEdit,
  ReceiptFilters,
  ReceiptPreview,
  ReceiptSummary,
} from './receipts.types';

export function listReceipts(
  filters: ReceiptFilters,
  cursor?: string,
): Promise<Page<ReceiptSummary>> {
  return api.get('/receipts', { query: { ...filters, cursor } });
}

export function getReceipt(receiptId: string): Promise<Receipt> {
  return api.get('/receipts/{receipt_id}', { path: { receipt_id: receiptId } });
}

export function previewEdit(receiptId: string, body: ReceiptContents): Promise<ReceiptPreview> {
  return api.post('/receipts/{receipt_id}/preview', { path: { receipt_id: receiptId }, body });
}

export function editReceipt(receiptId: string, body: ReceiptEdit): Promise<Receipt> {
  return api.put('/receipts/{receipt_id}', { path: { receipt_id: receiptId }, body });
}

export function voidReceipt(receiptId: string, reason: string): Promise<Receipt> {
  return api.post('/receipts/{receipt_id}/void', {
    path: { receipt_id: receiptId },
    body: { reason },
  });
}

export function emailReceipt(receiptId: string, email: string): Promise<Receipt> {
  return api.post('/receipts/{receipt_id}/email', {
    path: { receipt_id: receiptId },
    body: { email },
  });
}
