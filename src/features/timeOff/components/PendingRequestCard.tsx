import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card, colors, EqualColumns, Inline, Notice, Stack, Text } from '../../../ui';
import { OfflineHint, PersonAvatar, useFormatters, WriteButton } from '../../common';
import { formatShiftTimes, formatTimeOffHours } from '../../schedule/scheduleText';
import type { TimeOffRequest } from '../timeOff.service';
import { useDecideTimeOff } from '../useTimeOff';
import { ConflictSheet } from './ConflictSheet';

interface PendingRequestCardProps {
  request: TimeOffRequest;
  isHighlighted: boolean;
}

export function PendingRequestCard({
  request,
  isHighlighted,
}: PendingRequestCardProps): ReactElement {
  const { formatDate } = useFormatters();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const mutation = useDecideTimeOff(request.id);
  const { person, conflictingShifts } = request;
  const hasConflict = conflictingShifts.length > 0;
  // After a success the card stays until the list is refetched.
  const sentDecision = mutation.isError ? undefined : mutation.variables?.decision;
  const subject = `${person.name}, ${formatDate(request.date, 'weekday')}`;

  function approveRequest(removeShiftIds: string[]): void {
    setIsSheetOpen(false);
    mutation.mutate({ decision: 'approved', removeShiftIds });
  }

  return (
    <Card style={isHighlighted && styles.highlighted}>
      <Inline>
        <PersonAvatar person={person} />
        <Stack fill gap="xxs">
          <Text variant="bodyStrong">{person.name}</Text>
          <Text variant="caption">Asked on {formatDate(request.createdAt)}</Text>
        </Stack>
      </Inline>
      <Stack gap="xxs">
        <Text variant="titleSmall">{formatDate(request.date, 'longWeekday')}</Text>
        <Text variant="bodyStrong" color="textSecondary">
          {formatTimeOffHours(request)}
        </Text>
      </Stack>
      {request.reason && (
        <Card variant="inset">
          <Text>{request.reason}</Text>
        </Card>
      )}
      {hasConflict && (
        <Notice
          tone="warning"
          message={`Overlaps a shift: ${formatShiftTimes(conflictingShifts)}`}
        />
      )}
      <EqualColumns>
        <WriteButton
          label="Decline"
          aria-label={`Decline ${subject}`}
          variant="secondary"
          offlineMessage={null}
          loading={sentDecision === 'declined'}
          disabled={sentDecision === 'approved'}
          onPress={() => mutation.mutate({ decision: 'declined' })}
        />
        <WriteButton
          label="Approve"
          aria-label={`Approve ${subject}`}
          icon="check"
          offlineMessage={null}
          loading={sentDecision === 'approved'}
          disabled={sentDecision === 'declined'}
          onPress={() => (hasConflict ? setIsSheetOpen(true) : approveRequest([]))}
        />
      </EqualColumns>
      <OfflineHint message="Reconnect to answer" />
      {isSheetOpen && (
        <ConflictSheet
          request={request}
          onApprove={approveRequest}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  highlighted: { borderColor: colors.accent },
});
