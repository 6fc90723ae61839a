import { z } from 'zod';

import { formatPercent, groupThousands } from '../../core/format';
import { parseDecimal } from './parseDecimal';

// The server's limits for a reason, a name, a percentage and an amount.
export const MAX_REASON_LENGTH = 200;
const PERCENT_FRACTION_DIGITS = 4;
const DEFAULT_MAX_TEXT_LENGTH = 80;
const DEFAULT_MAX_AMOUNT = 9_999_999.99;
const DEFAULT_MAX_INTEGER = 999_999;

function createTextSchema(maxLength: number) {
  return z.string().trim().max(maxLength, `Use ${maxLength} characters or fewer`);
}

/** Trimmed text. `requiredMessage` says what to enter, e.g. "Enter a name". */
export function createRequiredTextSchema(
  requiredMessage: string,
  maxLength = DEFAULT_MAX_TEXT_LENGTH,
) {
  return createTextSchema(maxLength).min(1, requiredMessage);
}

/** Trimmed text, or null when the field is blank. */
export function createOptionalTextSchema(maxLength = DEFAULT_MAX_TEXT_LENGTH) {
  return createTextSchema(maxLength).transform(text => text || null);
}

/** A trimmed email address. */
export function createEmailSchema() {
  return z
    .string()
    .trim()
    .min(1, 'Enter an email address')
    .pipe(z.email('Enter an address like name@example.com'));
}

type NumberRules = {
  requiredMessage: string;
  invalidMessage: string;
  fractionDigits: number;
  max: number;
  isZeroAllowed: boolean;
  hasThreeDecimals: boolean;
};

/** Outputs a decimal string with exactly `fractionDigits` decimal places. */
function createNumberSchema(rules: NumberRules) {
  const { fractionDigits, max } = rules;
  const precisionMessage =
    fractionDigits === 0 ? 'Enter a whole number' : `Use at most ${fractionDigits} decimal places`;

  return z.string().transform((text, context) => {
    const rejectText = (message: string) => {
      context.addIssue({ code: 'custom', message });
      return z.NEVER;
    };

    const result = parseDecimal(text, rules.hasThreeDecimals);
    switch (result.status) {
      case 'empty':
        return rejectText(rules.requiredMessage);
      case 'invalid':
        return rejectText(rules.invalidMessage);
      case 'negative':
        return rejectText('This can’t be negative');
      case 'ambiguous':
        return rejectText(
          fractionDigits === 0
            ? `Did you mean ${result.digits}? Type it that way`
            : `Did you mean ${result.digits}? Type it that way, or use at most ${fractionDigits} decimal places`,
        );
    }

    const { whole, fraction } = result;
    if (fraction.length > fractionDigits) {
      return rejectText(precisionMessage);
    }
    const decimal =
      fractionDigits === 0 ? whole : `${whole}.${fraction.padEnd(fractionDigits, '0')}`;
    if (Number(decimal) > max) {
      return rejectText(`Enter ${groupThousands(String(max))} or less`);
    }
    if (Number(decimal) === 0 && !rules.isZeroAllowed) {
      return rejectText('Enter more than 0');
    }
    return decimal;
  });
}

type NumberOptions = Partial<Pick<NumberRules, 'requiredMessage' | 'max' | 'isZeroAllowed'>>;
type DecimalOptions = NumberOptions & { fractionDigits?: number };

/** Typed money to the API's decimal string. Pass the store's `currencyDigits` as `fractionDigits`. */
export function createAmountSchema({ fractionDigits = 2, ...options }: DecimalOptions = {}) {
  return createNumberSchema({
    requiredMessage: 'Enter an amount',
    invalidMessage: 'Enter an amount like 12.50',
    max: DEFAULT_MAX_AMOUNT,
    isZeroAllowed: true,
    hasThreeDecimals: fractionDigits >= 3,
    fractionDigits,
    ...options,
  });
}

/** As `createAmountSchema`, but a blank field is zero. */
export function createOptionalAmountSchema(options?: DecimalOptions) {
  return z
    .string()
    .transform(text => text.trim() || '0')
    .pipe(createAmountSchema(options));
}

/** A typed percentage from 0 to 100 to the API's decimal string. */
export function createPercentSchema(options?: DecimalOptions) {
  return createNumberSchema({
    requiredMessage: 'Enter a percentage',
    invalidMessage: 'Enter a percentage like 7.5',
    max: 100,
    isZeroAllowed: true,
    hasThreeDecimals: true,
    fractionDigits: PERCENT_FRACTION_DIGITS,
    ...options,
  });
}

/** The API's decimal string to the text of a percent field: `'25.00'` gives `25`. */
export function formatPercentInput(percent: string): string {
  return formatPercent(percent, PERCENT_FRACTION_DIGITS).replace('%', '');
}

/** A typed non-negative whole number to a `number`. */
export function createIntegerSchema(options?: NumberOptions) {
  return createNumberSchema({
    requiredMessage: 'Enter a number',
    invalidMessage: 'Enter a whole number',
    max: DEFAULT_MAX_INTEGER,
    isZeroAllowed: true,
    hasThreeDecimals: false,
    fractionDigits: 0,
    ...options,
  }).transform(Number);
}
