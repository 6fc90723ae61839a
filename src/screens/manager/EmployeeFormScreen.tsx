import type { ReactElement } from 'react';

import { FormPlaceholder, useRouteParams } from '../../features/common';
import { EditEmployeeForm } from '../../features/team/components/EditEmployeeForm';
import { NewEmployeeForm } from '../../features/team/components/NewEmployeeForm';
import { useEmployees } from '../../features/team/useEmployees';
import { useSalaryGroups } from '../../features/team/useSalaryGroups';

export function EmployeeFormScreen(): ReactElement {
  const { employeeId } = useRouteParams<'EmployeeForm'>();
  const employeesQuery = useEmployees();
  const groupsQuery = useSalaryGroups();
  const groups = groupsQuery.data;
  const employee = employeesQuery.data?.find(({ id }) => id === employeeId);

  if (groups && !employeeId) {
    return <NewEmployeeForm groups={groups} />;
  }
  if (groups && employee) {
    return (
      <EditEmployeeForm
        key={employee.id}
        employee={employee}
        groups={groups}
        queries={[employeesQuery, groupsQuery]}
      />
    );
  }
  return (
    <FormPlaceholder
      query={groups ? employeesQuery : groupsQuery}
      notFoundMessage="This person is no longer on your team."
    />
  );
}
