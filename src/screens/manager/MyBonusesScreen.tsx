import type { ReactElement } from 'react';

import { OwnBonusList } from '../../features/bonuses/components/OwnBonusList';
import { useOwnAwards, useOwnBonuses } from '../../features/bonuses/useOwnBonuses';
import { StackScreen } from '../../features/common';

export function MyBonusesScreen(): ReactElement {
  const bonuses = useOwnBonuses();
  const awards = useOwnAwards();

  return (
    <StackScreen queries={[bonuses, awards]} scrollable={false}>
      <OwnBonusList bonuses={bonuses} awards={awards} />
    </StackScreen>
  );
}
