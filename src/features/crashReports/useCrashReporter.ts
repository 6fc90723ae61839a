import { useEffect, useMemo } from 'react';

import type { Services } from '../../core/platform';
import { useIsOnline } from '../../stores/connectivity.store';
import { createCrashReporter, type CrashReporter } from './crashReporter';

/** Reports uncaught errors, and sends stored reports at launch and after each reconnection. */
export function useCrashReporter(services: Services): CrashReporter {
  const reporter = useMemo(() => createCrashReporter(services), [services]);
  const isOnline = useIsOnline();

  useEffect(() => services.uncaughtErrors.subscribe(reporter.reportError), [services, reporter]);
  useEffect(() => {
    if (isOnline) {
      reporter.sendStoredReports();
    }
  }, [isOnline, reporter]);

  return reporter;
}
