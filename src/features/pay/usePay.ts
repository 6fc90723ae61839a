import type { UseQueryResult } from '@tanstack/react-query';

import { useScreenQuery } from '../../core/queries';
import { payKeys } from './pay.keys';
import {
  fetchDashboard,
  fetchPayBreakdown,
  type Dashboard,
  type PayBreakdown,
  type PaySelection,
} from './pay.service';

/** Pay grows each minute while someone is on the clock, and no server event reports that. */
const ON_THE_CLOCK_REFETCH_INTERVAL_MS = 60_000;

function hasOpenPunch(breakdown: PayBreakdown | undefined): boolean {
  return breakdown?.days.some(day => day.punches.some(punch => punch.end === null)) ?? false;
}

export function useDashboard(selection: PaySelection): UseQueryResult<Dashboard> {
  return useScreenQuery({
    queryKey: payKeys.dashboard(selection),
    queryFn: () => fetchDashboard(selection),
    refetchInterval: ({ state: { data } }) =>
      data?.clock.clockIn && data.nextDate === null ? ON_THE_CLOCK_REFETCH_INTERVAL_MS : false,
  });
}

export function usePayBreakdown(selection: PaySelection): UseQueryResult<PayBreakdown> {
  return useScreenQuery({
    queryKey: payKeys.breakdown(selection),
    queryFn: () => fetchPayBreakdown(selection),
    refetchInterval: ({ state }) => hasOpenPunch(state.data) && ON_THE_CLOCK_REFETCH_INTERVAL_MS,
  });
}
