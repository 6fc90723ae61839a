import { buildShift } from '../../../../dev/fixtures/schedule.fixtures';
import { findOverlappingShifts } from '../findOverlappingShifts';

test.each([
  ['08:00', '10:00', 0],
  ['08:00', '10:01', 1],
  ['17:59', '20:00', 1],
  ['18:00', '20:00', 0],
])('%s–%s overlaps a 10:00–18:00 shift %i times', (startTime, endTime, expectedCount) => {
  const period = { type: 'hours', date: '2027-01-09', startTime, endTime } as const;

  expect(findOverlappingShifts([buildShift()], period)).toHaveLength(expectedCount);
});

test.each([
  ['2027-01-10T00:00:00-05:00', 0],
  ['2027-01-10T02:00:00-05:00', 1],
])('a full day overlaps an earlier shift that ends at %s %i times', (end, expectedCount) => {
  const period = { type: 'fullDay', date: '2027-01-10', startTime: '', endTime: '' } as const;

  expect(findOverlappingShifts([buildShift({ end })], period)).toHaveLength(expectedCount);
});
