import { useController, type FieldPath, type FieldValues } from 'react-hook-form';

import { TextField, type TextFieldProps } from '../../../ui';
import type { FieldBinding } from '../fieldBinding';

export type FormTextFieldProps<Input extends FieldValues, Output> = FieldBinding<
  Input,
  Output,
  string
> &
  Omit<TextFieldProps, 'value' | 'onChangeText' | 'onBlur' | 'error' | 'ref'> & {
    /** Makes the return key "Next". Typically `() => form.setFocus('phone')`. */
    onNext?: () => void;
    /** Fields to validate again when this one changes, e.g. the minimum of a price. */
    deps?: FieldPath<Input>[];
  };

export function FormTextField<Input extends FieldValues, Output>({
  control,
  name,
  onNext,
  deps,
  ...textFieldProps
}: FormTextFieldProps<Input, Output>) {
  const { field, fieldState } = useController({ control, name, rules: { deps } });
  const returnKeyProps: Partial<TextFieldProps> = onNext
    ? { returnKeyType: 'next', submitBehavior: 'submit', onSubmitEditing: () => onNext() }
    : { returnKeyType: textFieldProps.multiline ? 'default' : 'done' };

  return (
    <TextField
      {...returnKeyProps}
      {...textFieldProps}
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
    />
  );
}
