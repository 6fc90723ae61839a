import type { ReactElement } from 'react';

import { QueryState, TabScreen, useFormatters } from '../../features/common';
import { NotificationBell } from '../../features/notifications/components/NotificationBell';
import { GrossSalesCard } from '../../features/today/components/GrossSalesCard';
import { LatestReceipts } from '../../features/today/components/LatestReceipts';
import { MissedClockOutNotices } from '../../features/today/components/MissedClockOutNotices';
import { SetupChecklist } from '../../features/today/components/SetupChecklist';
import { TodayTiles } from '../../features/today/components/TodayTiles';
import { TopStaff } from '../../features/today/components/TopStaff';
import { useTodaySummary } from '../../features/today/useTodaySummary';
import { useSession } from '../../stores/session.store';
import { SkeletonBlock, SkeletonRows, SkeletonTiles } from '../../ui';

const SKELETON = (
  <>
    <SkeletonBlock height={214} />
    <SkeletonTiles />
    <SkeletonBlock height={20} width={96} />
    <SkeletonRows count={3} leading="avatar" />
  </>
);

export function TodayScreen(): ReactElement {
  const { today } = useSession();
  const { formatDate } = useFormatters();
  const summaryQuery = useTodaySummary();

  return (
    <TabScreen
      // Cached figures keep their own date until the refetch, which matters offline.
      overline={formatDate(summaryQuery.data?.date ?? today, 'long')}
      title="Today"
      action={<NotificationBell />}
      queries={[summaryQuery]}
    >
      <QueryState query={summaryQuery} skeleton={SKELETON}>
        {summary =>
          summary.setup.hasReceipts ? (
            <>
              <GrossSalesCard summary={summary} />
              <TodayTiles summary={summary} />
              <MissedClockOutNotices summary={summary} />
              <TopStaff summary={summary} />
              <LatestReceipts summary={summary} />
            </>
          ) : (
            <>
              <SetupChecklist setup={summary.setup} />
              {summary.onTheClock.length > 0 && <TodayTiles summary={summary} />}
              <MissedClockOutNotices summary={summary} />
            </>
          )
        }
      </QueryState>
    </TabScreen>
  );
}
