import type { ReactElement } from 'react';

import { ListRow, Pill, type PillProps } from '../../../ui';
import { PersonAvatar, useAppNavigation } from '../../common';
import type { Employee } from '../team.service';
import { useRateFormatter } from '../useRateFormatter';

function getStatusPill({ active, lockedUntil, clockedInAt }: Employee): PillProps | null {
  if (!active) {
    return { label: 'Inactive', tone: 'neutral' };
  }
  if (lockedUntil) {
    return { label: 'Locked', tone: 'danger' };
  }
  return clockedInAt ? { label: 'In', tone: 'success' } : null;
}

export function EmployeeRow({ employee }: { employee: Employee }): ReactElement {
  const navigation = useAppNavigation();
  const formatRate = useRateFormatter();
  const { salaryGroupName, hourlyRate, commissionPct } = employee;
  const statusPill = getStatusPill(employee);

  // The set drops the repetition for a manager whose salary group is named "Manager".
  const subtitleParts = new Set([
    employee.role === 'manager' && 'Manager',
    salaryGroupName,
    hourlyRate && commissionPct ? formatRate({ hourlyRate, commissionPct }) : 'Pay rate not set',
  ]);

  return (
    <ListRow
      leading={<PersonAvatar person={employee} />}
      title={employee.name}
      titleColor={employee.active ? 'text' : 'textSecondary'}
      subtitle={[...subtitleParts].filter(Boolean).join(' · ')}
      trailing={statusPill && <Pill {...statusPill} />}
      onPress={() => navigation.navigate('EmployeeForm', { employeeId: employee.id })}
    />
  );
}
