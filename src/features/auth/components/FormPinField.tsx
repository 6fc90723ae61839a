import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import { TextField, type TextFieldProps } from '../../../ui';
import type { FieldBinding } from '../../forms/fieldBinding';
import { PIN_LENGTH } from '../pin.schema';

type FormPinFieldProps<Input extends FieldValues, Output> = FieldBinding<Input, Output, string> &
  Pick<TextFieldProps, 'label' | 'hint' | 'secureTextEntry' | 'autoFocus'> & {
    /** Called with the last digit, because the iOS number pad has no return key. */
    onComplete?: () => void;
  };

export function FormPinField<Input extends FieldValues, Output>({
  control,
  name,
  onComplete,
  ...textFieldProps
}: FormPinFieldProps<Input, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });

  function changePin(text: string): void {
    const digits = text.replace(/\D/g, '');
    field.onChange(digits);
    if (digits.length === PIN_LENGTH) {
      onComplete?.();
    }
  }

  return (
    <TextField
      {...textFieldProps}
      ref={field.ref}
      inputMode="numeric"
      autoComplete="off"
      maxLength={PIN_LENGTH}
      value={field.value}
      onChangeText={changePin}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
    />
  );
}
