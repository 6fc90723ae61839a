import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';

/**
 * `useQuery` for data that one screen shows. Hidden tabs and covered screens stay mounted, so it
 * pauses refetches and re-renders until its screen has focus again, and then refetches if stale.
 */
export function useScreenQuery<Data>(options: UseQueryOptions<Data>): UseQueryResult<Data> {
  return useQuery({ ...options, subscribed: useIsFocused() });
}
