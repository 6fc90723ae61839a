import { useState, type ReactElement } from 'react';
import { useFieldArray, useFormState } from 'react-hook-form';

import {
  Button,
  Card,
  EqualColumns,
  FieldError,
  IconButton,
  Inline,
  SectionHeader,
  Stack,
  Text,
} from '../../../ui';
import { useFormatters } from '../../common';
import { FormAmountField, FormIntegerField } from '../../forms';
import type { EditForm } from '../receiptForms.schema';
import type { EditPreview } from '../useEditPreview';
import { ProductPickerSheet } from './ProductPickerSheet';

interface LineFieldsProps {
  form: EditForm;
  preview: EditPreview;
}

export function LineFields({ form: { control }, preview }: LineFieldsProps): ReactElement {
  const { formatMoney } = useFormatters();
  const { fields, append, remove } = useFieldArray({ control, name: 'lines' });
  const { errors } = useFormState({ control, name: 'lines' });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const errorMessage = errors.lines?.root?.message ?? errors.lines?.message;
  // After a line is added or removed, the previous subtotals belong to other indexes.
  const subtotals = preview.totals?.lineSubtotals;
  const lineSubtotals = subtotals?.length === fields.length ? subtotals : [];

  return (
    <>
      <SectionHeader title="Items" />
      {fields.map(({ id, name }, index) => (
        <Card key={id} gap="xs">
          <Inline gap="xs">
            <Stack fill>
              <Text variant="bodyStrong">{name}</Text>
            </Stack>
            {index < lineSubtotals.length && (
              <Text tabular variant="bodyStrong">
                {formatMoney(lineSubtotals[index])}
              </Text>
            )}
            <IconButton
              icon="trash-can-outline"
              variant="plain"
              label={`Remove ${name}`}
              onPress={() => remove(index)}
            />
          </Inline>
          <EqualColumns minColumnWidth={110}>
            <FormIntegerField
              control={control}
              name={`lines.${index}.qty`}
              label="Quantity"
              aria-label={`Quantity of ${name}`}
            />
            <FormAmountField
              control={control}
              name={`lines.${index}.unitPrice`}
              label="Price each"
              aria-label={`Price each of ${name}`}
            />
          </EqualColumns>
        </Card>
      ))}
      {errorMessage && <FieldError message={errorMessage} />}
      <Button
        label="Add item"
        icon="plus"
        variant="secondary"
        onPress={() => setIsPickerOpen(true)}
      />
      <ProductPickerSheet
        isOpen={isPickerOpen}
        onSelect={({ id, name, price }) =>
          append({ productId: id, name, qty: '1', unitPrice: price }, { shouldFocus: false })
        }
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}
