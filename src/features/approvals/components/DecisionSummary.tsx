import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useSession } from '../../../stores/session.store';
import { Inline, spacing, Stack, Text } from '../../../ui';
import { useFormatters } from '../../common';
import type { Approval } from '../approvals.service';
import { ViewReceiptButton } from './ViewReceiptButton';

export function DecisionSummary({ approval }: { approval: Approval }): ReactElement {
  const { user } = useSession();
  const { formatDateTime } = useFormatters();
  const { status, note, decidedBy, decidedByName, decidedAt } = approval;
  const action = status === 'approved' ? 'Approved' : 'Declined';

  return (
    <>
      {note ? <Text style={styles.note}>{`“${note}”`}</Text> : null}
      <Inline gap="sm">
        <Stack fill gap="xxs">
          <Text variant="label">{`${action} by ${decidedBy === user.id ? 'you' : decidedByName}`}</Text>
          {decidedAt ? <Text variant="caption">{formatDateTime(decidedAt)}</Text> : null}
        </Stack>
        <ViewReceiptButton approval={approval} />
      </Inline>
    </>
  );
}

const styles = StyleSheet.create({
  note: { marginTop: spacing.xs },
});
