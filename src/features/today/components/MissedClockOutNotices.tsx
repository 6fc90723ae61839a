import type { ReactElement } from 'react';

import { getDatePart } from '../../../core/format';
import { Notice } from '../../../ui';
import { useAppNavigation, useFormatters } from '../../common';
import type { TodaySummary } from '../today.service';

export function MissedClockOutNotices({ summary }: { summary: TodaySummary }): ReactElement {
  const navigation = useAppNavigation();
  const { formatDateTime } = useFormatters();

  return (
    <>
      {summary.onTheClock
        .filter(person => person.isFlagged)
        .map(({ employee, clockIn }) => (
          <Notice
            key={employee.id}
            tone="warning"
            icon="clock-alert-outline"
            title={`Did ${employee.name} miss a clock-out?`}
            message={`Clocked in: ${formatDateTime(clockIn)}. The hours keep counting until you correct it.`}
            onPress={() =>
              navigation.navigate('Timecards', { userId: employee.id, date: getDatePart(clockIn) })
            }
          />
        ))}
    </>
  );
}
