import type { ReactElement } from 'react';

import { Card, EmptyState, RowGroup, SectionHeader } from '../../../ui';
import { useAppNavigation } from '../../common';
import { ReceiptRow } from '../../receipts/components/ReceiptRow';
import type { TodaySummary } from '../today.service';

export function LatestReceipts({
  summary: { date, latestReceipts },
}: {
  summary: TodaySummary;
}): ReactElement {
  const navigation = useAppNavigation();

  if (latestReceipts.length === 0) {
    return (
      <>
        <SectionHeader
          title="Latest receipts"
          action={{ label: 'Earlier sales', onPress: () => navigation.navigate('Sales') }}
        />
        <Card>
          <EmptyState
            compact
            icon="receipt-text-outline"
            title="No sales yet today"
            message="Each sale appears here as soon as it’s rung at the register."
          />
        </Card>
      </>
    );
  }
  return (
    <>
      <SectionHeader
        title="Latest receipts"
        action={{
          label: 'See all',
          'aria-label': 'See all receipts',
          onPress: () => navigation.navigate('Sales', { startDate: date, endDate: date }),
        }}
      />
      <RowGroup>
        {latestReceipts.map(receipt => (
          <ReceiptRow key={receipt.id} receipt={receipt} variant="team" />
        ))}
      </RowGroup>
    </>
  );
}
