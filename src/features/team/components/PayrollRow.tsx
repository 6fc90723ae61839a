import type { ReactElement } from 'react';

import { ListRow, RowGroup } from '../../../ui';
import { useAppNavigation, useFormatters } from '../../common';
import { formatPayrollSummary } from '../../payroll/payrollStatus';
import { usePayroll, useUnclosedPreviousPayroll } from '../../payroll/usePayroll';

/** Summarizes the previous pay period until it is closed, and then the current one. */
export function PayrollRow(): ReactElement {
  const navigation = useAppNavigation();
  const formatters = useFormatters();
  const currentPayroll = usePayroll().data;
  const unclosedPayroll = useUnclosedPreviousPayroll();
  // The two load in parallel, and the row must not change its period under the user's finger.
  const payroll = unclosedPayroll === null ? currentPayroll : unclosedPayroll;

  return (
    <RowGroup>
      <ListRow
        icon="wallet-outline"
        title="Payroll"
        subtitle={payroll ? formatPayrollSummary(payroll, formatters) : 'Pay periods and timecards'}
        onPress={() =>
          navigation.navigate(
            'Payroll',
            unclosedPayroll ? { date: unclosedPayroll.endDate } : undefined,
          )
        }
      />
    </RowGroup>
  );
}
