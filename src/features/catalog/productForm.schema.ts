import { z } from 'zod';

import { isZero, parseScaledInteger } from '../../core/format';
import {
  createAmountSchema,
  createIntegerSchema,
  createOptionalAmountSchema,
  createRequiredTextSchema,
} from '../forms';
import type { Product } from './catalog.service';

/**
 * A stock field that equals `storedStock` is left out of the output. The server then keeps its own
 * count, which a sale may have changed since, and which may be negative.
 */
export function createProductSchema(fractionDigits: number, storedStock: string) {
  const commonSchema = z.object({
    name: createRequiredTextSchema('Enter a name'),
    category: createRequiredTextSchema('Enter or choose a category'),
    price: createAmountSchema({ fractionDigits, requiredMessage: 'Enter a price' }),
    minPrice: createOptionalAmountSchema({ fractionDigits }),
    cost: createOptionalAmountSchema({ fractionDigits }),
    taxable: z.boolean(),
    commissionable: z.boolean(),
    active: z.boolean(),
  });

  return z
    .discriminatedUnion('productType', [
      commonSchema.extend({
        productType: z.literal('service'),
        stock: z.string().transform(() => undefined),
      }),
      commonSchema.extend({
        productType: z.literal('retail'),
        stock: z
          .string()
          .transform(text => (text.trim() === storedStock ? undefined : text))
          .pipe(createIntegerSchema().optional()),
      }),
    ])
    .refine(
      ({ price, minPrice }) =>
        parseScaledInteger(minPrice, fractionDigits) <= parseScaledInteger(price, fractionDigits),
      { path: ['minPrice'], message: 'Can’t be above the price' },
    );
}

export type ProductFormValues = z.input<ReturnType<typeof createProductSchema>>;
export type ProductFormOutput = z.output<ReturnType<typeof createProductSchema>>;

const NEW_PRODUCT_VALUES: ProductFormValues = {
  name: '',
  category: '',
  productType: 'service',
  price: '',
  minPrice: '',
  cost: '',
  stock: '',
  taxable: true,
  commissionable: true,
  active: true,
};

export function getProductFormValues(product: Product | undefined): ProductFormValues {
  if (!product) {
    return NEW_PRODUCT_VALUES;
  }
  return {
    name: product.name,
    category: product.category,
    productType: product.productType,
    price: product.price,
    minPrice: isZero(product.minPrice) ? '' : product.minPrice,
    cost: isZero(product.cost) ? '' : product.cost,
    stock: String(product.stock ?? ''),
    taxable: product.taxable,
    commissionable: product.commissionable,
    active: product.active,
  };
}
