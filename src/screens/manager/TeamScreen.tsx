import type { ReactElement } from 'react';

import { TabScreen, useAppNavigation, WriteIconButton } from '../../features/common';
import { TeamList } from '../../features/team/components/TeamList';
import { useEmployees } from '../../features/team/useEmployees';
import { useSalaryGroups } from '../../features/team/useSalaryGroups';
import { useSession } from '../../stores/session.store';

export function TeamScreen(): ReactElement {
  const navigation = useAppNavigation();
  const { store } = useSession();
  const employeesQuery = useEmployees();
  // Loaded here so that an employee's page opens at once, and also offline.
  useSalaryGroups();
  const activeCount = employeesQuery.data?.filter(employee => employee.active).length;

  return (
    <TabScreen
      title="Team"
      overline={activeCount === undefined ? store.name : `${activeCount} active`}
      action={
        <WriteIconButton
          icon="plus"
          label="Add employee"
          variant="primary"
          onPress={() => navigation.navigate('EmployeeForm')}
        />
      }
      queries={[employeesQuery]}
      scrollable={false}
    >
      <TeamList query={employeesQuery} />
    </TabScreen>
  );
}
