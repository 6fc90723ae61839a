export type DecimalParseResult =
  | { status: 'valid'; whole: string; fraction: string }
  /** `1,250` and `1.250` are 1250 in one locale and 1.25 in another. */
  | { status: 'ambiguous'; digits: string }
  | { status: 'empty' | 'negative' | 'invalid' };

const UNIT_SYMBOLS = /^[$€£¥]|[$€£¥%]$/g;
const PLAIN_NUMBER = /^(\d*)(?:\s*[.,]\s*(\d*))?$/;
const AMBIGUOUS_NUMBER = /^[1-9]\d{0,2}[.,]\d{3}$/;
/** Groups of three digits with one separator, then optionally a different decimal separator. */
const GROUPED_NUMBER = /^([1-9]\d{0,2}([.,\s])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;

function createValidResult(whole = '', fraction = ''): DecimalParseResult {
  if (whole === '' && fraction === '') {
    return { status: 'invalid' };
  }
  return {
    status: 'valid',
    whole: whole.replace(/\D/g, '').replace(/^0+/, '') || '0',
    fraction: fraction.replace(/0+$/, ''),
  };
}

/**
 * Parses a typed non-negative number with a decimal point or comma and optional thousands
 * separators. `fraction` has no trailing zeros. With `hasThreeDecimals`, a single separator before
 * three digits is a decimal separator, as in the tax rate `8,875`.
 */
export function parseDecimal(input: string, hasThreeDecimals = false): DecimalParseResult {
  if (input.trim() === '') {
    return { status: 'empty' };
  }
  const text = input.trim().replace(UNIT_SYMBOLS, '').trim();
  if (/^[-−]/.test(text)) {
    return { status: 'negative' };
  }
  if (!hasThreeDecimals && AMBIGUOUS_NUMBER.test(text)) {
    return { status: 'ambiguous', digits: text.replace(/\D/, '') };
  }
  const plainMatch = PLAIN_NUMBER.exec(text);
  if (plainMatch) {
    return createValidResult(plainMatch[1], plainMatch[2]);
  }
  const groupedMatch = GROUPED_NUMBER.exec(text);
  return groupedMatch ? createValidResult(groupedMatch[1], groupedMatch[3]) : { status: 'invalid' };
}
