import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { useScreenQuery } from '../../core/queries';
import { ROOTS_BY_EVENT } from '../../core/realtime';
import { useRetryableCreate, useWriteMutation, type WriteMutation } from '../common';
import { teamKeys } from './team.keys';
import {
  createSalaryGroup,
  listSalaryGroups,
  updateSalaryGroup,
  type SalaryGroup,
  type SalaryGroupCreate,
  type SalaryGroupUpdate,
} from './team.service';

type NewSalaryGroup = Omit<SalaryGroupCreate, 'id'>;

/** Sorted by name. Requires the manager role. */
export function useSalaryGroups(): UseQueryResult<SalaryGroup[]> {
  return useScreenQuery({ queryKey: teamKeys.salaryGroups, queryFn: listSalaryGroups });
}

export function useCreateSalaryGroup(): WriteMutation<SalaryGroup, NewSalaryGroup> {
  const createNewGroup = useRetryableCreate<NewSalaryGroup, SalaryGroup>(
    (id, values) => createSalaryGroup({ id, ...values }),
    updateSalaryGroup,
  );

  return useWriteMutation({
    mutationFn: createNewGroup,
    invalidates: ROOTS_BY_EVENT['pay.updated'],
    successMessage: 'Salary group added',
    errorDisplay: 'inline',
  });
}

export function useUpdateSalaryGroup(
  groupId: string,
  successMessage: string,
): WriteMutation<SalaryGroup, SalaryGroupUpdate> {
  const queryClient = useQueryClient();

  return useWriteMutation({
    mutationFn: changes => updateSalaryGroup(groupId, changes),
    // A form reopened before the refetch must start from the saved values.
    onSuccess: saved =>
      queryClient.setQueryData<SalaryGroup[]>(teamKeys.salaryGroups, groups =>
        groups?.map(group => (group.id === saved.id ? saved : group)),
      ),
    invalidates: ROOTS_BY_EVENT['pay.updated'],
    successMessage,
    errorDisplay: 'inline',
  });
}
