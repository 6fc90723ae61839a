import { useController, type FieldValues } from 'react-hook-form';

import { FieldFrame, SegmentedControl, type FieldFrameProps, type Option } from '../../../ui';
import type { FieldBinding } from '../fieldBinding';
import { FocusTarget } from './FocusTarget';

type FormSegmentedFieldProps<Input extends FieldValues, Output> = FieldBinding<
  Input,
  Output,
  string
> &
  Omit<FieldFrameProps, 'error'> & { options: readonly Option[] };

export function FormSegmentedField<Input extends FieldValues, Output>({
  control,
  name,
  options,
  ...frameProps
}: FormSegmentedFieldProps<Input, Output>) {
  const { field, fieldState } = useController({ control, name });

  return (
    <FocusTarget ref={field.ref}>
      <FieldFrame {...frameProps} error={fieldState.error?.message}>
        <SegmentedControl<string>
          label={frameProps.label}
          options={options}
          value={field.value}
          onChange={field.onChange}
        />
      </FieldFrame>
    </FocusTarget>
  );
}
