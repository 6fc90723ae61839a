import type { InfiniteData } from '@tanstack/react-query';

/** A refetch requests each loaded page in turn, so server events skip a list with more pages. */
export const MAX_LIVE_PAGE_COUNT = 5;

export function isPaged(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pages' in data && 'pageParams' in data;
}

export function isLongList(data: unknown): data is InfiniteData<unknown> {
  return isPaged(data) && data.pages.length > MAX_LIVE_PAGE_COUNT;
}

export function truncatePages(
  { pages, pageParams }: InfiniteData<unknown>,
  pageCount: number,
): InfiniteData<unknown> {
  return { pages: pages.slice(0, pageCount), pageParams: pageParams.slice(0, pageCount) };
}
