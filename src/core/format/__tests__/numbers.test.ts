import { formatCount, formatDuration, formatPercent } from '../numbers';

test.each([
  [0, '0h'],
  [45, '45m'],
  [480, '8h'],
  [1890, '31h 30m'],
])('formatDuration formats %d minutes as %s', (minutes, expected) => {
  expect(formatDuration(minutes)).toBe(expected);
});

test.each([
  ['25.00', '25%'],
  ['100', '100%'],
  ['8.875', '8.875%'],
  ['0.000', '0%'],
])('formatPercent formats %s as %s', (percent, expected) => {
  expect(formatPercent(percent)).toBe(expected);
});

test('formatPercent rounds to maxDigitCount', () => {
  expect(formatPercent('19.5', 0)).toBe('20%');
});

test.each([
  [1, '1 item'],
  [0, '0 items'],
  [1204, '1,204 items'],
])('formatCount formats %d as %s', (count, expected) => {
  expect(formatCount(count, 'item')).toBe(expected);
});
