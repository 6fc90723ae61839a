import type { AreaRoutes } from '../areaRoutes';

export type ReceiptsParamList = {
  ReceiptDetail: { receiptId: string };
  Sales: { startDate?: string; endDate?: string; employeeId?: string } | undefined;
};

export const receiptsRoutes: AreaRoutes<ReceiptsParamList> = {};
