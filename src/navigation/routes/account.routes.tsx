import { AccountScreen } from '../../screens/manager/AccountScreen';
import type { AreaRoutes } from '../areaRoutes';

export type AccountParamList = {
  Account: undefined;
  StoreSettings: undefined;
};

export const accountRoutes: AreaRoutes<AccountParamList> = {
  manager: { Account: { component: AccountScreen, title: 'Account', path: 'account' } },
};
