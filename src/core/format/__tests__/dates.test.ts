import {
  addDays,
  createDateFormatter,
  formatCompactTime,
  formatTime,
  getClockOffset,
  getStoreTimestamp,
  getWeekStart,
  listDates,
} from '..';

const dates = createDateFormatter('2027-01-08');

test.each([
  ['2027-01-04', '2027-01-17', 'Jan 4 – 17'],
  ['2027-01-25', '2027-02-07', 'Jan 25 – Feb 7'],
  ['2026-12-28', '2027-01-03', 'Dec 28 – Jan 3'],
  ['2025-12-29', '2026-01-04', 'Dec 29 – Jan 4, 2026'],
  ['2026-01-04', '2027-01-03', 'Jan 4, 2026 – Jan 3, 2027'],
  ['2026-12-01', '2026-12-31', 'Dec 1 – 31, 2026'],
  ['2027-01-08', '2027-01-08', 'Jan 8'],
])('formatDateRange formats %s to %s as %s', (startDate, endDate, expected) => {
  expect(dates.formatDateRange(startDate, endDate)).toBe(expected);
});

test.each([
  ['2027-01-08T23:59:00-05:00', 'Today, 11:59\u00A0PM'],
  ['2027-01-07T00:05:00+09:00', 'Yesterday, 12:05\u00A0AM'],
  ['2027-01-09T10:00:00-05:00', 'Tomorrow, 10:00\u00A0AM'],
  ['2026-12-22T14:18:00-05:00', 'Dec 22, 2026, 2:18\u00A0PM'],
])('formatDateTime shows the wall clock of %s as %s', (timestamp, expected) => {
  expect(dates.formatDateTime(timestamp)).toBe(expected);
});

test('formatTime accepts a local time', () => {
  expect(formatTime('14:00')).toBe('2:00\u00A0PM');
});

test.each([
  ['09:00', '9a'],
  ['17:30', '5:30p'],
])('formatCompactTime formats %s as %s', (time, expected) => {
  expect(formatCompactTime(time)).toBe(expected);
});

test('addDays crosses the start of daylight saving', () => {
  expect(addDays('2027-03-08', 7)).toBe('2027-03-15');
});

test.each([
  [0, '2026-12-28'],
  [6, '2027-01-03'],
])('getWeekStart of a Sunday with firstWeekday %d is %s', (firstWeekday, expected) => {
  expect(getWeekStart('2027-01-03', firstWeekday)).toBe(expected);
});

test('listDates includes both ends', () => {
  expect(listDates('2026-12-31', '2027-01-02')).toEqual(['2026-12-31', '2027-01-01', '2027-01-02']);
});

test('the store clock advances from the server time when the phone clock is wrong', () => {
  const phoneTime = Date.parse('2020-06-01T00:00:00Z');
  const clockOffsetMs = getClockOffset('2027-01-08T23:59:00-05:00', phoneTime);

  expect(getStoreTimestamp(phoneTime + 120_000, clockOffsetMs)).toBe('2027-01-09T00:01:00');
});
