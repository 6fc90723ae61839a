import { useQueryClient, type QueryKey } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { PeriodStepper } from '../../../ui';
import { useFormatters } from '../../common';
import type { PayPeriod } from '../payroll.service';
import { formatPeriodStatus } from '../payrollStatus';

interface PayPeriodStepperProps {
  /** The selected day. Undefined selects the current pay period. */
  date: string | undefined;
  /** Undefined until it loads. Only the server knows a period's bounds. */
  period: PayPeriod | undefined;
  /** The key of the screen's query when `date` is undefined. */
  currentPeriodKey: QueryKey;
  onChange: (date: string | undefined) => void;
}

export function PayPeriodStepper({
  date,
  period,
  currentPeriodKey,
  onChange,
}: PayPeriodStepperProps): ReactElement {
  const queryClient = useQueryClient();
  const formatters = useFormatters();

  function selectNextPeriod(): void {
    // The current period is selected without a date, so that its cached data also opens offline.
    const currentPeriod = queryClient.getQueryData<PayPeriod>(currentPeriodKey);
    const nextDate = period?.nextDate ?? undefined;
    onChange(nextDate === currentPeriod?.startDate ? undefined : nextDate);
  }

  return (
    <PeriodStepper
      label={period ? formatters.formatDateRange(period.startDate, period.endDate) : 'Pay period'}
      caption={
        period
          ? formatPeriodStatus(period, formatters)
          : `Includes ${date ? formatters.formatDate(date) : 'today'}`
      }
      unit="pay period"
      onPrevious={() => onChange(period?.previousDate)}
      onNext={selectNextPeriod}
      isPreviousDisabled={!period}
      isNextDisabled={date === undefined || period?.nextDate === null}
    />
  );
}
