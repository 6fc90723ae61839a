import { useState, type ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';

import { useSession } from '../../../stores/session.store';
import { Notice, SectionHeader } from '../../../ui';
import type { ScreenQuery } from '../../common';
import { FormDateField, FormScreen, useZodForm } from '../../forms';
import { employeeFormSchema, getEmployeeChanges } from '../employeeForm.schema';
import type { Employee, SalaryGroup } from '../team.service';
import { EMPLOYEE_ERROR_MESSAGES, useUpdateEmployee } from '../useEmployees';
import { ActivationControl } from './ActivationControl';
import { BackdatedChangeNotice } from './BackdatedChangeNotice';
import { EmployeeContact } from './EmployeeContact';
import { IdentityFields, RoleField, SalaryGroupField } from './EmployeeFields';
import { EmployeeSummary } from './EmployeeSummary';
import { UpcomingAssignment } from './UpcomingAssignment';

interface EditEmployeeFormProps {
  employee: Employee;
  groups: SalaryGroup[];
  queries: ScreenQuery[];
}

export function EditEmployeeForm({
  employee,
  groups,
  queries,
}: EditEmployeeFormProps): ReactElement {
  const { today, user } = useSession();
  const [initial] = useState(employee);
  const update = useUpdateEmployee(employee.id, 'Changes saved');
  const form = useZodForm(employeeFormSchema, {
    name: initial.name,
    username: initial.username,
    role: initial.role,
    salaryGroupId: initial.salaryGroupId ?? '',
    effectiveDate: today,
  });
  const [role, salaryGroupId] = form.watch(['role', 'salaryGroupId']);
  const pronoun = employee.id === user.id ? 'you' : 'them';

  return (
    <FormScreen
      form={form}
      queries={queries}
      submitLabel="Save changes"
      errorMessages={EMPLOYEE_ERROR_MESSAGES}
      errorFields={{ username_taken: 'username' }}
      onSubmit={values => update.mutateAsync(getEmployeeChanges(initial, values))}
    >
      <FormProvider {...form}>
        <EmployeeSummary employee={employee} />
        <SectionHeader title="Details" />
        <IdentityFields />
        <RoleField />
        {role !== initial.role && (
          <Notice tone="warning" message={`Changing the role signs ${pronoun} out of the app.`} />
        )}
        <SalaryGroupField groups={groups} />
        {salaryGroupId !== (initial.salaryGroupId ?? '') && (
          <>
            <FormDateField
              control={form.control}
              name="effectiveDate"
              label="Applies from"
              hint={
                initial.salaryGroupId
                  ? 'Pay for earlier days stays as it is.'
                  : 'If this is their first salary group, it also covers all earlier days.'
              }
            />
            <BackdatedChangeNotice effectiveDate={form.watch('effectiveDate')} />
          </>
        )}
        <UpcomingAssignment employee={employee} />
        <EmployeeContact employee={employee} />
        <ActivationControl employee={employee} />
      </FormProvider>
    </FormScreen>
  );
}
