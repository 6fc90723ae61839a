import { queryRoots } from '../../core/queries';
import type { TimeOffFilter } from './timeOff.service';

export const timeOffKeys = {
  list: (filter: TimeOffFilter) => [...queryRoots.timeOff, 'list', filter],
  pending: [...queryRoots.timeOff, 'pending'],
};
