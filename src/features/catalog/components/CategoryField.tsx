import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { ChipGroup, matchesSearchText, Stack } from '../../../ui';
import { FormTextField } from '../../forms';
import type { ProductFormApi } from '../useProductForm';

interface CategoryFieldProps {
  form: ProductFormApi;
  categories: string[];
}

/** Takes a new category as text, and offers the existing ones that match it. */
export function CategoryField({ form, categories }: CategoryFieldProps): ReactElement {
  const text = useWatch({ control: form.control, name: 'category' });
  const suggestions = categories.includes(text)
    ? categories
    : categories.filter(category => matchesSearchText(category, text));

  return (
    <Stack gap="sm">
      <FormTextField
        control={form.control}
        name="category"
        label="Category"
        placeholder={categories.length > 0 ? 'Choose or type one' : 'Such as Hair'}
        onNext={() => form.setFocus('price')}
      />
      {suggestions.length > 0 && (
        <ChipGroup
          label="Existing categories"
          options={suggestions.map(category => ({ value: category, label: category }))}
          value={text}
          onChange={category =>
            form.setValue('category', category, { shouldDirty: true, shouldValidate: true })
          }
        />
      )}
    </Stack>
  );
}
