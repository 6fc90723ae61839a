import { z } from 'zod';

import { createOptionalTextSchema, MAX_REASON_LENGTH } from '../forms';

/** `today` is the store's date. */
export function createTimeOffFormSchema(today: string) {
  return z
    .object({
      type: z.enum(['fullDay', 'hours']),
      date: z.string().refine(date => date >= today, 'Choose today or a later date'),
      startTime: z.string(),
      endTime: z.string(),
      reason: createOptionalTextSchema(MAX_REASON_LENGTH),
    })
    .superRefine(({ type, startTime, endTime }, context) => {
      if (type === 'fullDay') {
        return;
      }
      if (startTime === '') {
        context.addIssue({ code: 'custom', path: ['startTime'], message: 'Choose a start time' });
      }
      if (endTime <= startTime) {
        const message = endTime === '' ? 'Choose an end time' : 'End time must be after start time';
        context.addIssue({ code: 'custom', path: ['endTime'], message });
      }
    })
    .transform(({ startTime, endTime, ...values }) =>
      values.type === 'hours' ? { ...values, startTime, endTime } : values,
    );
}

export type TimeOffFormInput = z.input<ReturnType<typeof createTimeOffFormSchema>>;
