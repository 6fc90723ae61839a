import { z } from 'zod';

import { getTimePart } from '../../core/format';
import { createRequiredTextSchema, MAX_REASON_LENGTH } from '../forms';
import type { Timecard } from './timecards.service';
import { isFlagged, isOnTheClock } from './timecardText';

const MINUTES_PER_DAY = 24 * 60;

export const reviewFormSchema = z.object({
  reason: createRequiredTextSchema('Enter a reason', MAX_REASON_LENGTH),
});

const baseFormSchema = reviewFormSchema
  .extend({
    userId: z.string().min(1, 'Choose a person'),
    date: z.string(),
    startTime: z.string().min(1, 'Choose a time'),
    endTime: z.string(),
  })
  .refine(({ startTime, endTime }) => endTime === '' || endTime !== startTime, {
    path: ['endTime'],
    message: 'Must differ from the clock-in',
  });

export type TimecardFormValues = z.infer<typeof baseFormSchema>;

export const addFormSchema = baseFormSchema.refine(({ endTime }) => endTime !== '', {
  path: ['endTime'],
  message: 'Choose a time',
});

/**
 * The clock-out starts empty when it is flagged, since it is probably wrong, and when it is a day
 * or more after the clock-in, which a time without a date cannot express.
 */
export function getCorrectionDefaults(timecard: Timecard): TimecardFormValues {
  const { person, date, clockIn, clockOut, minutes } = timecard;
  const keepsClockOut = clockOut !== null && !isFlagged(timecard) && minutes < MINUTES_PER_DAY;
  return {
    userId: person.id,
    date,
    startTime: getTimePart(clockIn),
    endTime: keepsClockOut ? getTimePart(clockOut) : '',
    reason: '',
  };
}

/** Only someone who is still on the clock may be left without a clock-out. */
export function createCorrectionSchema(timecard: Timecard): typeof baseFormSchema {
  const defaults = getCorrectionDefaults(timecard);
  return (isOnTheClock(timecard) ? baseFormSchema : addFormSchema).refine(
    ({ date, startTime, endTime }) =>
      date !== defaults.date || startTime !== defaults.startTime || endTime !== defaults.endTime,
    { path: ['endTime'], message: 'Change the day or a time' },
  );
}
