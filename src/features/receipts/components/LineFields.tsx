import { useState, type ReactElement } from 'react';
import { useFieldArray, useFormState } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  Card,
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
        <Card key={id} gap="sm">
          <Inline gap="xs">
            <Stack fill gap="xxs">
              <Text variant="bodyStrong">{name}</Text>
              <Text tabular variant="caption">
                {index < lineSubtotals.length ? formatMoney(lineSubtotals[index]) : '—'}
              </Text>
            </Stack>
            <IconButton
              icon="trash-can-outline"
              variant="plain"
              label={`Remove ${name}`}
              onPress={() => remove(index)}
            />
          </Inline>
          <Inline gap="md" align="flex-start">
            <View style={styles.qty}>
              <FormIntegerField
                control={control}
                name={`lines.${index}.qty`}
                label="Quantity"
                aria-label={`Quantity of ${name}`}
              />
            </View>
            <View style={styles.price}>
              <FormAmountField
                control={control}
                name={`lines.${index}.unitPrice`}
                label="Price each"
                aria-label={`Price each of ${name}`}
              />
            </View>
          </Inline>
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

const styles = StyleSheet.create({
  qty: { flex: 2 },
  price: { flex: 3 },
});
