import type { QueryParameters, RequestBody, Schema } from '../../core/api';

export type Receipt = Schema<'ReceiptDetail'>;
export type ReceiptSummary = Schema<'ReceiptSummary'>;
export type ReceiptStatus = Schema<'ReceiptStatus'>;
export type ReceiptPreview = Schema<'ReceiptPreview'>;
export type HistoryEntry = Schema<'HistoryEntryRead'>;
export type PaymentMethod = Schema<'PaymentMethod'>;

export type ReceiptFilters = Omit<NonNullable<QueryParameters<'/receipts'>>, 'cursor'>;
export type ReceiptContents = RequestBody<'post', '/receipts/{receipt_id}/preview'>;
export type ReceiptEdit = RequestBody<'put', '/receipts/{receipt_id}'>;
