import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { ROOTS_BY_EVENT } from '../../core/realtime';
import { useWriteMutation, type WriteMutation } from '../common';
import { teamKeys } from './team.keys';
import {
  createSalaryGroup,
  listSalaryGroups,
  updateSalaryGroup,
  type SalaryGroup,
  type SalaryGroupCreate,
  type SalaryGroupUpdate,
} from './team.service';

/** Sorted by name. Requires the manager role. */
export function useSalaryGroups(): UseQueryResult<SalaryGroup[]> {
  return useQuery({ queryKey: teamKeys.salaryGroups, queryFn: listSalaryGroups });
}

export function useCreateSalaryGroup(): WriteMutation<SalaryGroup, SalaryGroupCreate> {
  return useWriteMutation({
    mutationFn: createSalaryGroup,
    invalidates: ROOTS_BY_EVENT['pay.updated'],
    successMessage: 'Salary group added',
    errorDisplay: 'inline',
  });
}

export function useUpdateSalaryGroup(
  groupId: string,
  successMessage: string,
): WriteMutation<SalaryGroup, SalaryGroupUpdate> {
  return useWriteMutation({
    mutationFn: changes => updateSalaryGroup(groupId, changes),
    invalidates: ROOTS_BY_EVENT['pay.updated'],
    successMessage,
    errorDisplay: 'inline',
  });
}
