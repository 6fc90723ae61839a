import type { ReactElement } from 'react';

import { AccountOverview } from '../../features/account/components/AccountOverview';
import { TabScreen } from '../../features/common';
import { NotificationBell } from '../../features/notifications/components/NotificationBell';
import { useSession } from '../../stores/session.store';

export function AccountTabScreen(): ReactElement {
  const { store } = useSession();

  return (
    <TabScreen overline={store.name} title="Account" action={<NotificationBell />}>
      <AccountOverview />
    </TabScreen>
  );
}
