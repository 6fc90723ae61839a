import type { FieldValues } from 'react-hook-form';

import { useFormatters } from '../../common';
import { FormTextField, type FormTextFieldProps } from './FormTextField';

/** Pairs with `createAmountSchema`. */
export function FormAmountField<Input extends FieldValues, Output>(
  props: FormTextFieldProps<Input, Output>,
) {
  const { currencySymbol } = useFormatters();
  return <FormTextField inputMode="decimal" selectTextOnFocus prefix={currencySymbol} {...props} />;
}

/** Pairs with `createPercentSchema`. */
export function FormPercentField<Input extends FieldValues, Output>(
  props: FormTextFieldProps<Input, Output>,
) {
  return <FormTextField inputMode="decimal" selectTextOnFocus suffix="%" {...props} />;
}

/** Pairs with `createIntegerSchema`. */
export function FormIntegerField<Input extends FieldValues, Output>(
  props: FormTextFieldProps<Input, Output>,
) {
  return <FormTextField inputMode="numeric" selectTextOnFocus {...props} />;
}
