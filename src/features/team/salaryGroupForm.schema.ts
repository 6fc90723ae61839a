import { z } from 'zod';

import {
  createAmountSchema,
  createPercentSchema,
  createRequiredTextSchema,
  formatPercentInput,
} from '../forms';
import type { SalaryGroup, SalaryGroupUpdate } from './team.service';

export function createSalaryGroupFormSchema(currencyDigits: number) {
  return z.object({
    name: createRequiredTextSchema('Enter a name'),
    hourlyRate: createAmountSchema({
      fractionDigits: currencyDigits,
      requiredMessage: 'Enter a rate, or 0',
    }),
    commissionPct: createPercentSchema({ requiredMessage: 'Enter a percentage, or 0' }),
    effectiveDate: z.string(),
  });
}

export type SalaryGroupFormValues = z.output<ReturnType<typeof createSalaryGroupFormSchema>>;

export function getSalaryGroupFormValues(
  group: SalaryGroup | undefined,
  today: string,
): SalaryGroupFormValues {
  return {
    name: group?.name ?? '',
    hourlyRate: group?.hourlyRate ?? '',
    commissionPct: group ? formatPercentInput(group.commissionPct) : '',
    effectiveDate: today,
  };
}

/** A rename sends no rates, so it adds nothing to the rate history. */
export function getSalaryGroupChanges(
  initial: SalaryGroupFormValues,
  { name, ...rate }: SalaryGroupFormValues,
): SalaryGroupUpdate {
  const isRateChanged =
    rate.hourlyRate !== initial.hourlyRate ||
    formatPercentInput(rate.commissionPct) !== initial.commissionPct ||
    rate.effectiveDate !== initial.effectiveDate;
  return { ...(name !== initial.name && { name }), ...(isRateChanged && rate) };
}
