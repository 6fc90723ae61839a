import { useEffect, useEffectEvent } from 'react';

const CLEANUP_TIMEOUT_MS = 2_000;

type Cleanup = () => Promise<unknown>;

const cleanups = new Set<Cleanup>();

/**
 * Runs `cleanup` at sign-out while the calling component is mounted. Its requests fail when the phone
 * is offline or the token is already revoked, so it must do its local work regardless of them.
 */
export function useSignOutCleanup(cleanup: Cleanup): void {
  const runCleanup = useEffectEvent(cleanup);

  useEffect(() => {
    const registeredCleanup: Cleanup = () => runCleanup();
    cleanups.add(registeredCleanup);
    return () => {
      cleanups.delete(registeredCleanup);
    };
  }, []);
}

/** Runs each cleanup once. Neither a failure nor a slow request prevents the sign-out. */
export function runSignOutCleanups(): Promise<void> {
  const results = [...cleanups].map(async cleanup => cleanup());
  cleanups.clear();

  return new Promise(resolve => {
    const timer = setTimeout(resolve, CLEANUP_TIMEOUT_MS);
    Promise.allSettled(results).then(() => {
      clearTimeout(timer);
      resolve();
    });
  });
}
