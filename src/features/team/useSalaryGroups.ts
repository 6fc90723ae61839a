import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { teamKeys } from './team.keys';
import { listSalaryGroups, type SalaryGroup } from './team.service';

/** Sorted by name. Requires the manager role. */
export function useSalaryGroups(): UseQueryResult<SalaryGroup[]> {
  return useQuery({ queryKey: teamKeys.salaryGroups, queryFn: listSalaryGroups });
}
