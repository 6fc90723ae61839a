import type { UseQueryResult } from '@tanstack/react-query';

import { useScreenQuery } from '../../core/queries';
import { ROOTS_BY_EVENT } from '../../core/realtime';
import { useWriteMutation, type WriteMutation } from '../common';
import { payrollKeys } from './payroll.keys';
import {
  closePayPeriod,
  fetchPayroll,
  fetchPreviousPayroll,
  type Payroll,
} from './payroll.service';
import { isAwaitingClose } from './payrollStatus';

export function usePayroll(date?: string): UseQueryResult<Payroll> {
  return useScreenQuery({ queryKey: payrollKeys.period(date), queryFn: () => fetchPayroll(date) });
}

/** Returns the pay period before that of `date`, null if it needs no closing, undefined if unknown. */
export function useUnclosedPreviousPayroll(date?: string): Payroll | null | undefined {
  const { data } = useScreenQuery({
    queryKey: payrollKeys.previousPeriod(date),
    queryFn: () => fetchPreviousPayroll(date),
  });
  return data && (isAwaitingClose(data) ? data : null);
}

export function useClosePayPeriod(): WriteMutation<Payroll, string> {
  return useWriteMutation({
    mutationFn: closePayPeriod,
    invalidates: ROOTS_BY_EVENT['pay.updated'],
    successMessage: 'Pay period closed',
    errorDisplay: 'inline',
    errorMessages: {
      flagged_timecards: 'A timecard was just flagged. Correct or confirm it first.',
      pay_period_not_ended: 'This pay period hasn’t ended yet.',
    },
  });
}
