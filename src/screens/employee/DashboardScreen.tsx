import type { ReactElement } from 'react';

import { TabScreen } from '../../features/common';
import { NotificationBell } from '../../features/notifications/components/NotificationBell';
import { EarningsList } from '../../features/pay/components/EarningsList';
import { useEarnings } from '../../features/pay/useEarnings';
import { getFirstName } from '../../features/receipts/receiptLabels';
import { useSession } from '../../stores/session.store';

/** The title stays on screen, so a longer name would take several lines from the figures. */
const MAX_GREETING_NAME_LENGTH = 12;

export function DashboardScreen(): ReactElement {
  const { user, store } = useSession();
  const earnings = useEarnings();
  const firstName = getFirstName(user.name);

  return (
    <TabScreen
      overline={store.name}
      title={firstName.length > MAX_GREETING_NAME_LENGTH ? 'Hello' : `Hello, ${firstName}`}
      action={<NotificationBell />}
      queries={[earnings.dashboard, earnings.sales]}
      scrollable={false}
    >
      <EarningsList {...earnings} />
    </TabScreen>
  );
}
