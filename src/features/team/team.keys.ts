import { queryRoots } from '../../core/queries';

export const teamKeys = {
  employees: [...queryRoots.employees, 'list'],
  salaryGroups: [...queryRoots.salaryGroups, 'list'],
  messages: [...queryRoots.messages, 'list'],
} as const;
