import type { ReactElement } from 'react';

import { TabScreen } from '../../features/common';
import { NotificationBell } from '../../features/notifications/components/NotificationBell';
import { EarningsList } from '../../features/pay/components/EarningsList';
import { useEarnings } from '../../features/pay/useEarnings';
import { getFirstName } from '../../features/receipts/receiptLabels';
import { useSession } from '../../stores/session.store';

export function DashboardScreen(): ReactElement {
  const { user, store } = useSession();
  const earnings = useEarnings();

  return (
    <TabScreen
      overline={store.name}
      title={`Hello, ${getFirstName(user.name)}`}
      action={<NotificationBell />}
      queries={[earnings.dashboard, earnings.sales]}
      scrollable={false}
    >
      <EarningsList {...earnings} />
    </TabScreen>
  );
}
