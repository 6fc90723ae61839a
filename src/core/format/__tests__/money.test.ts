import { createMoneyFormatter } from '../money';

const dollars = createMoneyFormatter({ currency: 'USD', currencyDigits: 2 });

test.each([
  ['170.00', '$170.00'],
  ['1234567.89', '$1,234,567.89'],
  ['-12.5', '−$12.50'],
  ['0.05', '$0.05'],
  ['-0.00', '$0.00'],
  ['1.005', '$1.01'],
  ['90071992547409.93', '$90,071,992,547,409.93'],
])('formatMoney formats %s as %s', (amount, expected) => {
  expect(dollars.formatMoney(amount)).toBe(expected);
});

test.each([
  ['53.50', '+$53.50'],
  ['-53.50', '−$53.50'],
  ['0.00', '$0.00'],
])('formatSignedMoney formats %s as %s', (amount, expected) => {
  expect(dollars.formatSignedMoney(amount)).toBe(expected);
});

test('formatWholeMoney rounds half up', () => {
  expect(dollars.formatWholeMoney('999.50')).toBe('$1,000');
});

test.each([
  ['150.00', '$150'],
  ['17.50', '$17.50'],
])('formatShortMoney formats %s as %s', (amount, expected) => {
  expect(dollars.formatShortMoney(amount)).toBe(expected);
});

test('uses the symbol and digit count of the store currency', () => {
  const yen = createMoneyFormatter({ currency: 'JPY', currencyDigits: 0 });

  expect(yen.formatMoney('12000')).toBe('¥12,000');
});

test('rejects an amount that is not a decimal string', () => {
  expect(() => dollars.formatMoney('12,50')).toThrow('received "12,50"');
});
