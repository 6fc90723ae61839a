import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import { OptionSheet, PickerField, type PickerFieldProps, type SheetOption } from '../../../ui';
import type { FieldBinding } from '../fieldBinding';
import { FocusTarget } from './FocusTarget';

type FormSelectFieldProps<Input extends FieldValues, Output> = FieldBinding<Input, Output, string> &
  Omit<PickerFieldProps, 'value' | 'onPress' | 'error'> & {
    /** For an optional field, include an option whose value is the empty string. */
    options: readonly SheetOption[];
    emptyMessage?: string;
  };

export function FormSelectField<Input extends FieldValues, Output>({
  control,
  name,
  options,
  emptyMessage,
  ...pickerProps
}: FormSelectFieldProps<Input, Output>) {
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);

  return (
    <FocusTarget ref={field.ref}>
      <PickerField
        {...pickerProps}
        value={options.find(option => option.value === field.value)?.label}
        error={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet<string>
        isOpen={isOpen}
        title={pickerProps.label}
        options={options}
        emptyMessage={emptyMessage}
        value={field.value}
        onChange={field.onChange}
        onClose={() => setIsOpen(false)}
      />
    </FocusTarget>
  );
}
