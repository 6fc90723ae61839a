import type { ReactElement } from 'react';

import { QueryState, StackScreen, useFormatters, useRouteParams } from '../../features/common';
import { BreakdownHeader, BreakdownSkeleton } from '../../features/pay/components/BreakdownHeader';
import { NoPayState } from '../../features/pay/components/NoPayState';
import { PayDaySources } from '../../features/pay/components/PayDaySources';
import { usePayBreakdown } from '../../features/pay/usePay';

export function PayDayScreen(): ReactElement {
  const { formatDate } = useFormatters();
  const { selection, day: date } = useRouteParams<'PayDay'>();
  // The day comes from its period's breakdown, because a closed period's days are frozen.
  const query = usePayBreakdown(selection);

  return (
    <StackScreen queries={[query]}>
      <QueryState query={query} skeleton={<BreakdownSkeleton />}>
        {breakdown => {
          const day = breakdown.days.find(candidate => candidate.date === date);
          return (
            <>
              <BreakdownHeader
                breakdown={breakdown}
                dateText={formatDate(date, 'longWeekday')}
                amount={day?.earnedPay ?? '0'}
              />
              {day ? <PayDaySources day={day} userId={breakdown.person.id} /> : <NoPayState />}
            </>
          );
        }}
      </QueryState>
    </StackScreen>
  );
}
