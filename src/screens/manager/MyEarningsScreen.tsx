import type { ReactElement } from 'react';

import { StackScreen } from '../../features/common';
import { EarningsList } from '../../features/pay/components/EarningsList';
import { useEarnings } from '../../features/pay/useEarnings';

export function MyEarningsScreen(): ReactElement {
  const earnings = useEarnings();

  return (
    <StackScreen queries={[earnings.dashboard, earnings.sales]} scrollable={false}>
      <EarningsList {...earnings} />
    </StackScreen>
  );
}
