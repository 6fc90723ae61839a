import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import type { DateTimePickerProps } from '../../core/platform';
import { Button, colors, Sheet } from '../../ui';
import { formatPickerValue, parseDateLimit, parsePickerValue } from './pickerValue';

/** UIDatePicker is an inline view that reports every change, so this adds a sheet and Done. */
export function IosDateTimePicker({
  mode,
  label,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps) {
  const [selection, setSelection] = useState(value);

  return (
    <Sheet
      title={label}
      onClose={onCancel}
      footer={<Button label="Done" onPress={() => onConfirm(selection)} />}
    >
      <NativeDateTimePicker
        testID="date-time-picker"
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        themeVariant="light"
        accentColor={colors.accentText}
        value={parsePickerValue(mode, selection)}
        minimumDate={parseDateLimit(minimumDate)}
        maximumDate={parseDateLimit(maximumDate)}
        onValueChange={(_event, date) => setSelection(formatPickerValue(mode, date))}
        style={styles.picker}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
