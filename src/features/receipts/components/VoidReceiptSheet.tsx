import type { ReactElement } from 'react';

import { Notice, Text } from '../../../ui';
import { useFormatters } from '../../common';
import { FormSheet, FormTextField, MAX_REASON_LENGTH, useZodForm } from '../../forms';
import { ClosedPeriodNotice } from '../../payroll/components/ClosedPeriodNotice';
import { voidFormSchema } from '../receiptForms.schema';
import type { Receipt } from '../receipts.types';
import { useVoidReceipt } from '../useReceiptWrites';

interface VoidReceiptSheetProps {
  receipt: Receipt;
  onClose: () => void;
}

export function VoidReceiptSheet({ receipt, onClose }: VoidReceiptSheetProps): ReactElement {
  const { formatMoney } = useFormatters();
  const form = useZodForm(voidFormSchema, { reason: '' });
  const voidReceipt = useVoidReceipt(receipt.id);
  const hasRetail = receipt.lines.some(line => line.productType === 'retail');
  const stockText = hasRetail ? ' Retail items go back in stock.' : '';

  return (
    <FormSheet
      title="Void this receipt?"
      subtitle={`Receipt #${receipt.number} · ${formatMoney(receipt.total)}`}
      form={form}
      isDestructive
      submitLabel="Void receipt"
      offlineMessage="Reconnect to void this receipt"
      errorMessages={{ receipt_status: 'This receipt has already been voided.' }}
      onSubmit={voidReceipt.mutateAsync}
      onClose={onClose}
    >
      <Text>{`The sale will no longer count toward sales or pay.${stockText} This can’t be undone.`}</Text>
      <Notice
        tone="warning"
        message="Voiding does not refund a card. Give any refund at the register."
      />
      {receipt.isPayPeriodClosed && <ClosedPeriodNotice />}
      <FormTextField
        control={form.control}
        name="reason"
        label="Reason"
        placeholder="For example, rung twice"
        hasCounter
        maxLength={MAX_REASON_LENGTH}
      />
    </FormSheet>
  );
}
