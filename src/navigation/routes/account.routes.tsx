import { AccountScreen } from '../../screens/manager/AccountScreen';
import { StoreSettingsScreen } from '../../screens/manager/StoreSettingsScreen';
import { ChangePinScreen } from '../../screens/shared/ChangePinScreen';
import { DeleteAccountScreen } from '../../screens/shared/DeleteAccountScreen';
import { ProfileScreen } from '../../screens/shared/ProfileScreen';
import type { AreaRoutes } from '../areaRoutes';

export type AccountParamList = {
  Account: undefined;
  Profile: undefined;
  ChangePin: undefined;
  DeleteAccount: undefined;
  StoreSettings: undefined;
};

export const accountRoutes: AreaRoutes<AccountParamList> = {
  shared: {
    Profile: { component: ProfileScreen, title: 'Profile' },
    ChangePin: { component: ChangePinScreen, title: 'Change PIN' },
    DeleteAccount: { component: DeleteAccountScreen, title: 'Delete account' },
  },
  manager: {
    Account: { component: AccountScreen, title: 'Account', path: 'account' },
    StoreSettings: { component: StoreSettingsScreen, title: 'Store settings' },
  },
};
