import type { ReactElement } from 'react';

import { formatCount, formatDuration } from '../../../core/format';
import { Button, EmptyState, ListRow, RowGroup, SectionHeader, Text } from '../../../ui';
import { useAppNavigation, useFormatters } from '../../common';
import type { Payroll } from '../payroll.service';
import { PayrollFlags } from './PayrollFlags';
import { PayrollTotalCard } from './PayrollTotalCard';
import { PersonPayRow } from './PersonPayRow';

export function PayrollOverview({ payroll }: { payroll: Payroll }): ReactElement {
  const navigation = useAppNavigation();
  const { formatDate } = useFormatters();
  const { rows, startDate: date } = payroll;
  const openTimecards = () => navigation.navigate('Timecards', { date });

  if (rows.length === 0) {
    return (
      <EmptyState
        icon="wallet-outline"
        title="No pay in this period"
        message="Hours and sales from the register add up here. Missed a shift? Add its timecard."
        action={<Button label="Open timecards" variant="secondary" onPress={openTimecards} />}
      />
    );
  }
  return (
    <>
      <PayrollTotalCard payroll={payroll} />
      <RowGroup>
        <ListRow
          icon="clock-outline"
          title="Timecards"
          subtitle={`${formatDuration(payroll.totals.workedMinutes)} worked`}
          onPress={openTimecards}
        />
      </RowGroup>
      <PayrollFlags payroll={payroll} />
      <SectionHeader title="Pay by person" detail={formatCount(rows.length, 'person', 'people')} />
      <RowGroup>
        {rows.map(pay => (
          <PersonPayRow
            key={pay.person.id}
            pay={pay}
            onPress={() =>
              navigation.navigate('PayBreakdown', {
                period: 'payPeriod',
                date,
                userId: pay.person.id,
              })
            }
          />
        ))}
      </RowGroup>
      {payroll.nextDate === null && (
        <Text variant="caption" align="center">
          You can close this pay period after {formatDate(payroll.endDate, 'longWeekday')}.
        </Text>
      )}
      {payroll.isFinal && (
        <Text variant="caption" align="center">
          These figures are final. Later changes become adjustments in the current pay period.
        </Text>
      )}
    </>
  );
}
