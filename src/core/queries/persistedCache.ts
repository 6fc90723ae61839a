import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { DehydratedState } from '@tanstack/react-query';
import type {
  PersistedClient,
  PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';

import type { KeyValueStorage } from '../platform';
import { isPaged, truncatePages } from './pages';

const STORAGE_KEY = 'queryCache';
const MAX_AGE_MS = 14 * 24 * 60 * 60 * 1000;
const MAX_QUERY_COUNT = 80;
const MAX_PAGE_COUNT = 2;
// Android cannot read a storage row over 2 MB, and a character takes up to 3 bytes.
const MAX_CHARACTER_COUNT = 600_000;

type DehydratedQuery = DehydratedState['queries'][number];

/** Stores a query as stale data without its last error, so it paints at once and then refetches. */
function prepareQuery(query: DehydratedQuery): DehydratedQuery {
  const { data } = query.state;
  return {
    ...query,
    state: {
      ...query.state,
      data: isPaged(data) ? truncatePages(data, MAX_PAGE_COUNT) : data,
      status: 'success',
      error: null,
      fetchFailureReason: null,
      isInvalidated: true,
    },
  };
}

/** Serializes the most recently updated queries that fit within the limits. */
export function serializeCache(client: PersistedClient): string {
  const candidates = [...client.clientState.queries]
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .slice(0, MAX_QUERY_COUNT)
    .map(prepareQuery);

  const queries: DehydratedQuery[] = [];
  let characterCount = 0;
  for (const query of candidates) {
    const queryLength = JSON.stringify(query).length;
    if (characterCount + queryLength <= MAX_CHARACTER_COUNT) {
      queries.push(query);
      characterCount += queryLength;
    }
  }
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}

interface CacheOwner {
  userId: string;
  appVersion: string;
  isSignedIn: () => boolean;
}

/**
 * A cache written for another `userId` or `appVersion` is discarded on restore. A query opts out with
 * `meta: { isPersisted: false }`.
 */
export function createPersistOptions(
  storage: KeyValueStorage,
  { userId, appVersion, isSignedIn }: CacheOwner,
): Omit<PersistQueryClientOptions, 'queryClient'> {
  return {
    buster: `${appVersion}:${userId}`,
    maxAge: MAX_AGE_MS,
    dehydrateOptions: {
      // The default omits a query whose refetch failed, which would empty the cache while offline.
      shouldDehydrateQuery: query =>
        query.state.data !== undefined && query.meta?.isPersisted !== false,
      shouldDehydrateMutation: () => false,
    },
    persister: createAsyncStoragePersister({
      key: STORAGE_KEY,
      serialize: serializeCache,
      storage: {
        getItem: key => storage.getItem(key),
        removeItem: key => storage.removeItem(key),
        // Writes are throttled, so one can still be pending at sign-out.
        setItem: (key, value) => (isSignedIn() ? storage.setItem(key, value) : undefined),
      },
    }),
  };
}

export function removePersistedCache(storage: KeyValueStorage): Promise<void> {
  return storage.removeItem(STORAGE_KEY);
}
