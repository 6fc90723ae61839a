import { useEffect, type ReactElement } from 'react';
import { StatusBar, StyleSheet } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import type { Services } from '../core/platform';
import { removePersistedCache } from '../core/queries/persistedCache';
import { ServicesContext } from '../core/services';
import { restoreSession } from '../features/auth/session';
import { ToastHost } from '../features/common';
import { ErrorBoundary } from '../features/crashReports/components/ErrorBoundary';
import { useCrashReporter } from '../features/crashReports/useCrashReporter';
import { AuthNavigator } from '../navigation/AuthNavigator';
import { useIncomingLinks } from '../navigation/useIncomingLinks';
import { useSessionStore } from '../stores/session.store';
import { colors } from '../ui';
import { connectHttpClient } from './connectHttpClient';
import { SessionProviders } from './SessionProviders';
import { SignedInApp } from './SignedInApp';
import { useConnectivityMonitor } from './useConnectivityMonitor';

function SessionSwitch(): ReactElement | null {
  const { isRestoring, session } = useSessionStore();

  if (isRestoring) {
    return null;
  }
  if (!session) {
    return <AuthNavigator />;
  }
  return (
    <SessionProviders key={session.token} session={session}>
      <SignedInApp />
    </SessionProviders>
  );
}

export function App({ services }: { services: Services }): ReactElement {
  useEffect(() => {
    connectHttpClient(services);
    restoreSession(services);
  }, [services]);
  useConnectivityMonitor(services.networkStatus);
  useIncomingLinks();
  const crashReporter = useCrashReporter(services);

  return (
    <ServicesContext value={services}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics} style={styles.root}>
        <StatusBar barStyle="dark-content" />
        <ErrorBoundary
          onError={crashReporter.reportError}
          clearCache={() => removePersistedCache(services.keyValueStorage)}
        >
          <SessionSwitch />
          <ToastHost />
        </ErrorBoundary>
      </SafeAreaProvider>
    </ServicesContext>
  );
}

const styles = StyleSheet.create({
  root: { backgroundColor: colors.background },
});
