import type { Schema } from '../../core/api';
import { ROOTS_BY_EVENT } from '../../core/realtime';
import { useRetryableCreate, useWriteMutation, type WriteMutation } from '../common';
import {
  copyPreviousWeek,
  createShift,
  deleteShift,
  publishWeek,
  updateShift,
  type CopyWeekResult,
  type Shift,
  type ShiftValues,
} from './schedule.service';

/** Every schedule write starts in a sheet, which shows its own errors. */
const SHEET_OPTIONS = {
  invalidates: ROOTS_BY_EVENT['shift.updated'],
  errorDisplay: 'inline',
} as const;

/** Creates a shift when `shiftId` is undefined. */
export function useSaveShift(shiftId: string | undefined): WriteMutation<Shift, ShiftValues> {
  const createNewShift = useRetryableCreate(createShift, updateShift);

  return useWriteMutation({
    ...SHEET_OPTIONS,
    mutationFn: values => (shiftId ? updateShift(shiftId, values) : createNewShift(values)),
  });
}

export function useDeleteShift(): WriteMutation<void, string> {
  return useWriteMutation({
    ...SHEET_OPTIONS,
    mutationFn: deleteShift,
    successMessage: 'Shift deleted',
  });
}

export function useCopyWeek(): WriteMutation<CopyWeekResult, string> {
  return useWriteMutation({ ...SHEET_OPTIONS, mutationFn: copyPreviousWeek });
}

export function usePublishWeek(): WriteMutation<Schema<'PublishResult'>, string> {
  return useWriteMutation({
    ...SHEET_OPTIONS,
    mutationFn: publishWeek,
    successMessage: 'Week published',
  });
}
