import { focusManager, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { checkServer } from '../core/api';
import { invalidateOnEvents, openEventSocket, serverEvents } from '../core/realtime';
import { useServices } from '../core/services';
import { endRevokedSession, endDeletedAccountSession } from '../features/auth/session';
import { useIsForeground } from '../features/common/useIsForeground';
import { selectIsOnline, useConnectivityStore, useIsOnline } from '../stores/connectivity.store';
import { useSession } from '../stores/session.store';

/** Keeps queries current. The socket is open only while the app is in the foreground and online. */
export function useLiveUpdates(): void {
  const services = useServices();
  const queryClient = useQueryClient();
  const { token } = useSession();
  const isForeground = useIsForeground();
  const isOnline = useIsOnline();

  useEffect(() => invalidateOnEvents(queryClient), [queryClient]);

  useEffect(() => {
    if (!isForeground || !isOnline) {
      return undefined;
    }
    return openEventSocket({
      apiUrl: services.apiUrl,
      token,
      onEvent: serverEvents.emit,
      onDisconnect: checkServer,
      onSessionRevoked: () => endRevokedSession(services),
      onAccountDeleted: () => endDeletedAccountSession(services),
    });
  }, [services, token, isForeground, isOnline]);

  // Some networks block WebSockets, so returning to the app or going online refetches without one.
  useEffect(() => focusManager.setFocused(isForeground), [isForeground]);
  useEffect(
    () =>
      useConnectivityStore.subscribe((state, previousState) => {
        if (selectIsOnline(state) && !selectIsOnline(previousState)) {
          serverEvents.emit({ type: 'resync' });
        }
      }),
    [],
  );
}
