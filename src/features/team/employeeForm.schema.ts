import { z } from 'zod';

import { newPinSchema } from '../auth/pin.schema';
import { createRequiredTextSchema } from '../forms';
import type { Employee, EmployeeUpdate } from './team.service';

const MAX_USERNAME_LENGTH = 40;

const commonFields = {
  name: createRequiredTextSchema('Enter their name'),
  username: createRequiredTextSchema('Enter a username', MAX_USERNAME_LENGTH)
    .toLowerCase()
    .regex(/^\S*$/, 'A username can’t contain spaces'),
  role: z.enum(['employee', 'manager']),
  salaryGroupId: z.string().transform(id => id || null),
};

export const newEmployeeFormSchema = z.object({ ...commonFields, pin: newPinSchema });
export const employeeFormSchema = z.object({ ...commonFields, effectiveDate: z.string() });
export const pinResetFormSchema = z.object({ pin: newPinSchema });

/** The inputs that the new and the edit form have in common. */
export type EmployeeFormInput = z.input<z.ZodObject<typeof commonFields>>;

/** Omits unchanged fields, so that saving does not revert a concurrent edit of them. */
export function getEmployeeChanges(
  initial: Employee,
  { name, username, role, salaryGroupId, effectiveDate }: z.output<typeof employeeFormSchema>,
): EmployeeUpdate {
  return {
    ...(name !== initial.name && { name }),
    ...(username !== initial.username && { username }),
    ...(role !== initial.role && { role }),
    ...(salaryGroupId !== initial.salaryGroupId && { salaryGroupId, effectiveDate }),
  };
}
