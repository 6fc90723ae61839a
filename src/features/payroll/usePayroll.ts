import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { ROOTS_BY_EVENT } from '../../core/realtime';
import { useWriteMutation, type WriteMutation } from '../common';
import { payrollKeys } from './payroll.keys';
import { closePayPeriod, fetchPayroll, type Payroll } from './payroll.service';
import { isAwaitingClose } from './payrollStatus';

export function usePayroll(date?: string): UseQueryResult<Payroll> {
  return useQuery({ queryKey: payrollKeys.period(date), queryFn: () => fetchPayroll(date) });
}

/** Returns the pay period before `payroll` if it still has to be closed. */
export function useUnclosedPreviousPayroll(payroll: Payroll | undefined): Payroll | undefined {
  const date = payroll?.previousDate;
  const { data } = useQuery({
    queryKey: payrollKeys.period(date),
    queryFn: () => fetchPayroll(date),
    enabled: payroll !== undefined,
  });
  return payroll && data && isAwaitingClose(data) ? data : undefined;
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
