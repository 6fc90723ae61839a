import type { ReactElement } from 'react';

import { formatDuration } from '../../../core/format';
import { ListRow, RowGroup, SectionHeader, type ListRowProps } from '../../../ui';
import { useAppNavigation, useFormatters } from '../../common';
import type { Payroll } from '../payroll.service';
import { formatFlaggedCount } from '../payrollStatus';

type Flag = ListRowProps & { id: string };

/** Flagged timecards come first, because only they block closing. */
export function PayrollFlags({ payroll }: { payroll: Payroll }): ReactElement | null {
  const navigation = useAppNavigation();
  const { formatDateRange } = useFormatters();
  const { rows, startDate } = payroll;

  function openTimecards(userId: string): void {
    navigation.navigate('Timecards', { userId, date: startDate });
  }

  const timecardFlags = rows
    .filter(row => row.flaggedTimecardCount > 0)
    .map<Flag>(({ person, flaggedTimecardCount }) => ({
      id: `timecards-${person.id}`,
      icon: 'clock-alert-outline',
      iconTone: 'danger',
      title: formatFlaggedCount(flaggedTimecardCount),
      subtitle: `${person.name} · Missed clock-out?`,
      onPress: () => openTimecards(person.id),
    }));
  const rateFlags = rows
    .filter(row => row.isRateMissing)
    .map<Flag>(({ person }) => ({
      id: `rate-${person.id}`,
      icon: 'cash-remove',
      title: 'Pay rate not set',
      subtitle: `${person.name} ${payroll.isFinal ? 'had no' : 'needs a'} salary group`,
      onPress: () => navigation.navigate('EmployeeForm', { employeeId: person.id }),
    }));
  const overtimeFlags = rows.flatMap(({ person, overtimeWeeks }) =>
    overtimeWeeks.map<Flag>(week => ({
      id: `overtime-${person.id}-${week.startDate}`,
      icon: 'timer-sand',
      title: `Over 40 hours: ${formatDuration(week.workedMinutes)}`,
      subtitle: `${person.name}\n${formatDateRange(week.startDate, week.endDate)}`,
      onPress: () => openTimecards(person.id),
    })),
  );
  const flags = [...timecardFlags, ...rateFlags, ...overtimeFlags];

  if (flags.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={payroll.isFinal ? 'Worth knowing' : 'Check before paying'} />
      <RowGroup>
        {flags.map(({ id, ...rowProps }) => (
          <ListRow key={id} iconTone="warning" {...rowProps} />
        ))}
      </RowGroup>
    </>
  );
}
