import { useController, type FieldValues } from 'react-hook-form';

import { SwitchRow, type SwitchRowProps } from '../../../ui';
import type { FieldBinding } from '../fieldBinding';

type FormSwitchRowProps<Input extends FieldValues, Output> = FieldBinding<Input, Output, boolean> &
  Omit<SwitchRowProps, 'value' | 'onChange'>;

/** A row for a `RowGroup`. */
export function FormSwitchRow<Input extends FieldValues, Output>({
  control,
  name,
  ...rowProps
}: FormSwitchRowProps<Input, Output>) {
  const { field } = useController({ control, name });
  return <SwitchRow {...rowProps} value={field.value} onChange={field.onChange} />;
}
