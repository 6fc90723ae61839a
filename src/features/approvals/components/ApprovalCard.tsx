import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { formatTime, getDatePart } from '../../../core/format';
import { useSession } from '../../../stores/session.store';
import { Card, Inline, Notice, Pill, spacing, Stack, Text } from '../../../ui';
import { PersonAvatar, useFormatters } from '../../common';
import type { Approval } from '../approvals.service';
import { useDecideApproval } from '../useApprovals';
import { DecisionControls } from './DecisionControls';
import { DecisionSummary } from './DecisionSummary';
import { PriceComparison } from './PriceComparison';

function StatusPill({ approval }: { approval: Approval }): ReactElement {
  const { formatShortMoney } = useFormatters();

  switch (approval.status) {
    case 'pending':
      return <Pill tone="danger" label={`${formatShortMoney(approval.shortfall)} under`} />;
    case 'approved':
      return <Pill tone="success" icon="check" label="Approved" />;
    case 'declined':
      return <Pill tone="neutral" icon="close" label="Declined" />;
  }
}

function CardHeader({ approval }: { approval: Approval }): ReactElement {
  const { today } = useSession();
  const { formatDateTime } = useFormatters();
  const { employee, createdAt, receiptNumber } = approval;
  const time = getDatePart(createdAt) === today ? formatTime(createdAt) : formatDateTime(createdAt);

  return (
    <Inline align="flex-start">
      <PersonAvatar person={employee} />
      <Inline fill wrap gap="xs" justify="space-between">
        <Stack gap="xxs" style={styles.employee}>
          <Text variant="bodyStrong">{employee.name}</Text>
          <Text variant="caption">{`${time} · Receipt #${receiptNumber}`}</Text>
        </Stack>
        <StatusPill approval={approval} />
      </Inline>
    </Inline>
  );
}

export function ApprovalCard({ approval: fetchedApproval }: { approval: Approval }): ReactElement {
  const decide = useDecideApproval(fetchedApproval.id);
  // Until the refetch arrives, the response keeps a decided card from offering its buttons again.
  const approval = decide.data ?? fetchedApproval;
  const { productName, status, receiptPendingCount } = approval;

  return (
    <Card gap="sm">
      <CardHeader approval={approval} />
      <Text role="heading" variant="titleSmall" style={styles.product}>
        {productName}
      </Text>
      <PriceComparison approval={approval} />
      {status === 'pending' && receiptPendingCount > 1 && (
        <Notice
          message={`${receiptPendingCount} items on this receipt need approval. Declining one declines the whole sale.`}
        />
      )}
      {status === 'pending' ? (
        <DecisionControls approval={approval} decide={decide} />
      ) : (
        <DecisionSummary approval={approval} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  employee: { flexShrink: 1 },
  product: { marginTop: spacing.xxs },
});
