import { useEffect } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import { useSession } from '../../stores/session.store';
import { useZodForm } from '../forms';
import type { Product } from './catalog.service';
import {
  createProductSchema,
  getProductFormValues,
  type ProductFormOutput,
  type ProductFormValues,
} from './productForm.schema';

export type ProductFormApi = UseFormReturn<ProductFormValues, unknown, ProductFormOutput>;

/** The stock field follows `product.stock` as sales change it, until the manager edits that field. */
export function useProductForm(product: Product | undefined): ProductFormApi {
  const { store } = useSession();
  const storedValues = getProductFormValues(product);
  const storedStock = storedValues.stock;
  const form = useZodForm(createProductSchema(store.currencyDigits, storedStock), storedValues);
  const { resetField } = form;
  const isStockEdited = Boolean(form.formState.dirtyFields.stock);

  useEffect(() => {
    if (!isStockEdited) {
      resetField('stock', { defaultValue: storedStock });
    }
  }, [isStockEdited, resetField, storedStock]);

  return form;
}
