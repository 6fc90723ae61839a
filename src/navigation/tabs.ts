import type { ComponentType } from 'react';

import type { Role } from '../core/api';
import { usePendingApprovalCount } from '../features/approvals/usePendingApprovalCount';
import { usePendingTimeOffCount } from '../features/timeOff/useTimeOff';
import { AccountTabScreen } from '../screens/employee/AccountTabScreen';
import { BonusesScreen } from '../screens/employee/BonusesScreen';
import { DashboardScreen } from '../screens/employee/DashboardScreen';
import { EmployeeScheduleScreen } from '../screens/employee/EmployeeScheduleScreen';
import { RequestsScreen } from '../screens/employee/RequestsScreen';
import { ApprovalsScreen } from '../screens/manager/ApprovalsScreen';
import { ManagerScheduleScreen } from '../screens/manager/ManagerScheduleScreen';
import { MoreScreen } from '../screens/manager/MoreScreen';
import { TeamScreen } from '../screens/manager/TeamScreen';
import { TodayScreen } from '../screens/manager/TodayScreen';
import type { IconName } from '../ui';
import type { TabParamList } from './types';

export interface Tab {
  /** Also the label. Its lowercase form is the deep link path. */
  name: keyof TabParamList;
  component: ComponentType;
  icon: IconName;
  selectedIcon: IconName;
  useBadgeCount?: () => number;
}

export const TABS_BY_ROLE: Record<Role, Tab[]> = {
  employee: [
    {
      name: 'Dashboard',
      component: DashboardScreen,
      icon: 'view-dashboard-outline',
      selectedIcon: 'view-dashboard',
    },
    { name: 'Bonuses', component: BonusesScreen, icon: 'trophy-outline', selectedIcon: 'trophy' },
    {
      name: 'Schedule',
      component: EmployeeScheduleScreen,
      icon: 'calendar-month-outline',
      selectedIcon: 'calendar-month',
    },
    { name: 'Requests', component: RequestsScreen, icon: 'clock-outline', selectedIcon: 'clock' },
    {
      name: 'Account',
      component: AccountTabScreen,
      icon: 'account-outline',
      selectedIcon: 'account',
    },
  ],
  manager: [
    {
      name: 'Today',
      component: TodayScreen,
      icon: 'storefront-outline',
      selectedIcon: 'storefront',
    },
    {
      name: 'Approvals',
      component: ApprovalsScreen,
      icon: 'check-decagram-outline',
      selectedIcon: 'check-decagram',
      useBadgeCount: usePendingApprovalCount,
    },
    {
      name: 'Schedule',
      component: ManagerScheduleScreen,
      icon: 'calendar-month-outline',
      selectedIcon: 'calendar-month',
      useBadgeCount: usePendingTimeOffCount,
    },
    {
      name: 'Team',
      component: TeamScreen,
      icon: 'account-group-outline',
      selectedIcon: 'account-group',
    },
    {
      name: 'More',
      component: MoreScreen,
      icon: 'dots-horizontal-circle-outline',
      selectedIcon: 'dots-horizontal-circle',
    },
  ],
};
