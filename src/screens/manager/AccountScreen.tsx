import type { ReactElement } from 'react';

import { AccountOverview } from '../../features/account/components/AccountOverview';
import { StackScreen } from '../../features/common';

export function AccountScreen(): ReactElement {
  return (
    <StackScreen>
      <AccountOverview />
    </StackScreen>
  );
}
