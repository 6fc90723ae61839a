import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { useScreenQuery } from '../../core/queries';
import { ROOTS_BY_EVENT } from '../../core/realtime';
import { useRetryableCreate, useWriteMutation, type WriteMutation } from '../common';
import { teamKeys } from './team.keys';
import {
  createEmployee,
  listEmployees,
  updateEmployee,
  type Employee,
  type EmployeeCreate,
  type EmployeeUpdate,
} from './team.service';

type NewEmployee = Omit<EmployeeCreate, 'id'>;

const LOCK_POLL_INTERVAL_MS = 60_000;

export const EMPLOYEE_ERROR_MESSAGES = {
  username_taken: 'Someone on your team already has this username',
  last_manager: 'Your store needs at least one active manager. Make someone else a manager first.',
};

/** Everyone in the store, managers and inactive people included. Requires the manager role. */
export function useEmployees(): UseQueryResult<Employee[]> {
  return useScreenQuery({
    queryKey: teamKeys.employees,
    queryFn: listEmployees,
    // The server publishes no event when a lock expires.
    refetchInterval: query =>
      query.state.data?.some(employee => employee.lockedUntil) ? LOCK_POLL_INTERVAL_MS : false,
  });
}

export function useCreateEmployee(): WriteMutation<Employee, NewEmployee> {
  const createNewEmployee = useRetryableCreate<NewEmployee, Employee>(
    (id, values) => createEmployee({ id, ...values }),
    updateEmployee,
  );

  return useWriteMutation({
    mutationFn: createNewEmployee,
    invalidates: ROOTS_BY_EVENT['employee.updated'],
    errorDisplay: 'inline',
  });
}

export function useUpdateEmployee(
  employeeId: string,
  successMessage: string,
): WriteMutation<Employee, EmployeeUpdate> {
  const queryClient = useQueryClient();

  return useWriteMutation({
    mutationFn: changes => updateEmployee(employeeId, changes),
    // A form reopened before the refetch must start from the saved values.
    onSuccess: saved =>
      queryClient.setQueryData<Employee[]>(teamKeys.employees, employees =>
        employees?.map(employee => (employee.id === saved.id ? saved : employee)),
      ),
    invalidates: ROOTS_BY_EVENT['employee.updated'],
    successMessage,
    errorMessages: EMPLOYEE_ERROR_MESSAGES,
    errorDisplay: 'inline',
  });
}
