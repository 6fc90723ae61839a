import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';

import { FormPinField } from '../../auth/components/FormPinField';
import { useAppNavigation } from '../../common';
import { FormScreen, useZodForm } from '../../forms';
import { newEmployeeFormSchema } from '../employeeForm.schema';
import type { SalaryGroup } from '../team.service';
import { EMPLOYEE_ERROR_MESSAGES, useCreateEmployee } from '../useEmployees';
import { IdentityFields, RoleField, SalaryGroupField } from './EmployeeFields';

export function NewEmployeeForm({ groups }: { groups: SalaryGroup[] }): ReactElement {
  const navigation = useAppNavigation();
  const creation = useCreateEmployee();
  const form = useZodForm(newEmployeeFormSchema, {
    name: '',
    username: '',
    pin: '',
    role: 'employee',
    salaryGroupId: '',
  });

  return (
    <FormScreen
      form={form}
      title="New employee"
      submitLabel="Add to team"
      offlineMessage="Reconnect to add someone"
      errorMessages={EMPLOYEE_ERROR_MESSAGES}
      errorFields={{ username_taken: 'username' }}
      onSubmit={values => creation.mutateAsync(values)}
      onSuccess={({ id, name, username }) =>
        navigation.replace('LoginDetails', { employeeId: id, name, username })
      }
    >
      <FormProvider {...form}>
        <IdentityFields onNext={() => form.setFocus('pin')} />
        <FormPinField
          control={form.control}
          name="pin"
          label="PIN"
          hint="4 digits. They can change it once they sign in."
        />
        <RoleField />
        <SalaryGroupField groups={groups} />
      </FormProvider>
    </FormScreen>
  );
}
