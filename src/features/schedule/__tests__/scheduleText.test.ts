import { buildUpcomingShift } from '../../../../dev/fixtures/schedule.fixtures';
import { createDateFormatter } from '../../../core/format';
import { describeNextShift } from '../scheduleText';

test.each([
  ['2027-01-08T14:41:00-05:00', 'Next: Tomorrow, 10:00\u00A0AM'],
  ['2027-01-09T10:00:00-05:00', 'On shift until 6:00\u00A0PM'],
  ['2027-01-09T18:00:00-05:00', 'No upcoming shifts'],
])('at %s the next shift reads "%s"', (now, expected) => {
  const formatter = createDateFormatter(now.slice(0, 10));

  expect(describeNextShift([buildUpcomingShift()], Date.parse(now), formatter)).toBe(expected);
});
