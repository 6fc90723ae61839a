import { render } from '@testing-library/react-native';

import { App } from '../../src/app/App';
import type { Role } from '../../src/core/api';
import { startSession } from '../../src/features/auth/session';
import { authFixtures } from '../fixtures/auth.fixtures';
import { createFakeServices, type FakeServices } from './fakeServices';
import { installFakeWebSocket, type FakeWebSocket } from './FakeWebSocket';
import { resetStores } from './resetStores';
import { stubApi, type StubApi, type StubRoutes } from './stubApi';

interface RenderAppOptions {
  routes?: StubRoutes;
  /** Stores a session for this role before launch. Omit it to launch with what `services` holds. */
  signedInAs?: Role;
  /** Pass an earlier render's services to simulate a restart. */
  services?: FakeServices;
}

interface RenderedApp extends StubApi {
  services: FakeServices;
  sockets: FakeWebSocket[];
}

/** Launches the whole app. */
export async function renderApp({
  routes,
  signedInAs,
  services = createFakeServices(),
}: RenderAppOptions = {}): Promise<RenderedApp> {
  const { store } = authFixtures;
  const user = authFixtures[signedInAs ?? 'employee'];
  if (signedInAs) {
    await startSession(services, { token: 'test-token', user, store });
  }
  const api = stubApi({
    'GET /me': user,
    'GET /store': store,
    'GET /health': {},
    'POST /auth/logout': null,
    ...routes,
  });
  const sockets = installFakeWebSocket();

  resetStores();
  render(<App services={services} />);
  return { ...api, services, sockets };
}
