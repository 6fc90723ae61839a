import { TimeOffFormScreen } from '../../screens/employee/TimeOffFormScreen';
import type { AreaRoutes } from '../areaRoutes';

export type TimeOffParamList = {
  TimeOffForm: { date?: string } | undefined;
};

export const timeOffRoutes: AreaRoutes<TimeOffParamList> = {
  employee: {
    TimeOffForm: { component: TimeOffFormScreen, title: 'New request' },
  },
};
