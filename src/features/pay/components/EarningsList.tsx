import type { ReactElement } from 'react';

import { formatCount } from '../../../core/format';
import { useIsOnline } from '../../../stores/connectivity.store';
import {
  Card,
  EmptyState,
  IconButton,
  Inline,
  SectionHeader,
  SkeletonBlock,
  SkeletonTiles,
  Stack,
} from '../../../ui';
import { PagedList, QueryState, useAppNavigation } from '../../common';
import { ReceiptRow } from '../../receipts/components/ReceiptRow';
import type { Earnings } from '../useEarnings';
import { PaySummary } from './PaySummary';
import { PeriodPicker } from './PeriodPicker';

const PAY_CARD_HEIGHT = 144;

function SalesHeader({ receiptCount }: { receiptCount: number | undefined }): ReactElement {
  const navigation = useAppNavigation();

  return (
    <Inline gap="sm">
      <Stack fill>
        <SectionHeader
          title="Your sales"
          detail={receiptCount ? formatCount(receiptCount, 'receipt') : undefined}
        />
      </Stack>
      <IconButton
        icon="magnify"
        label="Find a receipt"
        onPress={() => navigation.navigate('ReceiptSearch')}
      />
    </Inline>
  );
}

function SummarySection({ selection, dashboard }: Omit<Earnings, 'sales'>): ReactElement {
  return (
    <Stack>
      <QueryState
        compact
        query={dashboard}
        skeleton={
          <>
            <SkeletonBlock height={PAY_CARD_HEIGHT} />
            <SkeletonTiles />
          </>
        }
      >
        {data => <PaySummary dashboard={data} selection={selection} />}
      </QueryState>
      <SalesHeader receiptCount={dashboard.data?.receiptCount} />
    </Stack>
  );
}

/** The signed-in user's pay for the selected period, above their sales. */
export function EarningsList({ selection, dashboard, sales }: Earnings): ReactElement {
  const isOnline = useIsOnline();
  // The list's own error state then stands for both queries, and retries both.
  const haveBothFailed = [dashboard, sales].every(
    query => query.data === undefined && (query.error || !isOnline),
  );

  function refetchBoth(): ReturnType<typeof sales.refetch> {
    dashboard.refetch();
    return sales.refetch();
  }

  return (
    <PagedList
      query={haveBothFailed ? { ...sales, refetch: refetchBoth } : sales}
      renderItem={receipt => <ReceiptRow receipt={receipt} variant="own" />}
      header={
        <Stack gap="xs">
          <PeriodPicker selection={selection} dashboard={dashboard.data} />
          {!haveBothFailed && <SummarySection selection={selection} dashboard={dashboard} />}
        </Stack>
      }
      empty={
        <Card>
          <EmptyState
            compact
            icon="receipt-text-outline"
            title="No sales in this period"
            message="Sales appear here as soon as they’re rung at the register."
          />
        </Card>
      }
    />
  );
}
