import type { ReactElement } from 'react';

import { Card, EmptyState, ListRow, SectionHeader, SkeletonBlock, Text } from '../../../ui';
import { PagedList, PersonAvatar, QueryState, TabScreen, useFormatters } from '../../common';
import { NotificationBell } from '../../notifications/components/NotificationBell';
import { formatTimeOffHours } from '../../schedule/scheduleText';
import type { TimeOffRequest } from '../timeOff.service';
import { usePendingTimeOff, useTimeOffRequests } from '../useTimeOff';
import { PendingRequestCard } from './PendingRequestCard';
import { StatusPill } from './StatusPill';

interface TimeOffInboxProps {
  header: ReactElement;
  /** This pending request is listed first and highlighted. */
  focusedRequestId: string | undefined;
}

function PendingRequests({
  requests,
  focusedRequestId,
}: Pick<TimeOffInboxProps, 'focusedRequestId'> & { requests: TimeOffRequest[] }): ReactElement {
  if (requests.length === 0) {
    return (
      <Card>
        <EmptyState
          compact
          icon="check-circle-outline"
          title="No requests waiting"
          message="When someone asks for time off, you’ll answer it here."
        />
      </Card>
    );
  }
  const isFocused = (request: TimeOffRequest) => request.id === focusedRequestId;
  return (
    <>
      {[...requests.filter(isFocused), ...requests.filter(request => !isFocused(request))].map(
        request => (
          <PendingRequestCard
            key={request.id}
            request={request}
            isHighlighted={isFocused(request)}
          />
        ),
      )}
    </>
  );
}

function DecidedRequestRow({ request }: { request: TimeOffRequest }): ReactElement {
  const { formatDate } = useFormatters();

  return (
    <ListRow
      leading={<PersonAvatar person={request.person} />}
      title={request.person.name}
      subtitle={`${formatDate(request.date, 'weekday')} · ${formatTimeOffHours(request)}`}
      trailing={<StatusPill status={request.status} />}
    >
      <Text variant="caption">Answered by {request.decidedByName}</Text>
    </ListRow>
  );
}

/** The Time off section of the manager's Schedule tab. */
export function TimeOffInbox({ header, focusedRequestId }: TimeOffInboxProps): ReactElement {
  const pendingQuery = usePendingTimeOff();
  const decidedQuery = useTimeOffRequests({ decided: true });
  const pendingCount = pendingQuery.data?.length ?? 0;

  return (
    <TabScreen
      title="Schedule"
      overline={pendingCount > 0 ? `${pendingCount} waiting` : 'Time off'}
      action={<NotificationBell />}
      queries={[pendingQuery, decidedQuery]}
      scrollable={false}
    >
      <PagedList
        query={decidedQuery}
        renderItem={request => <DecidedRequestRow request={request} />}
        empty={null}
        header={
          <>
            {header}
            {/* A failure of both lists is reported once, by the list itself. */}
            {(pendingQuery.data || !decidedQuery.error) && (
              <QueryState compact query={pendingQuery} skeleton={<SkeletonBlock height={200} />}>
                {requests => (
                  <PendingRequests requests={requests} focusedRequestId={focusedRequestId} />
                )}
              </QueryState>
            )}
            {Boolean(decidedQuery.data?.length) && <SectionHeader title="Answered" />}
          </>
        }
      />
    </TabScreen>
  );
}
