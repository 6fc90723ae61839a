import { QueryClient } from '@tanstack/react-query';

import { isLongList } from './pages';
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

interface InvalidateOptions {
  /** Marks a list of more than `MAX_LIVE_PAGE_COUNT` pages stale without refetching it. */
  skipsLongLists?: boolean;
}

async function invalidateRoot(
  queryClient: QueryClient,
  rootName: QueryRootName,
  { skipsLongLists = false }: InvalidateOptions,
): Promise<void> {
  const queryKey = queryRoots[rootName];
  // A hidden screen's pending response may predate the change, and would mark its query fresh.
  queryClient.cancelQueries({ queryKey, type: 'inactive' });
  // A refetch does not restart a query's first fetch, whose response may also predate the change.
  const loadingQueries = queryClient.getQueryCache().findAll({
    queryKey,
    fetchStatus: 'fetching',
    predicate: query => query.state.data === undefined,
  });

  queryClient.invalidateQueries({ queryKey, refetchType: 'none' });
  await queryClient.refetchQueries({
    queryKey,
    type: 'active',
    predicate: query => !(skipsLongLists && isLongList(query.state.data)),
  });
  await queryClient.invalidateQueries({ predicate: query => loadingQueries.includes(query) });
}

/** Marks the queries under `rootNames` stale and refetches those that are on screen. */
export async function invalidateRoots(
  queryClient: QueryClient,
  rootNames: readonly QueryRootName[],
  options: InvalidateOptions = {},
): Promise<void> {
  await Promise.all(rootNames.map(rootName => invalidateRoot(queryClient, rootName, options)));
}
