import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { teamKeys } from './team.keys';
import { listEmployees, type Employee } from './team.service';

/** Everyone in the store, managers and inactive people included. Requires the manager role. */
export function useEmployees(): UseQueryResult<Employee[]> {
  return useQuery({ queryKey: teamKeys.employees, queryFn: listEmployees });
}
