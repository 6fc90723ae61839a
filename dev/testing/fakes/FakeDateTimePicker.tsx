import { TextInput } from 'react-native';
import type { DateTimePickerProps } from '../../../src/core/platform';

/** Confirms a value on `fireEvent.changeText(screen.getByLabelText('<label> picker'), value)`. */
export function FakeDateTimePicker({ label, value, onConfirm, onCancel }: DateTimePickerProps) {
  return (
    <TextInput
      accessibilityLabel={`${label} picker`}
      value={value}
      onChangeText={onConfirm}
      onBlur={onCancel}
    />
  );
}
