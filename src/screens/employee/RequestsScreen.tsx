import type { ReactElement } from 'react';

import {
  PagedList,
  TabScreen,
  useAppNavigation,
  useRouteParams,
  WriteButton,
} from '../../features/common';
import { NotificationBell } from '../../features/notifications/components/NotificationBell';
import { OwnRequestCard } from '../../features/timeOff/components/OwnRequestCard';
import { useTimeOffRequests } from '../../features/timeOff/useTimeOff';
import { EmptyState, SkeletonRows } from '../../ui';

export function RequestsScreen(): ReactElement {
  const navigation = useAppNavigation();
  const { requestId } = useRouteParams<'Requests'>();
  const query = useTimeOffRequests();

  const newRequestButton = (
    <WriteButton
      label="New request"
      icon="plus"
      offlineMessage="Reconnect to send a request"
      onPress={() => navigation.navigate('TimeOffForm')}
    />
  );

  return (
    <TabScreen
      title="Requests"
      overline="Time off"
      action={<NotificationBell />}
      queries={[query]}
      scrollable={false}
      footer={query.data?.length === 0 ? undefined : newRequestButton}
    >
      <PagedList
        query={query}
        layout="cards"
        skeleton={
          <>
            <SkeletonRows count={1} />
            <SkeletonRows count={1} />
            <SkeletonRows count={1} />
          </>
        }
        renderItem={request => (
          <OwnRequestCard
            key={request.id}
            request={request}
            isHighlighted={request.id === requestId}
          />
        )}
        empty={
          <EmptyState
            icon="beach"
            title="No requests yet"
            message="Need a day or a few hours off? Ask here and see your manager’s answer."
            action={newRequestButton}
          />
        }
      />
    </TabScreen>
  );
}
