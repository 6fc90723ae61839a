import {
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

export interface Page<Item> {
  items: Item[];
  nextCursor?: string | null;
}

export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>;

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

/** Reads a keyset-paginated list. `data` holds the items of every loaded page. */
export function usePagedQuery<Item>({
  queryKey,
  fetchPage,
  enabled,
  keepsPreviousItems = false,
}: PagedQueryOptions<Item>): PagedQuery<Item> {
  return useInfiniteQuery<Page<Item>, Error, Item[], QueryKey, string | null>({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam ?? undefined),
    initialPageParam: null,
    getNextPageParam: lastPage => lastPage.nextCursor,
    select: flattenPages,
    enabled,
    placeholderData: keepsPreviousItems ? previousData => previousData : undefined,
  });
}
