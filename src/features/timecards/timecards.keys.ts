import { queryRoots } from '../../core/queries';
import type { TimecardSelection } from './timecards.service';

export const timecardKeys = {
  lists: queryRoots.timecards,
  list: (selection: TimecardSelection) => [...queryRoots.timecards, selection] as const,
};
