import type { ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';

import { isZero } from '../../../core/format';
import { Button, Card, EqualColumns, IconButton, Inline, SectionHeader, Stack } from '../../../ui';
import { useFormatters } from '../../common';
import { FormAmountField, FormSelectField } from '../../forms';
import type { EditForm } from '../receiptForms.schema';
import { PAYMENT_METHODS } from '../receiptLabels';
import type { EditPreview } from '../useEditPreview';

const METHOD_OPTIONS = Object.entries(PAYMENT_METHODS).map(([value, { label }]) => ({
  value,
  label,
}));

interface PaymentFieldsProps {
  form: EditForm;
  preview: EditPreview;
}

export function PaymentFields({ form, preview }: PaymentFieldsProps): ReactElement {
  const { control } = form;
  const { formatMoney } = useFormatters();
  const { fields, append, remove } = useFieldArray({ control, name: 'payments' });
  const { totals, isCurrent } = preview;
  const unbalancedTotals = totals && !isZero(totals.unallocatedAmount) ? totals : undefined;

  function addPayment(): void {
    const unallocatedAmount = isCurrent ? unbalancedTotals?.unallocatedAmount : undefined;
    const amount = unallocatedAmount?.startsWith('-') ? undefined : unallocatedAmount;
    append({ method: 'cash', amount: amount ?? '', tip: '' }, { shouldFocus: false });
  }

  function setAmount(index: number, amount: string): void {
    form.setValue(`payments.${index}.amount`, amount, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <>
      <SectionHeader title="Payments" />
      {fields.map(({ id }, index) => {
        const paymentName = `payment ${index + 1}`;
        const balancingAmount = unbalancedTotals?.balancingAmounts[index];
        return (
          <Card key={id} gap="md">
            <Inline gap="xs">
              <Stack fill>
                <FormSelectField
                  control={control}
                  name={`payments.${index}.method`}
                  label="Payment method"
                  isLabelHidden
                  options={METHOD_OPTIONS}
                />
              </Stack>
              <IconButton
                icon="trash-can-outline"
                variant="plain"
                label={`Remove ${paymentName}`}
                onPress={() => remove(index)}
              />
            </Inline>
            <EqualColumns minColumnWidth={110}>
              <FormAmountField
                control={control}
                name={`payments.${index}.amount`}
                label="Amount"
                aria-label={`Amount of ${paymentName}`}
                placeholder="0"
              />
              <FormAmountField
                control={control}
                name={`payments.${index}.tip`}
                label="Tip"
                aria-label={`Tip on ${paymentName}`}
                placeholder="0"
              />
            </EqualColumns>
            {balancingAmount && (
              <Button
                label={`Set to ${formatMoney(balancingAmount)}`}
                icon="scale-balance"
                variant="secondary"
                size="small"
                disabled={!isCurrent}
                onPress={() => setAmount(index, balancingAmount)}
              />
            )}
          </Card>
        );
      })}
      <Button label="Add payment" icon="plus" variant="secondary" onPress={addPayment} />
    </>
  );
}
