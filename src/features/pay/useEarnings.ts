import type { UseQueryResult } from '@tanstack/react-query';

import type { PagedQuery } from '../../core/queries';
import { usePeriodStore } from '../../stores/period.store';
import { useSession } from '../../stores/session.store';
import type { ReceiptSummary } from '../receipts/receipts.types';
import { useReceipts } from '../receipts/useReceipts';
import type { Dashboard, PaySelection } from './pay.service';
import { useDashboard } from './usePay';

export interface Earnings {
  selection: PaySelection;
  dashboard: UseQueryResult<Dashboard>;
  sales: PagedQuery<ReceiptSummary>;
}

/** Loads the signed-in user's figures and sales for the selected period, in parallel. */
export function useEarnings(): Earnings {
  const { user } = useSession();
  const { period, date } = usePeriodStore();
  const selection = { period, date };

  return {
    selection,
    dashboard: useDashboard(selection),
    sales: useReceipts({ ...selection, employeeId: user.id }),
  };
}
