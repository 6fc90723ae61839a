import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { selectPeriod, selectPeriodDate, type Period } from '../../../stores/period.store';
import { useSession } from '../../../stores/session.store';
import { PeriodStepper, SegmentedControl, Stack } from '../../../ui';
import { useFormatters } from '../../common';
import { payKeys } from '../pay.keys';
import type { Dashboard, PaySelection } from '../pay.service';
import { formatPeriod } from '../payText';

const PERIOD_OPTIONS = [
  { value: 'today', label: 'Today' },
  { value: 'week', label: 'Week' },
  { value: 'payPeriod', label: 'Pay period' },
  { value: 'month', label: 'Month' },
] as const;

const PERIOD_UNITS: Record<Period, string> = {
  today: 'day',
  week: 'week',
  payPeriod: 'pay period',
  month: 'month',
};

interface PeriodPickerProps {
  selection: PaySelection;
  /** Undefined until it loads. Only the server knows a period's bounds. */
  dashboard: Dashboard | undefined;
}

export function PeriodPicker({ selection, dashboard }: PeriodPickerProps): ReactElement {
  const queryClient = useQueryClient();
  const formatters = useFormatters();
  const { today } = useSession();
  const { period, date } = selection;
  const unit = PERIOD_UNITS[period];

  function getLabel(): string {
    if (dashboard) {
      return formatPeriod(dashboard, formatters);
    }
    if (period === 'today' || period === 'month') {
      const day = date ?? today;
      return formatPeriod({ period, startDate: day, endDate: day }, formatters);
    }
    return `${date ? 'Earlier' : 'This'} ${unit}`;
  }

  function selectNextPeriod(): void {
    // The current period is selected without a date, so that it uses its cache and follows midnight.
    const currentPeriod = queryClient.getQueryData<Dashboard>(payKeys.dashboard({ period }));
    const nextDate = dashboard?.nextDate ?? undefined;
    selectPeriodDate(nextDate === currentPeriod?.startDate ? undefined : nextDate);
  }

  return (
    <Stack gap="xs">
      <SegmentedControl
        label="Period"
        options={PERIOD_OPTIONS}
        value={period}
        onChange={selectPeriod}
      />
      <PeriodStepper
        label={getLabel()}
        unit={unit}
        onPrevious={() => selectPeriodDate(dashboard?.previousDate)}
        onNext={selectNextPeriod}
        isPreviousDisabled={!dashboard}
        isNextDisabled={date === undefined || dashboard?.nextDate === null}
      />
    </Stack>
  );
}
