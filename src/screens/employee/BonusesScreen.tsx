import type { ReactElement } from 'react';

import { TabScreen } from '../../features/common';
import { NotificationBell } from '../../features/notifications/components/NotificationBell';

export function BonusesScreen(): ReactElement {
  return <TabScreen title="Bonuses" action={<NotificationBell />} />;
}
