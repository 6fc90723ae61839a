import { EditReceiptScreen } from '../../screens/manager/EditReceiptScreen';
import { SalesScreen } from '../../screens/manager/SalesScreen';
import { ReceiptDetailScreen } from '../../screens/shared/ReceiptDetailScreen';
import type { AreaRoutes } from '../areaRoutes';

export type ReceiptsParamList = {
  ReceiptDetail: { receiptId: string };
  EditReceipt: { receiptId: string };
  Sales:
    { startDate?: string; endDate?: string; employeeId?: string; status?: 'voided' } | undefined;
};

export const receiptsRoutes: AreaRoutes<ReceiptsParamList> = {
  shared: {
    ReceiptDetail: {
      component: ReceiptDetailScreen,
      title: 'Receipt',
      path: 'receipts/:receiptId',
    },
  },
  manager: {
    EditReceipt: { component: EditReceiptScreen, title: 'Edit receipt' },
    Sales: { component: SalesScreen, title: 'Sales', path: 'sales' },
  },
};
