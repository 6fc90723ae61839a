import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { usePagedQuery, type PagedQuery } from '../../core/queries';
import { ROOTS_BY_EVENT } from '../../core/realtime';
import { useCreationId, useWriteMutation, type WriteMutation } from '../common';
import { timeOffKeys } from './timeOff.keys';
import {
  cancelTimeOff,
  decideTimeOff,
  listPendingTimeOff,
  listTimeOff,
  requestTimeOff,
  type TimeOffDecision,
  type TimeOffFilter,
  type TimeOffRequest,
  type TimeOffValues,
} from './timeOff.service';

/** Latest date first. */
export function useTimeOffRequests(filter: TimeOffFilter = {}): PagedQuery<TimeOffRequest> {
  return usePagedQuery({
    queryKey: timeOffKeys.list(filter),
    fetchPage: cursor => listTimeOff({ ...filter, cursor }),
  });
}

/** The store's unanswered requests, earliest date first. Managers only. */
export function usePendingTimeOff(): UseQueryResult<TimeOffRequest[]> {
  return useQuery({ queryKey: timeOffKeys.pending, queryFn: listPendingTimeOff });
}

export function usePendingTimeOffCount(): number {
  return usePendingTimeOff().data?.length ?? 0;
}

export function useRequestTimeOff(): WriteMutation<TimeOffRequest, TimeOffValues> {
  const getId = useCreationId();

  return useWriteMutation({
    mutationFn: values => requestTimeOff(getId(values), values),
    invalidates: ROOTS_BY_EVENT['timeoff.created'],
    successMessage: 'Request sent',
    errorDisplay: 'inline',
  });
}

export function useCancelTimeOff(id: string): WriteMutation<TimeOffRequest> {
  return useWriteMutation({
    mutationFn: () => cancelTimeOff(id),
    invalidates: ROOTS_BY_EVENT['timeoff.cancelled'],
    successMessage: 'Request cancelled',
    errorMessages: { time_off_not_pending: 'Your manager has already answered this request.' },
  });
}

export function useDecideTimeOff(id: string): WriteMutation<TimeOffRequest, TimeOffDecision> {
  return useWriteMutation({
    mutationFn: decision => decideTimeOff(id, decision),
    invalidates: ROOTS_BY_EVENT['timeoff.answered'],
    successMessage: ({ status }) =>
      status === 'approved' ? 'Time off approved' : 'Time off declined',
    errorMessages: { time_off_not_pending: 'This request was cancelled.' },
  });
}
