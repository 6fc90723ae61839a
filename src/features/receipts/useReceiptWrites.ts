import { useQueryClient } from '@tanstack/react-query';

import { ROOTS_BY_EVENT } from '../../core/realtime';
import { useWriteMutation, type WriteMutation } from '../common';
import { receiptKeys } from './receipts.keys';
import { editReceipt, emailReceipt, voidReceipt } from './receipts.service';
import type { Receipt, ReceiptEdit } from './receipts.types';

/** Each write returns the whole receipt, which replaces the cached one at once. */
function useReceiptWrite<Variables>(
  mutationFn: (variables: Variables) => Promise<Receipt>,
  successMessage: (receipt: Receipt) => string,
): WriteMutation<Receipt, Variables> {
  const queryClient = useQueryClient();

  return useWriteMutation({
    mutationFn,
    successMessage,
    invalidates: ROOTS_BY_EVENT['receipt.updated'],
    errorDisplay: 'inline',
    onSuccess: receipt => queryClient.setQueryData(receiptKeys.detail(receipt.id), receipt),
  });
}

export function useEditReceipt(receiptId: string): WriteMutation<Receipt, ReceiptEdit> {
  return useReceiptWrite(
    (edit: ReceiptEdit) => editReceipt(receiptId, edit),
    receipt => `Receipt #${receipt.number} updated`,
  );
}

export function useVoidReceipt(receiptId: string): WriteMutation<Receipt, { reason: string }> {
  return useReceiptWrite(
    ({ reason }: { reason: string }) => voidReceipt(receiptId, reason),
    receipt => `Receipt #${receipt.number} voided`,
  );
}

export function useEmailReceipt(receiptId: string): WriteMutation<Receipt, { email: string }> {
  return useReceiptWrite(
    ({ email }: { email: string }) => emailReceipt(receiptId, email),
    () => 'Receipt sent',
  );
}
