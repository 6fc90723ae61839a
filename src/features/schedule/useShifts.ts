import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useScreenQuery } from '../../core/queries';
import { scheduleKeys } from './schedule.keys';
import {
  getWeek,
  listShifts,
  listUpcomingShifts,
  type Shift,
  type UpcomingShift,
  type Week,
} from './schedule.service';

export function useShifts(startDate: string, endDate: string): UseQueryResult<Shift[]> {
  return useScreenQuery({
    queryKey: scheduleKeys.range(startDate, endDate),
    queryFn: () => listShifts(startDate, endDate),
  });
}

/** The signed-in user's published shifts that had not ended when they were fetched. */
export function useUpcomingShifts(): UseQueryResult<UpcomingShift[]> {
  return useQuery({ queryKey: scheduleKeys.upcoming, queryFn: listUpcomingShifts });
}

export function useWeek(weekStart: string): UseQueryResult<Week> {
  return useScreenQuery({
    queryKey: scheduleKeys.week(weekStart),
    queryFn: () => getWeek(weekStart),
  });
}
