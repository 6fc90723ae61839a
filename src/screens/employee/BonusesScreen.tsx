import type { ReactElement } from 'react';

import { OwnBonusList } from '../../features/bonuses/components/OwnBonusList';
import { useOwnAwards, useOwnBonuses } from '../../features/bonuses/useOwnBonuses';
import { TabScreen } from '../../features/common';
import { NotificationBell } from '../../features/notifications/components/NotificationBell';

export function BonusesScreen(): ReactElement {
  const bonuses = useOwnBonuses();
  const awards = useOwnAwards();
  const activeCount = bonuses.data?.active.length;

  return (
    <TabScreen
      overline={activeCount ? `${activeCount} active` : 'Your goals'}
      title="Bonuses"
      action={<NotificationBell />}
      queries={[bonuses, awards]}
      scrollable={false}
    >
      <OwnBonusList bonuses={bonuses} awards={awards} />
    </TabScreen>
  );
}
