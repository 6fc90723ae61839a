import { queryRoots } from '../../core/queries';

export const scheduleKeys = {
  range: (startDate: string, endDate: string) => [
    ...queryRoots.shifts,
    'range',
    startDate,
    endDate,
  ],
  week: (weekStart: string) => [...queryRoots.shifts, 'week', weekStart],
  upcoming: [...queryRoots.shifts, 'upcoming'],
};
