import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { createId } from '../../../core/api';
import { EqualColumns, RowGroup, Stack, Text } from '../../../ui';
import type { ScreenQuery } from '../../common';
import {
  FormAmountField,
  FormIntegerField,
  FormScreen,
  FormSegmentedField,
  FormSwitchRow,
  FormTextField,
} from '../../forms';
import type { Product } from '../catalog.service';
import { useProductForm } from '../useProductForm';
import { useSaveProduct } from '../useProducts';
import { CategoryField } from './CategoryField';

const PRODUCT_TYPE_OPTIONS = [
  { value: 'service', label: 'Service' },
  { value: 'retail', label: 'Retail' },
];

interface ProductFormProps {
  /** Undefined adds a product. */
  product: Product | undefined;
  categories: string[];
  queries: ScreenQuery[];
}

export function ProductForm({ product, categories, queries }: ProductFormProps): ReactElement {
  const [newProductId] = useState(createId);
  const save = useSaveProduct(product?.id ?? newProductId);
  const form = useProductForm(product);
  const { control, setFocus } = form;
  const isRetail = useWatch({ control, name: 'productType' }) === 'retail';
  const isStockDiscarded = !isRetail && Boolean(product?.stock);

  return (
    <FormScreen
      form={form}
      queries={queries}
      title={product ? 'Edit product' : 'New product'}
      submitLabel={product ? 'Save changes' : 'Add product'}
      offlineMessage="Reconnect to save"
      onSubmit={save.mutateAsync}
    >
      <FormSegmentedField
        control={control}
        name="productType"
        label="Type"
        isLabelHidden
        options={PRODUCT_TYPE_OPTIONS}
        hint={isStockDiscarded ? 'Services have no stock, so saving clears the count.' : undefined}
      />
      <FormTextField
        control={control}
        name="name"
        label="Name"
        autoCapitalize="words"
        onNext={() => setFocus('category')}
      />
      <CategoryField form={form} categories={categories} />
      <Stack gap="xs">
        <EqualColumns minColumnWidth={130}>
          <FormAmountField
            control={control}
            name="price"
            label="Price"
            deps={['minPrice']}
            onNext={() => setFocus('minPrice')}
          />
          <FormAmountField
            control={control}
            name="minPrice"
            label="Minimum price"
            placeholder="None"
            onNext={() => setFocus('cost')}
          />
        </EqualColumns>
        <Text variant="caption">A sale below the minimum needs a manager’s approval.</Text>
      </Stack>
      <EqualColumns minColumnWidth={130}>
        <FormAmountField
          control={control}
          name="cost"
          label="Cost"
          placeholder="0"
          hint={isRetail ? 'What you pay for one' : 'Supplies used, for the profit report'}
          onNext={isRetail ? () => setFocus('stock') : undefined}
        />
        {isRetail && (
          <FormIntegerField
            control={control}
            name="stock"
            label="In stock"
            placeholder="0"
            hint="Sales update this"
          />
        )}
      </EqualColumns>
      <RowGroup>
        <FormSwitchRow
          control={control}
          name="taxable"
          title="Taxable"
          subtitle="Sales tax is added"
        />
        <FormSwitchRow
          control={control}
          name="commissionable"
          title="Earns commission"
          subtitle="Counts toward the seller’s commission"
        />
        <FormSwitchRow
          control={control}
          name="active"
          title="Active"
          subtitle="Offered at the register"
        />
      </RowGroup>
    </FormScreen>
  );
}
