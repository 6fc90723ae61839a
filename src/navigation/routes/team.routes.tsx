import { EmployeeFormScreen } from '../../screens/manager/EmployeeFormScreen';
import { LoginDetailsScreen } from '../../screens/manager/LoginDetailsScreen';
import { MessagesScreen } from '../../screens/manager/MessagesScreen';
import { SalaryGroupFormScreen } from '../../screens/manager/SalaryGroupFormScreen';
import { SalaryGroupsScreen } from '../../screens/manager/SalaryGroupsScreen';
import type { AreaRoutes } from '../areaRoutes';

export type TeamParamList = {
  /** Without `employeeId`, the form creates an employee. */
  EmployeeForm: { employeeId?: string } | undefined;
  LoginDetails: { employeeId: string; name: string; username: string };
  SalaryGroups: undefined;
  /** Without `groupId`, the form creates a salary group. */
  SalaryGroupForm: { groupId?: string } | undefined;
  Messages: undefined;
};

export const teamRoutes: AreaRoutes<TeamParamList> = {
  manager: {
    EmployeeForm: {
      component: EmployeeFormScreen,
      title: 'Employee',
      path: 'employees/:employeeId',
    },
    LoginDetails: { component: LoginDetailsScreen, title: 'New login' },
    SalaryGroups: { component: SalaryGroupsScreen, title: 'Salary groups' },
    SalaryGroupForm: { component: SalaryGroupFormScreen, title: 'Salary group' },
    Messages: { component: MessagesScreen, title: 'Message the team' },
  },
};
