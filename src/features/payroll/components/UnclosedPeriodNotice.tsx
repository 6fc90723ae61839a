import type { ReactElement } from 'react';

import { Notice } from '../../../ui';
import { useFormatters } from '../../common';
import type { Payroll } from '../payroll.service';
import { formatPayrollSummary } from '../payrollStatus';

interface UnclosedPeriodNoticeProps {
  payroll: Payroll;
  onPress: () => void;
}

export function UnclosedPeriodNotice({
  payroll,
  onPress,
}: UnclosedPeriodNoticeProps): ReactElement {
  return (
    <Notice
      tone="warning"
      icon="calendar-clock"
      title="Previous period is still open"
      message={formatPayrollSummary(payroll, useFormatters())}
      onPress={onPress}
    />
  );
}
