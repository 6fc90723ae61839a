import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useState, type ReactElement } from 'react';

import { clearPendingDeepLink, useDeepLinkStore } from '../stores/deepLink.store';
import { useSession } from '../stores/session.store';
import { getDeepLinkAction } from './deepLinks';
import { RoleTabs } from './RoleTabs';
import { getStackRoutes } from './routes';
import { navigationTheme, useStackScreenOptions } from './screenOptions';

const Stack = createNativeStackNavigator();

/** The signed-in user's stack. It registers only the screens of their role. */
export function RoleNavigator(): ReactElement {
  const { role } = useSession().user;
  const screenOptions = useStackScreenOptions();
  const navigationRef = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);
  const pendingUrl = useDeepLinkStore(state => state.pendingUrl);

  useEffect(() => {
    if (!isReady || pendingUrl === null) {
      return;
    }
    clearPendingDeepLink();
    const action = getDeepLinkAction(pendingUrl, role);
    if (action) {
      navigationRef.dispatch(action);
    }
  }, [isReady, pendingUrl, role, navigationRef]);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator screenOptions={screenOptions}>
        <Stack.Screen name="Tabs" component={RoleTabs} options={{ headerShown: false }} />
        {Object.entries(getStackRoutes(role)).map(([name, { component, title }]) => (
          <Stack.Screen key={name} name={name} component={component} options={{ title }} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
