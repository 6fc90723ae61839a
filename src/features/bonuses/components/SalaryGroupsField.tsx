import type { ReactElement } from 'react';

import { Chip, ChipRow, FieldFrame, SkeletonBlock } from '../../../ui';
import { QueryState } from '../../common';
import { useSalaryGroups } from '../../team/useSalaryGroups';

const LABEL = 'Who can earn it';

interface SalaryGroupsFieldProps {
  /** Salary group ids. None means everyone. */
  value: string[];
  onChange: (groupIds: string[]) => void;
}

export function SalaryGroupsField({ value, onChange }: SalaryGroupsFieldProps): ReactElement {
  const salaryGroups = useSalaryGroups();

  function toggleGroup(groupId: string): void {
    onChange(value.includes(groupId) ? value.filter(id => id !== groupId) : [...value, groupId]);
  }

  return (
    <FieldFrame
      label={LABEL}
      hint={
        salaryGroups.data?.length === 0
          ? 'Add salary groups on the Team tab to narrow this down.'
          : undefined
      }
    >
      <QueryState compact query={salaryGroups} skeleton={<SkeletonBlock height={36} />}>
        {groups => (
          <ChipRow wrap role="group" aria-label={LABEL}>
            <Chip
              role="checkbox"
              label="Everyone"
              isSelected={value.length === 0}
              onPress={() => onChange([])}
            />
            {groups.map(group => (
              <Chip
                key={group.id}
                role="checkbox"
                label={group.name}
                isSelected={value.includes(group.id)}
                onPress={() => toggleGroup(group.id)}
              />
            ))}
          </ChipRow>
        )}
      </QueryState>
    </FieldFrame>
  );
}
