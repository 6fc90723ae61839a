import { z } from 'zod';

import { addDays, addMonths } from '../../core/format';
import { createAmountSchema, createIntegerSchema, createRequiredTextSchema } from '../forms';
import type { BonusRule } from './bonuses.service';

const TARGET_OPTIONS = { requiredMessage: 'Enter a goal', isZeroAllowed: false };

export function createBonusRuleSchema(fractionDigits: number) {
  const commonSchema = z.object({
    name: createRequiredTextSchema('Enter a name'),
    amount: createAmountSchema({ fractionDigits, isZeroAllowed: false }),
    start: z.string(),
    end: z.string(),
    appliesTo: z.array(z.string()),
  });

  return z
    .discriminatedUnion('metric', [
      commonSchema.extend({
        metric: z.enum(['sales', 'productSales']),
        target: createAmountSchema({ ...TARGET_OPTIONS, fractionDigits }),
      }),
      commonSchema.extend({
        metric: z.literal('serviceCount'),
        target: createIntegerSchema(TARGET_OPTIONS).transform(String),
      }),
    ])
    .refine(({ start, end }) => start <= end, {
      path: ['end'],
      message: 'The last day can’t be before the first',
    });
}

export type BonusRuleFormValues = z.input<ReturnType<typeof createBonusRuleSchema>>;

/** A new rule runs for one month from `today`, for everyone. */
export function getBonusRuleFormValues(
  rule: BonusRule | undefined,
  today: string,
): BonusRuleFormValues {
  if (!rule) {
    const end = addDays(addMonths(today, 1), -1);
    return { name: '', metric: 'sales', target: '', amount: '', start: today, end, appliesTo: [] };
  }
  const { name, metric, amount, start, end, appliesTo } = rule;
  const target = metric === 'serviceCount' ? String(Number(rule.target)) : rule.target;
  return { name, metric, target, amount, start, end, appliesTo };
}
