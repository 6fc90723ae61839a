import type { QueryClient } from '@tanstack/react-query';

import { invalidateRoots, type QueryRootName } from '../queries';
import { ROOTS_BY_EVENT, serverEvents } from './events';

const BURST_GAP_MS = 400;
const MAX_BURST_DURATION_MS = 5_000;

/**
 * Invalidates queries as server events arrive: at once for the first event of a burst, and once more
 * when the burst ends. Returns the function that stops it.
 */
export function invalidateOnEvents(queryClient: QueryClient): () => void {
  const pendingRoots = new Set<QueryRootName>();
  let burstTimer: ReturnType<typeof setTimeout> | undefined;
  let burstStartTime: number | null = null;

  function flushPendingRoots(): void {
    invalidateRoots(queryClient, [...pendingRoots], { skipsLongLists: true });
    pendingRoots.clear();
  }

  function endBurst(): void {
    burstStartTime = null;
    flushPendingRoots();
  }

  const unsubscribe = serverEvents.subscribe(event => {
    ROOTS_BY_EVENT[event.type].forEach(rootName => pendingRoots.add(rootName));
    if (burstStartTime === null || Date.now() - burstStartTime >= MAX_BURST_DURATION_MS) {
      burstStartTime = Date.now();
      flushPendingRoots();
    }
    clearTimeout(burstTimer);
    burstTimer = setTimeout(endBurst, BURST_GAP_MS);
  });

  return () => {
    unsubscribe();
    clearTimeout(burstTimer);
  };
}
