import type { ReactElement } from 'react';

import { RowGroup } from '../../../ui';
import type { Employee } from '../team.service';
import { useUpdateEmployee } from '../useEmployees';
import { ScheduledChangeRow } from './ScheduledChangeRow';

export function UpcomingAssignment({ employee }: { employee: Employee }): ReactElement | null {
  const update = useUpdateEmployee(employee.id, 'Change cancelled');

  if (!employee.upcomingAssignment) {
    return null;
  }
  const { effectiveDate, salaryGroupName } = employee.upcomingAssignment;
  return (
    <RowGroup>
      <ScheduledChangeRow
        key={effectiveDate}
        title={salaryGroupName ? `Moves to ${salaryGroupName}` : 'Leaves their salary group'}
        effectiveDate={effectiveDate}
        mutation={update}
        revertVariables={{ salaryGroupId: employee.salaryGroupId, effectiveDate }}
      />
    </RowGroup>
  );
}
