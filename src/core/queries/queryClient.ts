import { QueryClient } from '@tanstack/react-query';

import { queryRoots, type QueryRootName } from './queryRoots';

const STALE_TIME_MS = 30_000;
const GARBAGE_COLLECTION_TIME_MS = 24 * 60 * 60 * 1000;

/**
 * Each session has its own client, so a response that arrives after sign-out cannot reach the next
 * user's cache.
 */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        gcTime: GARBAGE_COLLECTION_TIME_MS,
        // The connectivity monitor retries instead: it refetches once the server answers again.
        networkMode: 'always',
        retry: false,
      },
      // The default mode queues a mutation while offline and sends it later.
      mutations: { networkMode: 'always' },
    },
  });
}

async function invalidateRoot(queryClient: QueryClient, rootName: QueryRootName): Promise<void> {
  const queryKey = queryRoots[rootName];
  // Invalidation does not restart a query's first fetch, whose response may predate the change.
  const loadingQueries = queryClient.getQueryCache().findAll({
    queryKey,
    fetchStatus: 'fetching',
    predicate: query => query.state.data === undefined,
  });

  await queryClient.invalidateQueries({ queryKey });
  await queryClient.invalidateQueries({ predicate: query => loadingQueries.includes(query) });
}

/** Marks the queries under `rootNames` stale and refetches those that are mounted. */
export async function invalidateRoots(
  queryClient: QueryClient,
  rootNames: readonly QueryRootName[],
): Promise<void> {
  await Promise.all(rootNames.map(rootName => invalidateRoot(queryClient, rootName)));
}
