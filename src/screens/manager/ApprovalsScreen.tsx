import type { ReactElement } from 'react';

import { TabScreen } from '../../features/common';
import { NotificationBell } from '../../features/notifications/components/NotificationBell';

export function ApprovalsScreen(): ReactElement {
  return <TabScreen title="Approvals" action={<NotificationBell />} />;
}
