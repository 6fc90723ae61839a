import type { ReactElement } from 'react';

import { FormPlaceholder, useRouteParams } from '../../features/common';
import { SalaryGroupForm } from '../../features/team/components/SalaryGroupForm';
import { useSalaryGroups } from '../../features/team/useSalaryGroups';

export function SalaryGroupFormScreen(): ReactElement {
  const { groupId } = useRouteParams<'SalaryGroupForm'>();
  const query = useSalaryGroups();
  const group = query.data?.find(({ id }) => id === groupId);

  return groupId && !group ? (
    <FormPlaceholder query={query} notFoundMessage="We couldn’t find this salary group." />
  ) : (
    <SalaryGroupForm key={groupId} group={group} queries={[query]} />
  );
}
