import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';

/** Binds a component to a form field that holds a `Value`. */
export type FieldBinding<Input extends FieldValues, Output, Value> = {
  control: Control<Input, unknown, Output>;
  name: FieldPathByValue<Input, Value>;
};
