import type { Schema } from '../../core/api';
import { isZero, type MoneyFormatter } from '../../core/format';
import { getFirstName, PAYMENT_METHODS } from './receiptLabels';
import type { HistoryEntry } from './receipts.types';

type HistoryValues = Schema<'HistoryValues'>;

export interface HistoryChange {
  label: string;
  before: string;
  after: string;
}

const EDITED_PART_NAMES = [
  ['lines', 'items'],
  ['discount', 'discount'],
  ['payments', 'payments'],
  ['employeeId', 'credited employee'],
] as const;

function describeEdit(after: HistoryValues): string {
  const names = EDITED_PART_NAMES.filter(([key]) => after[key] !== null).map(([, name]) => name);
  const isListable = names.length === 1 || names.length === 2;
  return isListable ? `changed the ${names.join(' and ')}` : 'edited the receipt';
}

/** "Dana changed the payments" */
export function describeHistoryEntry({ action, actor, after }: HistoryEntry): string {
  const name = actor ? getFirstName(actor.name) : 'The register';
  switch (action) {
    case 'approved':
      return `${name} approved the price of ${after.productName}`;
    case 'declined':
      return `${name} declined the price of ${after.productName}`;
    case 'repriced':
      return `${name} rang it again`;
    case 'edited':
      return `${name} ${describeEdit(after)}`;
    case 'voided':
      return `${name} voided the receipt`;
    case 'emailed':
      return `${name} emailed a copy`;
    case 'emailFailed':
      return `${name}’s email wasn’t sent`;
  }
}

/** Returns each value that an edit or a re-pricing changed. */
export function listHistoryChanges(
  entry: HistoryEntry,
  formatMoney: MoneyFormatter['formatMoney'],
): HistoryChange[] {
  function formatPayment({ method, amount, tip }: Schema<'PaymentRead'>): string {
    const tipText = isZero(tip) ? '' : ` + ${formatMoney(tip)} tip`;
    return `${PAYMENT_METHODS[method].label} ${formatMoney(amount)}${tipText}`;
  }

  function formatValues(values: HistoryValues): Record<string, string | null | undefined> {
    return {
      Items: values.lines
        ?.map(line => `${line.qty} × ${line.name} at ${formatMoney(line.unitPrice)}`)
        .join('\n'),
      Discount: values.discount && formatMoney(values.discount),
      Total: values.total && formatMoney(values.total),
      Payments: values.payments && (values.payments.map(formatPayment).join('\n') || 'None'),
      'Credited to': values.employeeName,
    };
  }

  const afterTexts = formatValues(entry.after);
  return Object.entries(formatValues(entry.before)).flatMap(([label, before]) => {
    const after = afterTexts[label];
    return before && after ? [{ label, before, after }] : [];
  });
}
