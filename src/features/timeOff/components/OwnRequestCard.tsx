import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card, colors, ConfirmDialog, spacing, Stack, Text } from '../../../ui';
import { useFormatters, WriteButton } from '../../common';
import { formatTimeOffHours } from '../../schedule/scheduleText';
import type { TimeOffRequest } from '../timeOff.service';
import { useCancelTimeOff } from '../useTimeOff';
import { RequestRow } from './RequestRow';

interface OwnRequestCardProps {
  request: TimeOffRequest;
  isHighlighted: boolean;
}

function CancelRequestButton({ request }: { request: TimeOffRequest }): ReactElement {
  const { formatDate } = useFormatters();
  const [isConfirming, setIsConfirming] = useState(false);
  const cancellation = useCancelTimeOff(request.id);
  const closeDialog = () => setIsConfirming(false);
  const day = formatDate(request.date, 'weekday');

  return (
    <>
      <WriteButton
        label="Cancel request"
        aria-label={`Cancel request for ${day}`}
        variant="secondary"
        size="small"
        offlineMessage={null}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isOpen={isConfirming}
        title="Cancel this request?"
        message={`${day} · ${formatTimeOffHours(request)}`}
        confirmLabel="Yes, cancel it"
        cancelLabel="Keep request"
        isDestructive
        isConfirming={cancellation.isPending}
        onConfirm={() => cancellation.mutate(undefined, { onSettled: closeDialog })}
        onCancel={closeDialog}
      />
    </>
  );
}

export function OwnRequestCard({ request, isHighlighted }: OwnRequestCardProps): ReactElement {
  const { reason, decidedByName, status } = request;
  const hasDetails = reason !== null || decidedByName !== null || status === 'pending';

  return (
    <Card gap="xxs" style={[styles.card, isHighlighted && styles.highlighted]}>
      <RequestRow request={request} />
      {hasDetails && (
        <Stack gap="sm" style={styles.details}>
          {reason && (
            <Card variant="inset">
              <Text>{reason}</Text>
            </Card>
          )}
          {decidedByName && <Text variant="caption">Answered by {decidedByName}</Text>}
          {status === 'pending' && <CancelRequestButton request={request} />}
        </Stack>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  highlighted: { borderColor: colors.accent },
  details: { paddingHorizontal: spacing.card, paddingBottom: spacing.card },
});
