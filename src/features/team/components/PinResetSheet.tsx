import type { ReactElement } from 'react';

import { FormPinField } from '../../auth/components/FormPinField';
import { FormSheet, useZodForm } from '../../forms';
import { pinResetFormSchema } from '../employeeForm.schema';
import type { Employee } from '../team.service';
import { useUpdateEmployee } from '../useEmployees';

interface PinResetSheetProps {
  employee: Employee;
  onClose: () => void;
}

export function PinResetSheet({ employee, onClose }: PinResetSheetProps): ReactElement {
  const form = useZodForm(pinResetFormSchema, { pin: '' });
  const update = useUpdateEmployee(employee.id, 'PIN reset');

  return (
    <FormSheet
      form={form}
      title="Reset PIN"
      subtitle={employee.name}
      submitLabel="Set new PIN"
      offlineMessage="Reconnect to reset the PIN"
      onSubmit={update.mutateAsync}
      onClose={onClose}
    >
      <FormPinField
        control={form.control}
        name="pin"
        label="New PIN"
        hint="It works at once, here and at the register. It lifts any lock and signs them out on every phone, so tell them the new PIN."
      />
    </FormSheet>
  );
}
