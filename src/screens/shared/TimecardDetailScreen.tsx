import type { ReactElement } from 'react';

import { QueryState, StackScreen, useAppNavigation, useRouteParams } from '../../features/common';
import { BreakdownSkeleton } from '../../features/pay/components/BreakdownHeader';
import { ClosedPeriodNotice } from '../../features/payroll/components/ClosedPeriodNotice';
import { TimecardActions } from '../../features/timecards/components/TimecardActions';
import { TimecardHistory } from '../../features/timecards/components/TimecardHistory';
import { TimecardSummary } from '../../features/timecards/components/TimecardSummary';
import { useTimecards } from '../../features/timecards/useTimecards';
import { useTimecardSelection } from '../../features/timecards/useTimecardSelection';
import { useSession } from '../../stores/session.store';
import { Button, EmptyState } from '../../ui';

export function TimecardDetailScreen(): ReactElement {
  const navigation = useAppNavigation();
  const isManager = useSession().user.role === 'manager';
  const { timecardId } = useRouteParams<'TimecardDetail'>();
  const { selection, revealTimecard } = useTimecardSelection();
  const query = useTimecards(selection);
  const list = query.data;
  const periodTimecard = list?.items.find(({ id }) => id === timecardId);
  const timecard = periodTimecard ?? list?.flaggedOutsidePeriod.find(({ id }) => id === timecardId);
  const canEdit = isManager && list && timecard && !timecard.isDeleted;

  return (
    <StackScreen
      queries={[query]}
      footer={
        canEdit && (
          <TimecardActions timecard={timecard} onSaved={saved => revealTimecard(saved, list)} />
        )
      }
    >
      <QueryState query={query} skeleton={<BreakdownSkeleton />}>
        {({ isFinal }) =>
          timecard ? (
            <>
              <TimecardSummary timecard={timecard} />
              {canEdit && isFinal && periodTimecard && <ClosedPeriodNotice />}
              <TimecardHistory timecard={timecard} />
            </>
          ) : (
            <EmptyState
              icon="clock-outline"
              title="This timecard has changed"
              message="You’ll find it in another pay period."
              action={
                <Button label="Back to timecards" variant="secondary" onPress={navigation.goBack} />
              }
            />
          )
        }
      </QueryState>
    </StackScreen>
  );
}
