import type { ReactElement } from 'react';

import { PagedList, StackScreen, useRouteParams } from '../../features/common';
import { ReceiptRow } from '../../features/receipts/components/ReceiptRow';
import { SalesEmptyState } from '../../features/receipts/components/SalesEmptyState';
import { SalesFilterBar } from '../../features/receipts/components/SalesFilterBar';
import { useSalesSearch } from '../../features/receipts/useSalesSearch';

export function SalesScreen(): ReactElement {
  const search = useSalesSearch(useRouteParams<'Sales'>());

  return (
    <StackScreen scrollable={false} queries={[search.query]}>
      <PagedList
        query={search.query}
        header={<SalesFilterBar search={search} />}
        renderItem={receipt => <ReceiptRow receipt={receipt} variant="team" />}
        empty={<SalesEmptyState search={search} />}
      />
    </StackScreen>
  );
}
