import type { ReactElement } from 'react';

import { PersonAvatar, TabScreen, useAppNavigation } from '../../features/common';
import { NotificationBell } from '../../features/notifications/components/NotificationBell';
import { useSession } from '../../stores/session.store';
import { ListRow, RowGroup, SectionHeader } from '../../ui';

const STORE_LINKS = [
  {
    route: 'Sales',
    title: 'Sales',
    subtitle: 'Find, edit or void a receipt',
    icon: 'receipt-text-outline',
  },
  {
    route: 'Reports',
    title: 'Reports',
    subtitle: 'Sales, hours, stock and profit',
    icon: 'chart-bar',
  },
  {
    route: 'Catalog',
    title: 'Catalog',
    subtitle: 'Services and products',
    icon: 'tag-outline',
  },
  {
    route: 'Assistant',
    title: 'Assistant',
    subtitle: 'Ask about your store',
    icon: 'creation-outline',
  },
  {
    route: 'Payroll',
    title: 'Payroll',
    subtitle: 'Pay periods and timecards',
    icon: 'wallet-outline',
  },
  {
    route: 'StoreSettings',
    title: 'Store settings',
    subtitle: 'Name and tax rate',
    icon: 'cog-outline',
  },
] as const;

export function MoreScreen(): ReactElement {
  const navigation = useAppNavigation();
  const { user, store } = useSession();

  return (
    <TabScreen overline={store.name} title="More" action={<NotificationBell />}>
      <RowGroup>
        {STORE_LINKS.map(({ route, ...rowProps }) => (
          <ListRow key={route} {...rowProps} onPress={() => navigation.navigate(route)} />
        ))}
      </RowGroup>
      <SectionHeader title="You" />
      <RowGroup>
        <ListRow
          icon="cash-multiple"
          title="My earnings"
          subtitle="Your own sales, hours and pay"
          onPress={() => navigation.navigate('MyEarnings')}
        />
        <ListRow
          icon="trophy-outline"
          title="My bonuses"
          subtitle="Your own goals and awards"
          onPress={() => navigation.navigate('MyBonuses')}
        />
        <ListRow
          leading={<PersonAvatar person={user} />}
          title="Account"
          subtitle={user.name}
          onPress={() => navigation.navigate('Account')}
        />
      </RowGroup>
    </TabScreen>
  );
}
