import type { ReactElement } from 'react';

import { useFormatters } from '../../common';
import { FormSheet, FormTextField, useZodForm } from '../../forms';
import { emailFormSchema } from '../receiptForms.schema';
import type { Receipt } from '../receipts.types';
import { useEmailReceipt } from '../useReceiptWrites';

const ERROR_MESSAGES = {
  email_failed: 'The email wasn’t sent. Check the address and try again.',
  email_not_configured: 'Email isn’t set up for your store yet. Ask whoever set up Salonside.',
  invalid_request: 'That address can’t receive email. Check it and try again.',
  rate_limited: 'You’ve sent a lot of receipts this hour. Try again later.',
  receipt_status: 'This receipt was voided, so it can’t be emailed.',
};

interface EmailReceiptSheetProps {
  receipt: Receipt;
  onClose: () => void;
}

export function EmailReceiptSheet({ receipt, onClose }: EmailReceiptSheetProps): ReactElement {
  const { formatMoney } = useFormatters();
  const form = useZodForm(emailFormSchema, { email: receipt.customerEmail ?? '' });
  const emailReceipt = useEmailReceipt(receipt.id);

  return (
    <FormSheet
      title="Email a copy"
      subtitle={`Receipt #${receipt.number} · ${formatMoney(receipt.total)}`}
      form={form}
      submitLabel="Send receipt"
      offlineMessage="Reconnect to send this receipt"
      errorMessages={ERROR_MESSAGES}
      errorFields={{ invalid_request: 'email' }}
      onSubmit={emailReceipt.mutateAsync}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="email"
        label="Customer’s email"
        placeholder="name@example.com"
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        // Autofill would offer the manager's own address.
        autoComplete="off"
      />
    </FormSheet>
  );
}
