import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { useScreenQuery } from '../../core/queries';
import { ROOTS_BY_EVENT } from '../../core/realtime';
import { useRetryableCreate, useWriteMutation, type WriteMutation } from '../common';
import { timecardKeys } from './timecards.keys';
import {
  addTimecard,
  correctTimecard,
  listTimecards,
  reviewTimecard,
  type ReviewAction,
  type Timecard,
  type TimecardCreate,
  type TimecardList,
  type TimecardReview,
  type TimecardSelection,
  type TimecardUpdate,
} from './timecards.service';

type NewTimecard = Omit<TimecardCreate, 'id'>;

/** An open entry grows each minute, and no server event reports that. */
const OPEN_ENTRY_REFETCH_INTERVAL_MS = 60_000;

const WRITE_OPTIONS = {
  invalidates: ROOTS_BY_EVENT['timeclock.updated'],
  errorDisplay: 'inline',
} as const;

export const TIMECARD_ERROR_MESSAGES = {
  timecard_overlap: 'These times overlap another timecard of this person.',
  timecard_open: 'This timecard has no clock-out. Correct it instead.',
  timecard_deleted: 'This timecard has been deleted.',
};

export function useTimecards(selection: TimecardSelection): UseQueryResult<TimecardList> {
  return useScreenQuery({
    queryKey: timecardKeys.list(selection),
    queryFn: () => listTimecards(selection),
    refetchInterval: ({ state: { data } }) =>
      data?.items.some(item => item.clockOut === null) ? OPEN_ENTRY_REFETCH_INTERVAL_MS : false,
  });
}

/** Returns a function that shows a saved timecard at once, ahead of the refetch. */
function useReplaceCachedTimecard(): (saved: Timecard) => void {
  const queryClient = useQueryClient();

  return saved =>
    queryClient.setQueriesData<TimecardList>(
      { queryKey: timecardKeys.lists },
      list =>
        list && { ...list, items: list.items.map(item => (item.id === saved.id ? saved : item)) },
    );
}

export function useAddTimecard(): WriteMutation<Timecard, NewTimecard> {
  const addNewTimecard = useRetryableCreate<NewTimecard, Timecard>(
    (id, values) => addTimecard({ id, ...values }),
    (id, { date, startTime, endTime, reason }) =>
      correctTimecard(id, { date, startTime, endTime, reason }),
    ({ userId }) => ({ userId }),
  );

  return useWriteMutation({
    ...WRITE_OPTIONS,
    mutationFn: addNewTimecard,
    successMessage: 'Timecard added',
  });
}

export function useCorrectTimecard(timecardId: string): WriteMutation<Timecard, TimecardUpdate> {
  return useWriteMutation({
    ...WRITE_OPTIONS,
    mutationFn: values => correctTimecard(timecardId, values),
    onSuccess: useReplaceCachedTimecard(),
    successMessage: 'Timecard corrected',
  });
}

export function useReviewTimecard(
  timecardId: string,
  action: ReviewAction,
): WriteMutation<Timecard, TimecardReview> {
  return useWriteMutation({
    ...WRITE_OPTIONS,
    mutationFn: values => reviewTimecard(timecardId, action, values),
    onSuccess: useReplaceCachedTimecard(),
    successMessage: action === 'confirm' ? 'Timecard confirmed' : 'Timecard deleted',
  });
}
