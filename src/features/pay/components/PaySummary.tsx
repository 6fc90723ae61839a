import type { ReactElement } from 'react';

import { formatCount, formatDuration } from '../../../core/format';
import { Notice, StatTile, TileRow } from '../../../ui';
import { useAppNavigation, useFormatters } from '../../common';
import type { Dashboard, PaySelection } from '../pay.service';
import { AdjustmentList } from './AdjustmentList';
import { ClockNotice } from './ClockNotice';
import { MissingRateNotice } from './MissingRateNotice';
import { PayCard } from './PayCard';

interface PaySummaryProps {
  dashboard: Dashboard;
  selection: PaySelection;
}

export function PaySummary({ dashboard, selection }: PaySummaryProps): ReactElement {
  const navigation = useAppNavigation();
  const { formatDate, formatMoney } = useFormatters();
  const { clock, closedAt, flaggedTimecardCount } = dashboard;
  const isCurrentPeriod = dashboard.nextDate === null;
  // The clock notice already explains the one entry that is still open.
  const hasOtherFlags = flaggedTimecardCount > (isCurrentPeriod && clock.isOverlong ? 1 : 0);

  function openBreakdown(): void {
    navigation.navigate('PayBreakdown', selection);
  }

  return (
    <>
      <PayCard dashboard={dashboard} onPress={openBreakdown} />
      {dashboard.isRateMissing && <MissingRateNotice />}
      <TileRow>
        <StatTile label="Sales" value={formatMoney(dashboard.salesTotal)} />
        <StatTile label="Commission" value={formatMoney(dashboard.commission)} />
        <StatTile label="Hours" value={formatDuration(dashboard.workedMinutes)} />
      </TileRow>
      {isCurrentPeriod && <ClockNotice clock={clock} />}
      {hasOtherFlags && (
        <Notice
          tone="warning"
          icon="clock-alert-outline"
          message={`${formatCount(flaggedTimecardCount, 'timecard')} awaiting a manager’s review. These hours may change.`}
          onPress={openBreakdown}
        />
      )}
      {closedAt && (
        <Notice
          icon="lock-outline"
          message={`Closed ${formatDate(closedAt)}. Any later change goes on a later paycheck as an adjustment.`}
        />
      )}
      <AdjustmentList adjustments={dashboard.adjustments} />
    </>
  );
}
