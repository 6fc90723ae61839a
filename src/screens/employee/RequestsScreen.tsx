import type { ReactElement } from 'react';

import { TabScreen } from '../../features/common';
import { NotificationBell } from '../../features/notifications/components/NotificationBell';

export function RequestsScreen(): ReactElement {
  return <TabScreen title="Requests" action={<NotificationBell />} />;
}
