import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { isZero } from '../../core/format';
import {
  createAmountSchema,
  createEmailSchema,
  createIntegerSchema,
  createOptionalAmountSchema,
  createRequiredTextSchema,
  MAX_REASON_LENGTH,
} from '../forms';
import type { Receipt } from './receipts.types';

// The server's limits.
const MAX_QTY = 999;

const reasonSchema = createRequiredTextSchema('Enter a reason', MAX_REASON_LENGTH);

export const voidFormSchema = z.object({ reason: reasonSchema });
export const emailFormSchema = z.object({ email: createEmailSchema() });

/** The fields that determine the totals, which can be previewed before a reason is entered. */
export function createContentsSchema(fractionDigits: number) {
  const amountSchema = createAmountSchema({ fractionDigits });
  const optionalAmountSchema = createOptionalAmountSchema({ fractionDigits });
  const lineSchema = z
    .object({
      productId: z.string(),
      name: z.string(),
      qty: createIntegerSchema({ max: MAX_QTY, isZeroAllowed: false }),
      unitPrice: amountSchema,
    })
    .transform(({ productId, qty, unitPrice }) => ({ productId, qty, unitPrice }));
  const paymentSchema = z.object({
    method: z.enum(['card', 'cash', 'giftCard', 'other']),
    amount: optionalAmountSchema,
    tip: optionalAmountSchema,
  });

  return z.object({
    employeeId: z.string(),
    lines: z.array(lineSchema).min(1, 'Add an item, or void the receipt instead'),
    discount: optionalAmountSchema,
    payments: z.array(paymentSchema),
  });
}

/** A payment that was left blank is dropped. */
export function createEditFormSchema(fractionDigits: number) {
  return createContentsSchema(fractionDigits)
    .extend({ reason: reasonSchema })
    .transform(values => ({
      ...values,
      payments: values.payments.filter(({ amount, tip }) => !isZero(amount) || !isZero(tip)),
    }));
}

type EditFormSchema = ReturnType<typeof createEditFormSchema>;
export type EditFormValues = z.input<EditFormSchema>;
export type EditForm = UseFormReturn<EditFormValues, unknown, z.output<EditFormSchema>>;

function omitZero(amount: string): string {
  return isZero(amount) ? '' : amount;
}

export function getEditFormValues(receipt: Receipt): EditFormValues {
  return {
    employeeId: receipt.employeeId,
    lines: receipt.lines.map(({ productId, name, qty, unitPrice }) => ({
      productId,
      name,
      qty: String(qty),
      unitPrice,
    })),
    discount: omitZero(receipt.discount),
    payments: receipt.payments.map(payment => ({ ...payment, tip: omitZero(payment.tip) })),
    reason: '',
  };
}
