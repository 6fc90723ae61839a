import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { getClockOffset } from '../../core/format';
import { queryRoots } from '../../core/queries';
import { useServices } from '../../core/services';
import { getCurrentUser, getStore } from './auth.service';
import { updateSession } from './session';

/** Copies the `me` and `store` queries into the session, so that invalidating them updates every screen. */
export function useSessionSync(): void {
  const services = useServices();
  const { data: user } = useQuery({ queryKey: queryRoots.me, queryFn: getCurrentUser });
  const { data: store, dataUpdatedAt } = useQuery({
    queryKey: queryRoots.store,
    queryFn: getStore,
  });

  useEffect(() => {
    if (user) {
      updateSession(services, { user });
    }
  }, [services, user]);

  useEffect(() => {
    if (store) {
      updateSession(services, { store, clockOffsetMs: getClockOffset(store.now, dataUpdatedAt) });
    }
  }, [services, store, dataUpdatedAt]);
}
