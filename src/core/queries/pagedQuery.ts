import { useIsFocused } from '@react-navigation/native';
import {
  hashKey,
  useInfiniteQuery,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
  type QueryKey,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import { isLongList, MAX_LIVE_PAGE_COUNT, truncatePages } from './pages';

export interface Page<Item> {
  items: Item[];
  nextCursor?: string | null;
}

export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]> & {
  /** Call it when the first rows are in view. It makes a long list follow server events again. */
  dropDeepPages: () => void;
};

interface PagedQueryOptions<Item> {
  queryKey: QueryKey;
  /** `cursor` is undefined for the first page. */
  fetchPage: (cursor: string | undefined) => Promise<Page<Item>>;
  enabled?: boolean;
  /** Keeps the previous key's items on screen while a changed search loads. */
  keepsPreviousItems?: boolean;
}

function flattenPages<Item>(data: InfiniteData<Page<Item>>): Item[] {
  return data.pages.flatMap(page => page.items);
}

/** Truncates a long list and marks it stale, because server events have skipped it. */
function dropDeepPages(queryClient: QueryClient, queryHash: string): void {
  const query = queryClient.getQueryCache().get(queryHash);
  if (query && isLongList(query.state.data)) {
    const { queryKey, state } = query;
    queryClient.setQueryData(queryKey, truncatePages(query.state.data, MAX_LIVE_PAGE_COUNT), {
      updatedAt: state.dataUpdatedAt,
    });
    queryClient.invalidateQueries({ queryKey, exact: true });
  }
}

/**
 * Reads a keyset-paginated list. `data` holds the items of every loaded page. Like `useScreenQuery`,
 * it pauses while its screen is hidden.
 */
export function usePagedQuery<Item>({
  queryKey,
  fetchPage,
  enabled,
  keepsPreviousItems = false,
}: PagedQueryOptions<Item>): PagedQuery<Item> {
  const queryClient = useQueryClient();
  const queryHash = hashKey(queryKey);
  const query = useInfiniteQuery<Page<Item>, Error, Item[], QueryKey, string | null>({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam ?? undefined),
    initialPageParam: null,
    getNextPageParam: lastPage => lastPage.nextCursor,
    select: flattenPages,
    enabled,
    subscribed: useIsFocused(),
    placeholderData: keepsPreviousItems ? previousData => previousData : undefined,
  });

  // The list opens at its first row next time.
  useEffect(() => () => dropDeepPages(queryClient, queryHash), [queryClient, queryHash]);

  return { ...query, dropDeepPages: () => dropDeepPages(queryClient, queryHash) };
}
