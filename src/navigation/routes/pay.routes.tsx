import type { PaySelection } from '../../features/pay/pay.service';
import { MyEarningsScreen } from '../../screens/manager/MyEarningsScreen';
import { PayBreakdownScreen } from '../../screens/shared/PayBreakdownScreen';
import { PayDayScreen } from '../../screens/shared/PayDayScreen';
import { ReceiptSearchScreen } from '../../screens/shared/ReceiptSearchScreen';
import type { AreaRoutes } from '../areaRoutes';

export type PayParamList = {
  PayBreakdown: PaySelection;
  PayDay: { selection: PaySelection; day: string };
  ReceiptSearch: undefined;
  MyEarnings: undefined;
};

export const payRoutes: AreaRoutes<PayParamList> = {
  shared: {
    PayBreakdown: { component: PayBreakdownScreen, title: 'Pay breakdown', path: 'pay-breakdown' },
    PayDay: { component: PayDayScreen, title: 'Day’s pay' },
    ReceiptSearch: { component: ReceiptSearchScreen, title: 'Find a receipt' },
  },
  manager: {
    MyEarnings: { component: MyEarningsScreen, title: 'My earnings', path: 'earnings' },
  },
};
