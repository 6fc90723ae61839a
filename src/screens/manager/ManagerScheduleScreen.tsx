import type { ReactElement } from 'react';

import { TabScreen } from '../../features/common';
import { NotificationBell } from '../../features/notifications/components/NotificationBell';

export function ManagerScheduleScreen(): ReactElement {
  return <TabScreen title="Schedule" action={<NotificationBell />} />;
}
