import type { ReactElement } from 'react';

import { QueryState, StackScreen, useAppNavigation, useRouteParams } from '../../features/common';
import { ClosePeriodControl } from '../../features/payroll/components/ClosePeriodControl';
import { PayPeriodStepper } from '../../features/payroll/components/PayPeriodStepper';
import { PayrollOverview } from '../../features/payroll/components/PayrollOverview';
import { UnclosedPeriodNotice } from '../../features/payroll/components/UnclosedPeriodNotice';
import { payrollKeys } from '../../features/payroll/payroll.keys';
import { isAwaitingClose } from '../../features/payroll/payrollStatus';
import { usePayroll, useUnclosedPreviousPayroll } from '../../features/payroll/usePayroll';
import { ShareCsvButton } from '../../features/reports/components/ShareCsvButton';
import { SkeletonBlock, SkeletonRows } from '../../ui';

export function PayrollScreen(): ReactElement {
  const navigation = useAppNavigation();
  const { date } = useRouteParams<'Payroll'>();
  const query = usePayroll(date);
  const payroll = query.data;
  const unclosedPayroll = useUnclosedPreviousPayroll(date);
  const dates = payroll && { startDate: payroll.startDate, endDate: payroll.endDate };

  function selectDate(selectedDate: string | undefined): void {
    navigation.setParams({ date: selectedDate });
  }

  return (
    <StackScreen
      queries={[query]}
      action={<ShareCsvButton type="payroll" dates={dates} />}
      footer={payroll && isAwaitingClose(payroll) && <ClosePeriodControl payroll={payroll} />}
    >
      <PayPeriodStepper
        date={date}
        period={payroll}
        currentPeriodKey={payrollKeys.period()}
        onChange={selectDate}
      />
      {unclosedPayroll && (
        <UnclosedPeriodNotice
          payroll={unclosedPayroll}
          onPress={() => selectDate(unclosedPayroll.endDate)}
        />
      )}
      <QueryState
        query={query}
        skeleton={
          <>
            <SkeletonBlock height={200} />
            <SkeletonRows count={1} />
            <SkeletonRows />
          </>
        }
      >
        {data => <PayrollOverview payroll={data} />}
      </QueryState>
    </StackScreen>
  );
}
