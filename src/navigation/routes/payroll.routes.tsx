import type { TimecardSelection } from '../../features/timecards/timecards.service';
import { PayrollScreen } from '../../screens/manager/PayrollScreen';
import { TimecardDetailScreen } from '../../screens/shared/TimecardDetailScreen';
import { TimecardsScreen } from '../../screens/shared/TimecardsScreen';
import type { AreaRoutes } from '../areaRoutes';

export type PayrollParamList = {
  Payroll: { date?: string } | undefined;
  Timecards: TimecardSelection | undefined;
  /** The selection is that of a list which contains the timecard. */
  TimecardDetail: TimecardSelection & { timecardId: string };
};

export const payrollRoutes: AreaRoutes<PayrollParamList> = {
  shared: {
    Timecards: { component: TimecardsScreen, title: 'Timecards', path: 'timecards' },
    TimecardDetail: { component: TimecardDetailScreen, title: 'Timecard' },
  },
  manager: {
    Payroll: { component: PayrollScreen, title: 'Payroll', path: 'payroll' },
  },
};
