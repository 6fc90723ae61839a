const DECIMAL_PATTERN = /^([+-]?)(\d+)(?:\.(\d+))?$/;

/** Returns `decimal` × 10^`digitCount`, rounded half-up: `('12.345', 2)` gives `1235n`. */
export function parseScaledInteger(decimal: string, digitCount: number): bigint {
  const match = DECIMAL_PATTERN.exec(decimal);
  if (!match) {
    throw new RangeError(`decimal must be a plain decimal string, received "${decimal}"`);
  }
  const [, sign, whole = '', fraction = ''] = match;
  const truncated = BigInt(whole + fraction.padEnd(digitCount, '0').slice(0, digitCount));
  const magnitude = fraction.charAt(digitCount) >= '5' ? truncated + 1n : truncated;
  return sign === '-' ? -magnitude : magnitude;
}

/** The inverse of `parseScaledInteger`: `(-1235n, 2)` gives `'-12.35'`. */
export function formatScaledInteger(value: bigint, digitCount: number): string {
  const digits = (value < 0n ? -value : value).toString().padStart(digitCount + 1, '0');
  const pointIndex = digits.length - digitCount;
  const fraction = digitCount > 0 ? `.${digits.slice(pointIndex)}` : '';
  return `${value < 0n ? '-' : ''}${digits.slice(0, pointIndex)}${fraction}`;
}

/** `'1234567.891'` gives `'1,234,567.891'`. */
export function groupThousands(decimal: string): string {
  return decimal.replace(/\d+/, whole => whole.replace(/\B(?=(\d{3})+$)/g, ','));
}

export function isZero(decimal: string): boolean {
  return !/[1-9]/.test(decimal);
}
