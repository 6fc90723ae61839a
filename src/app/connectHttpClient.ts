import { configureHttpClient } from '../core/api/httpClient';
import type { Services } from '../core/platform';
import { endRevokedSession, endDeletedAccountSession } from '../features/auth/session';
import { setIsServerReachable } from '../stores/connectivity.store';
import { getSession } from '../stores/session.store';

export function connectHttpClient(services: Services): void {
  configureHttpClient({
    baseUrl: services.apiUrl,
    getToken: () => getSession()?.token,
    onUnauthorized: ({ code }) =>
      code === 'account_deleted' ? endDeletedAccountSession(services) : endRevokedSession(services),
    onReachabilityChange: setIsServerReachable,
  });
}
