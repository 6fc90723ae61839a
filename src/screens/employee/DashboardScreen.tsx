import type { ReactElement } from 'react';

import { TabScreen } from '../../features/common';
import { NotificationBell } from '../../features/notifications/components/NotificationBell';

export function DashboardScreen(): ReactElement {
  return <TabScreen title="Dashboard" action={<NotificationBell />} />;
}
