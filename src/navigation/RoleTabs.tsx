import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { useSession } from '../stores/session.store';
import { TabBar } from './TabBar';
import { TABS_BY_ROLE } from './tabs';
import type { TabParamList } from './types';

const Tabs = createBottomTabNavigator<TabParamList>();

export function RoleTabs(): ReactElement {
  const tabs = TABS_BY_ROLE[useSession().user.role];

  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={props => <TabBar {...props} tabs={tabs} />}
    >
      {tabs.map(({ name, component }) => (
        <Tabs.Screen key={name} name={name} component={component} />
      ))}
    </Tabs.Navigator>
  );
}
