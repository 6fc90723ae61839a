import type { ReactElement } from 'react';

import {
  QueryState,
  StackScreen,
  useAppNavigation,
  useFormatters,
  useRouteParams,
} from '../../features/common';
import { AdjustmentList } from '../../features/pay/components/AdjustmentList';
import { BreakdownHeader, BreakdownSkeleton } from '../../features/pay/components/BreakdownHeader';
import { MissingRateNotice } from '../../features/pay/components/MissingRateNotice';
import { NoPayState } from '../../features/pay/components/NoPayState';
import { PayDayList } from '../../features/pay/components/PayDayList';
import { PayDaySources } from '../../features/pay/components/PayDaySources';
import { PayParts } from '../../features/pay/components/PayParts';
import type { PayBreakdown } from '../../features/pay/pay.service';
import { formatPeriod } from '../../features/pay/payText';
import { usePayBreakdown } from '../../features/pay/usePay';
import { Text } from '../../ui';

export function PayBreakdownScreen(): ReactElement {
  const navigation = useAppNavigation();
  const formatters = useFormatters();
  const selection = useRouteParams<'PayBreakdown'>();
  const query = usePayBreakdown(selection);

  function renderDays({ period, days, person }: PayBreakdown): ReactElement {
    const [latestDay] = days;
    if (!latestDay) {
      return <NoPayState />;
    }
    return period === 'today' ? (
      <PayDaySources day={latestDay} userId={person.id} />
    ) : (
      <PayDayList
        days={days}
        onSelect={day => navigation.navigate('PayDay', { selection, day: day.date })}
      />
    );
  }

  return (
    <StackScreen queries={[query]}>
      <QueryState query={query} skeleton={<BreakdownSkeleton />}>
        {breakdown => (
          <>
            <BreakdownHeader
              breakdown={breakdown}
              dateText={formatPeriod(breakdown, formatters)}
              amount={breakdown.estimatedPay}
            />
            {breakdown.isRateMissing && <MissingRateNotice />}
            <PayParts breakdown={breakdown} />
            <AdjustmentList adjustments={breakdown.adjustments} />
            {renderDays(breakdown)}
            <Text variant="caption" align="center">
              Hourly pay is rounded each day. Commission is rounded on each sale, after discounts
              and before tax.
            </Text>
          </>
        )}
      </QueryState>
    </StackScreen>
  );
}
