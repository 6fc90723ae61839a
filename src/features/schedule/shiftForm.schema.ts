import { z } from 'zod';

import { createOptionalTextSchema } from '../forms';
import type { Shift, ShiftSuggestion, WeekRow } from './schedule.service';

export const MAX_NOTE_LENGTH = 80;

const DEFAULT_TIMES: ShiftSuggestion = { startTime: '09:00', endTime: '17:00', note: null };
const EMPTY_TIMES: ShiftSuggestion = { startTime: '', endTime: '', note: null };

export const shiftFormSchema = z.object({
  userId: z.string(),
  date: z.string(),
  startTime: z.string().min(1, 'Choose a start time'),
  endTime: z.string().min(1, 'Choose an end time'),
  note: createOptionalTextSchema(MAX_NOTE_LENGTH),
});

export type ShiftFormInput = z.input<typeof shiftFormSchema>;

/** A new shift starts with the person's usual times, unless they already work that day. */
export function getShiftFormDefaults(row: WeekRow, date: string, shift?: Shift): ShiftFormInput {
  const isScheduled = row.shifts.some(other => other.date === date);
  const { startTime, endTime, note } =
    shift ?? (isScheduled ? EMPTY_TIMES : (row.suggestions[0] ?? DEFAULT_TIMES));
  return { userId: row.person.id, date, startTime, endTime, note: note ?? '' };
}
