import { useConnectivityStore } from '../../src/stores/connectivity.store';
import { clearPendingDeepLink } from '../../src/stores/deepLink.store';
import { resetPeriod } from '../../src/stores/period.store';
import { useSessionStore } from '../../src/stores/session.store';

/** Returns the module-level stores to their state at launch. */
export function resetStores(): void {
  useSessionStore.setState(useSessionStore.getInitialState());
  useConnectivityStore.setState(useConnectivityStore.getInitialState());
  clearPendingDeepLink();
  resetPeriod();
}
