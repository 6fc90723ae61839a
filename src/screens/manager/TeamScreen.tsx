import type { ReactElement } from 'react';

import { TabScreen } from '../../features/common';
import { NotificationBell } from '../../features/notifications/components/NotificationBell';

export function TeamScreen(): ReactElement {
  return <TabScreen title="Team" action={<NotificationBell />} />;
}
