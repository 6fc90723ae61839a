import type { ReactElement } from 'react';

import { TabScreen } from '../../features/common';
import { NotificationBell } from '../../features/notifications/components/NotificationBell';

export function TodayScreen(): ReactElement {
  return <TabScreen title="Today" action={<NotificationBell />} />;
}
