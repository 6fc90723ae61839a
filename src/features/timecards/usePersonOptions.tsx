import type { SheetOption } from '../../ui';
import { PersonAvatar } from '../common';
import { useEmployees } from '../team/useEmployees';

/** Includes inactive people, whose last timecards may still need a correction. */
export function usePersonOptions(): SheetOption[] {
  const { data: employees = [] } = useEmployees();
  return employees.map(employee => ({
    value: employee.id,
    label: employee.name,
    description: employee.active ? undefined : 'Inactive',
    leading: <PersonAvatar person={employee} />,
  }));
}
