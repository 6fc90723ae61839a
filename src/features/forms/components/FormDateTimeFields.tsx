import { useController, type FieldPath, type FieldValues } from 'react-hook-form';

import type { FieldBinding } from '../fieldBinding';
import { DateField, TimeField, type DateFieldProps, type TimeFieldProps } from './DateTimeFields';
import { FocusTarget } from './FocusTarget';

type BoundProps<Input extends FieldValues, Output, FieldProps> = FieldBinding<
  Input,
  Output,
  string
> &
  Omit<FieldProps, 'value' | 'onChange' | 'error'> & {
    /** Fields to validate again when this one changes, e.g. the end time of a start time. */
    deps?: FieldPath<Input>[];
  };

/** Holds `YYYY-MM-DD`, or the empty string. */
export function FormDateField<Input extends FieldValues, Output>({
  control,
  name,
  deps,
  ...fieldProps
}: BoundProps<Input, Output, DateFieldProps>) {
  const { field, fieldState } = useController({ control, name, rules: { deps } });

  return (
    <FocusTarget ref={field.ref}>
      <DateField
        {...fieldProps}
        value={field.value}
        onChange={field.onChange}
        error={fieldState.error?.message}
      />
    </FocusTarget>
  );
}

/** Holds `HH:MM`, or the empty string. */
export function FormTimeField<Input extends FieldValues, Output>({
  control,
  name,
  deps,
  ...fieldProps
}: BoundProps<Input, Output, TimeFieldProps>) {
  const { field, fieldState } = useController({ control, name, rules: { deps } });

  return (
    <FocusTarget ref={field.ref}>
      <TimeField
        {...fieldProps}
        value={field.value}
        onChange={field.onChange}
        error={fieldState.error?.message}
      />
    </FocusTarget>
  );
}
