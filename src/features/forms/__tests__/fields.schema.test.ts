import {
  createAmountSchema,
  createIntegerSchema,
  createOptionalAmountSchema,
  createOptionalTextSchema,
  createPercentSchema,
  createRequiredTextSchema,
} from '../fields.schema';

function getErrorMessage(schema, text) {
  return schema.safeParse(text).error?.issues[0].message;
}

describe('createAmountSchema', () => {
  test.each([
    ['12.50', '12.50'],
    ['12,50', '12.50'],
    ['12,5', '12.50'],
    ['12', '12.00'],
    ['12.', '12.00'],
    ['.5', '0.50'],
    ['007', '7.00'],
    ['0.500', '0.50'],
    [' 12.50 ', '12.50'],
    ['$ 12.50', '12.50'],
    ['1,250.00', '1250.00'],
    ['1.250,00', '1250.00'],
    ['1 250,00', '1250.00'],
    ['1\u202f250', '1250.00'],
    ['1,234,567', '1234567.00'],
    ['1,234,567.89', '1234567.89'],
  ])('parses %j as %s', (text, expected) => {
    expect(createAmountSchema().parse(text)).toBe(expected);
  });

  test.each(['1,250', '1.250'])('asks what the ambiguous %j means', text => {
    expect(getErrorMessage(createAmountSchema(), text)).toBe(
      'Did you mean 1250? Type it that way, or use at most 2 decimal places',
    );
  });

  test.each(['abc', '12 50', '1,2,3', '1,250,00', '12.50.1', '1e3', '.', '$'])(
    'rejects the malformed %j',
    text => {
      expect(getErrorMessage(createAmountSchema(), text)).toBe('Enter an amount like 12.50');
    },
  );

  test.each([
    [' ', 'Enter an amount'],
    ['-5', 'This can’t be negative'],
    ['0.125', 'Use at most 2 decimal places'],
    ['10000000', 'Enter 9,999,999.99 or less'],
  ])('rejects %j with "%s"', (text, expected) => {
    expect(getErrorMessage(createAmountSchema(), text)).toBe(expected);
  });

  test('rejects zero when isZeroAllowed is false', () => {
    expect(getErrorMessage(createAmountSchema({ isZeroAllowed: false }), '0,00')).toBe(
      'Enter more than 0',
    );
  });

  test('outputs no fraction for a currency without a minor unit', () => {
    expect(createAmountSchema({ fractionDigits: 0 }).parse('1250')).toBe('1250');
  });
});

test('createOptionalAmountSchema parses a blank field as zero', () => {
  expect(createOptionalAmountSchema().parse(' ')).toBe('0.00');
});

describe('createPercentSchema', () => {
  test('parses a comma before three digits as the decimal separator', () => {
    expect(createPercentSchema({ fractionDigits: 3 }).parse('8,875 %')).toBe('8.875');
  });

  test('rejects a value over 100', () => {
    expect(getErrorMessage(createPercentSchema(), '100.01')).toBe('Enter 100 or less');
  });
});

describe('createIntegerSchema', () => {
  test('outputs a number', () => {
    expect(createIntegerSchema().parse(' 12 ')).toBe(12);
  });

  test('rejects a fraction', () => {
    expect(getErrorMessage(createIntegerSchema(), '1.5')).toBe('Enter a whole number');
  });
});

describe('text schemas', () => {
  test('required text rejects whitespace', () => {
    expect(getErrorMessage(createRequiredTextSchema('Enter a name'), '  ')).toBe('Enter a name');
  });

  test('required text rejects more than maxLength characters', () => {
    expect(getErrorMessage(createRequiredTextSchema('Enter a name', 3), 'Maya')).toBe(
      'Use 3 characters or fewer',
    );
  });

  test('optional text outputs null for a blank field', () => {
    expect(createOptionalTextSchema().parse('  ')).toBeNull();
  });
});
