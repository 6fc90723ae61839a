import { useState, type ReactElement } from 'react';

import { QueryState, StackScreen } from '../../features/common';
import { ReceiptRow } from '../../features/receipts/components/ReceiptRow';
import { useReceipts } from '../../features/receipts/useReceipts';
import { useSession } from '../../stores/session.store';
import { EmptyState, RowGroup, SearchField, SkeletonRows } from '../../ui';

const MAX_DIGIT_COUNT = 9;

export function ReceiptSearchScreen(): ReactElement {
  const { user } = useSession();
  const [digits, setDigits] = useState('');
  const query = useReceipts(
    { number: Number(digits), employeeId: user.id },
    { enabled: digits !== '' },
  );

  return (
    <StackScreen queries={[query]}>
      <SearchField
        autoFocus
        label="Receipt number"
        keyboardType="number-pad"
        value={digits}
        onChangeText={text => setDigits(text.replace(/\D/g, '').slice(0, MAX_DIGIT_COUNT))}
      />
      {digits === '' ? (
        <EmptyState
          compact
          icon="text-search"
          title="Search your sales"
          message="Enter the number printed on the receipt. It can be from any date."
        />
      ) : (
        <QueryState compact query={query} skeleton={<SkeletonRows count={1} />}>
          {([receipt]) =>
            receipt ? (
              <RowGroup>
                <ReceiptRow receipt={receipt} variant="own" />
              </RowGroup>
            ) : (
              <EmptyState
                compact
                icon="receipt-text-remove-outline"
                title={`No receipt #${digits} in your sales`}
                message="Check the number. If it should be yours, ask your manager."
              />
            )
          }
        </QueryState>
      )}
    </StackScreen>
  );
}
