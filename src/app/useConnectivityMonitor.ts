import { useEffect } from 'react';

import { checkServer } from '../core/api';
import type { NetworkStatus } from '../core/platform';
import { getBackoffDelay } from '../core/realtime';
import { useIsForeground } from '../features/common/useIsForeground';
import { setHasNetwork, useConnectivityStore } from '../stores/connectivity.store';

const MAX_POLL_DELAY_MS = 10_000;

/** Checks the server at once and then with backoff. Returns the function that stops it. */
function pollServer(): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function scheduleHealthCheck(failureCount: number): void {
    checkServer();
    timer = setTimeout(
      () => scheduleHealthCheck(failureCount + 1),
      getBackoffDelay(failureCount, MAX_POLL_DELAY_MS),
    );
  }

  scheduleHealthCheck(0);
  return () => clearTimeout(timer);
}

/** Tracks the network, and polls an unreachable server until it answers again. */
export function useConnectivityMonitor(networkStatus: NetworkStatus): void {
  const isForeground = useIsForeground();
  const isServerLost = useConnectivityStore(state => state.hasNetwork && !state.isServerReachable);

  useEffect(() => networkStatus.subscribe(setHasNetwork), [networkStatus]);
  useEffect(
    () => (isForeground && isServerLost ? pollServer() : undefined),
    [isForeground, isServerLost],
  );
}
