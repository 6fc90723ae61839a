import { useState, type ReactElement } from 'react';

import { useSession } from '../../../stores/session.store';
import { Card, Notice } from '../../../ui';
import { PersonAvatar } from '../../common';
import {
  FormAmountField,
  FormScreen,
  FormSelectField,
  FormTextField,
  MAX_REASON_LENGTH,
  useZodForm,
} from '../../forms';
import { ClosedPeriodNotice } from '../../payroll/components/ClosedPeriodNotice';
import { useEmployees } from '../../team/useEmployees';
import { createEditFormSchema, getEditFormValues } from '../receiptForms.schema';
import { EDIT_ERROR_MESSAGES } from '../receiptLabels';
import type { Receipt } from '../receipts.types';
import { useEditPreview } from '../useEditPreview';
import { useEditReceipt } from '../useReceiptWrites';
import { AllocationSummary } from './AllocationSummary';
import { EditConflictNotice } from './EditConflictNotice';
import { LineFields } from './LineFields';
import { PaymentFields } from './PaymentFields';
import { ReceiptTotals } from './ReceiptTotals';

/** `receipt` stays live while the form is open; the form keeps the version that it started from. */
export function EditReceiptForm({ receipt }: { receipt: Receipt }): ReactElement {
  const { currencyDigits } = useSession().store;
  const { data: employees } = useEmployees();
  const form = useZodForm(createEditFormSchema(currencyDigits), getEditFormValues(receipt));
  const [baseVersion, setBaseVersion] = useState(receipt.version);
  const preview = useEditPreview(receipt.id, form);
  const editReceipt = useEditReceipt(receipt.id);

  const isVoided = receipt.status === 'voided';
  const isOwnChange = editReceipt.isPending || editReceipt.isSuccess;
  const hasConflict = receipt.version !== baseVersion && !isOwnChange && !isVoided;
  const creditablePeople = [
    receipt.employee,
    ...(employees ?? []).filter(({ id, active }) => active && id !== receipt.employeeId),
  ];

  function loadLatestVersion(): void {
    form.reset(getEditFormValues(receipt));
    setBaseVersion(receipt.version);
  }

  function renderSummary(): ReactElement {
    if (isVoided) {
      return <Notice tone="danger" message="This receipt was voided, so it can’t be changed." />;
    }
    if (hasConflict) {
      return (
        <EditConflictNotice
          receipt={receipt}
          onKeepEdits={() => setBaseVersion(receipt.version)}
          onLoadLatest={loadLatestVersion}
        />
      );
    }
    return <AllocationSummary preview={preview} />;
  }

  return (
    <FormScreen
      title={`Edit #${receipt.number}`}
      form={form}
      submitLabel="Save changes"
      offlineMessage="Reconnect to save these changes"
      isSubmitDisabled={isVoided || hasConflict}
      errorMessages={EDIT_ERROR_MESSAGES}
      errorFields={{ discount_exceeds_subtotal: 'discount' }}
      onSubmit={values => editReceipt.mutateAsync({ ...values, version: baseVersion })}
      summary={renderSummary()}
    >
      <LineFields form={form} preview={preview} />
      <Card gap="md">
        <FormAmountField control={form.control} name="discount" label="Discount" placeholder="0" />
        {preview.totals && <ReceiptTotals totals={preview.totals} />}
      </Card>
      <PaymentFields form={form} preview={preview} />
      <FormSelectField
        control={form.control}
        name="employeeId"
        label="Credited to"
        hint="Commission and tips go to this person."
        options={creditablePeople.map(person => ({
          value: person.id,
          label: person.name,
          leading: <PersonAvatar person={person} />,
        }))}
      />
      {receipt.isPayPeriodClosed && <ClosedPeriodNotice />}
      <FormTextField
        control={form.control}
        name="reason"
        label="Reason"
        hint="Saved in the receipt’s history, which the employee can see."
        hasCounter
        maxLength={MAX_REASON_LENGTH}
      />
    </FormScreen>
  );
}
