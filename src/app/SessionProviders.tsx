import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';

import { createQueryClient } from '../core/queries';
import { createPersistOptions } from '../core/queries/persistedCache';
import { useServices } from '../core/services';
import { getSession, SessionContext, type Session } from '../stores/session.store';
import { useStoreToday } from './useStoreToday';

interface SessionProvidersProps {
  session: Session;
  children: ReactNode;
}

/** Owns one session's query cache. Give it `key={session.token}`. */
export function SessionProviders({ session, children }: SessionProvidersProps): ReactElement {
  const { keyValueStorage, deviceInfo } = useServices();
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(() =>
    createPersistOptions(keyValueStorage, {
      userId: session.user.id,
      appVersion: deviceInfo.appVersion,
      isSignedIn: () => getSession()?.token === session.token,
    }),
  );
  const today = useStoreToday(session.clockOffsetMs);
  const activeSession = useMemo(() => ({ ...session, today }), [session, today]);

  useEffect(() => () => queryClient.clear(), [queryClient]);

  return (
    <SessionContext value={activeSession}>
      <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
        {children}
      </PersistQueryClientProvider>
    </SessionContext>
  );
}
