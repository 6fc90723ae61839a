import { isZero } from '../../core/format';
import type { Formatters } from '../common';
import type { PayTotals } from './payroll.service';

export interface PayPart {
  label: string;
  amountText: string;
}

/** Lists the amounts that add up to `estimatedPay`. Bonuses and adjustments are left out at zero. */
export function listPayParts(
  { hourlyPay, commission, bonusTotal, adjustmentTotal }: PayTotals,
  { formatMoney, formatSignedMoney }: Formatters,
): PayPart[] {
  const parts = [
    { label: 'Hourly', amountText: formatMoney(hourlyPay) },
    { label: 'Commission', amountText: formatMoney(commission) },
  ];
  if (!isZero(bonusTotal)) {
    parts.push({ label: 'Bonuses', amountText: formatMoney(bonusTotal) });
  }
  if (!isZero(adjustmentTotal)) {
    parts.push({ label: 'Adjustments', amountText: formatSignedMoney(adjustmentTotal) });
  }
  return parts;
}
