import type { ErrorMessages } from '../../core/errors';
import type { IconName, PillProps } from '../../ui';
import type { PaymentMethod, ReceiptStatus, ReceiptSummary } from './receipts.types';

export const STATUS_PILLS: Record<ReceiptStatus, PillProps> = {
  open: { label: 'Open', tone: 'neutral' },
  pendingApproval: { label: 'Pending', tone: 'warning' },
  completed: { label: 'Completed', tone: 'success' },
  declined: { label: 'Declined', tone: 'danger' },
  voided: { label: 'Voided', tone: 'danger' },
};

export const PAYMENT_METHODS: Record<PaymentMethod, { label: string; icon: IconName }> = {
  card: { label: 'Card', icon: 'credit-card-outline' },
  cash: { label: 'Cash', icon: 'cash' },
  giftCard: { label: 'Gift card', icon: 'gift-outline' },
  other: { label: 'Other', icon: 'wallet-outline' },
};

export function getFirstName(name: string): string {
  // A deleted account's label, such as "Former employee 3", has no first name.
  return name.startsWith('Former employee') ? name : (name.split(' ')[0] ?? name);
}

/** `Balayage +1` */
export function formatReceiptItems({
  firstLineName,
  lineCount,
}: Pick<ReceiptSummary, 'firstLineName' | 'lineCount'>): string {
  return lineCount > 1 ? `${firstLineName} +${lineCount - 1}` : firstLineName;
}

export const EDIT_ERROR_MESSAGES: ErrorMessages = {
  discount_exceeds_subtotal: 'The discount is more than the subtotal.',
  no_changes: 'Nothing has changed yet.',
  payments_mismatch: 'The payments must add up to the total.',
  receipt_status: 'This receipt was voided, so it can’t be changed.',
  stale_version: 'Your edits haven’t been saved yet, because the receipt had changed.',
};
