import type { UseQueryResult } from '@tanstack/react-query';

import { queryRoots, useScreenQuery } from '../../core/queries';
import { getTodaySummary, type TodaySummary } from './today.service';

/** The current hour and the comparison with last week change without any server event. */
const REFETCH_INTERVAL_MS = 5 * 60 * 1000;

export function useTodaySummary(): UseQueryResult<TodaySummary> {
  return useScreenQuery({
    queryKey: queryRoots.today,
    queryFn: getTodaySummary,
    refetchInterval: REFETCH_INTERVAL_MS,
  });
}
