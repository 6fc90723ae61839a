import { useEffect, useRef, type ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';

import { Notice } from '../../../ui';
import { useAppNavigation } from '../../common';
import { FormSegmentedField, FormSelectField, FormTextField } from '../../forms';
import type { EmployeeFormInput } from '../employeeForm.schema';
import type { SalaryGroup } from '../team.service';
import { useRateFormatter } from '../useRateFormatter';

// The fields of both employee forms. Each requires a `FormProvider`.

const ROLE_OPTIONS = [
  { value: 'employee', label: 'Employee' },
  { value: 'manager', label: 'Manager' },
];

const ROLE_HINTS = {
  employee: 'Sees only their own sales, pay and shifts.',
  manager: 'Sees everyone’s sales and pay, and can change anything.',
};

export function IdentityFields({ onNext }: { onNext?: () => void }): ReactElement {
  const { control, setFocus } = useFormContext<EmployeeFormInput>();

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label="Name"
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        onNext={() => setFocus('username')}
      />
      <FormTextField
        control={control}
        name="username"
        label="Username"
        hint="For signing in here and at the register."
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        onNext={onNext}
      />
    </>
  );
}

export function RoleField(): ReactElement {
  const { control, watch } = useFormContext<EmployeeFormInput>();

  return (
    <FormSegmentedField
      control={control}
      name="role"
      label="Role"
      options={ROLE_OPTIONS}
      hint={ROLE_HINTS[watch('role')]}
    />
  );
}

export function SalaryGroupField({ groups }: { groups: SalaryGroup[] }): ReactElement {
  const navigation = useAppNavigation();
  const formatRate = useRateFormatter();
  const { control, setValue, watch } = useFormContext<EmployeeFormInput>();
  const selectedGroup = groups.find(group => group.id === watch('salaryGroupId'));
  const isAddingGroupRef = useRef(false);

  // A group that was added from this field is meant for this person.
  useEffect(() => {
    if (isAddingGroupRef.current && groups.length > 0) {
      isAddingGroupRef.current = false;
      setValue('salaryGroupId', groups[0].id, { shouldDirty: true });
    }
  }, [groups, setValue]);

  function openGroupForm(): void {
    isAddingGroupRef.current = true;
    navigation.navigate('SalaryGroupForm');
  }

  if (groups.length === 0) {
    return (
      <Notice
        tone="warning"
        icon="cash-multiple"
        title="Add a salary group"
        message="It sets the hourly rate and commission. You can also do this later."
        onPress={openGroupForm}
      />
    );
  }
  return (
    <FormSelectField
      control={control}
      name="salaryGroupId"
      label="Salary group"
      hint={
        selectedGroup
          ? formatRate(selectedGroup)
          : 'Without a group, they earn no hourly pay or commission.'
      }
      options={[
        ...groups.map(group => ({
          value: group.id,
          label: group.name,
          description: formatRate(group),
        })),
        { value: '', label: 'No group' },
      ]}
    />
  );
}
