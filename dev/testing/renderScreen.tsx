import {
  createNavigationContainerRef,
  NavigationContainer,
  type NavigationAction,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClientProvider, type QueryClient } from '@tanstack/react-query';
import { act, render } from '@testing-library/react-native';
import { useEffect, type ReactElement, type ReactNode } from 'react';

import { connectHttpClient } from '../../src/app/connectHttpClient';
import type { Role, Store, User } from '../../src/core/api';
import { getClockOffset } from '../../src/core/format';
import { createQueryClient } from '../../src/core/queries';
import { invalidateOnEvents, serverEvents, type ServerEvent } from '../../src/core/realtime';
import { ServicesContext } from '../../src/core/services';
import { ToastHost } from '../../src/features/common';
import { useStackScreenOptions } from '../../src/navigation/screenOptions';
import { setHasNetwork } from '../../src/stores/connectivity.store';
import { SessionContext, setSession } from '../../src/stores/session.store';
import { authFixtures } from '../fixtures/auth.fixtures';
import { createFakeServices, type FakeServices } from './fakeServices';
import { resetStores } from './resetStores';
import { stubApi, type StubApi, type StubRoutes } from './stubApi';

interface RenderScreenOptions {
  routes?: StubRoutes;
  role?: Role;
  user?: Partial<User>;
  store?: Partial<Store>;
  params?: object;
  /** Stubs still respond when false, which stands in for cached data. */
  isOnline?: boolean;
  services?: FakeServices;
}

interface RenderedScreen extends StubApi {
  services: FakeServices;
  queryClient: QueryClient;
  /** Each route that the screen opened. The screen itself stays mounted. */
  openedRoutes: { name: string; params?: object }[];
  hasGoneBack(): boolean;
  setIsOnline(isOnline: boolean): void;
  emitServerEvent(event: ServerEvent): void;
}

const Stack = createNativeStackNavigator();

function TestStack({
  queryClient,
  children,
}: {
  queryClient: QueryClient;
  children: ReactNode;
}): ReactElement {
  useEffect(() => invalidateOnEvents(queryClient), [queryClient]);

  return (
    <Stack.Navigator screenOptions={useStackScreenOptions()}>
      <Stack.Screen name="Previous">{() => null}</Stack.Screen>
      <Stack.Screen name="Subject">{() => children}</Stack.Screen>
    </Stack.Navigator>
  );
}

/** Renders one screen or component, signed in at the fixture store on Friday 2027-01-08 at 14:41. */
export function renderScreen(
  element: ReactElement,
  options: RenderScreenOptions = {},
): RenderedScreen {
  const {
    routes,
    role = 'employee',
    params,
    isOnline = true,
    services = createFakeServices(),
  } = options;
  const store = { ...authFixtures.store, ...options.store };
  const session = {
    token: 'test-token',
    user: { ...authFixtures[role], ...options.user },
    store,
    clockOffsetMs: getClockOffset(store.now, Date.now()),
  };
  const queryClient = createQueryClient();
  const navigationRef = createNavigationContainerRef();
  const openedRoutes: RenderedScreen['openedRoutes'] = [];
  const api = stubApi(routes);

  function recordNavigation({ payload }: NavigationAction): void {
    const route = payload as RenderedScreen['openedRoutes'][number];
    openedRoutes.push({ name: route.name, params: route.params });
  }

  resetStores();
  setSession(session);
  setHasNetwork(isOnline);
  connectHttpClient(services);

  render(
    <ServicesContext value={services}>
      <SessionContext value={{ ...session, today: store.today }}>
        <QueryClientProvider client={queryClient}>
          <NavigationContainer
            ref={navigationRef}
            initialState={{ routes: [{ name: 'Previous' }, { name: 'Subject', params }] }}
            onUnhandledAction={recordNavigation}
          >
            <TestStack queryClient={queryClient}>{element}</TestStack>
          </NavigationContainer>
          <ToastHost />
        </QueryClientProvider>
      </SessionContext>
    </ServicesContext>,
  );

  return {
    ...api,
    services,
    queryClient,
    openedRoutes,
    hasGoneBack: () => !navigationRef.canGoBack(),
    setIsOnline: nextIsOnline => act(() => setHasNetwork(nextIsOnline)),
    emitServerEvent: event => act(() => serverEvents.emit(event)),
  };
}
