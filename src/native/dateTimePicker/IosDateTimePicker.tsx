import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { DateTimePickerProps } from '../../core/platform';
import { Button, colors, radii, spacing, Text } from '../../ui';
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
  const insets = useSafeAreaInsets();
  const [selection, setSelection] = useState(value);

  return (
    <Modal transparent animationType="fade" onRequestClose={onCancel}>
      <View style={styles.backdrop}>
        <Pressable accessible={false} style={styles.dismissArea} onPress={onCancel} />
        <View style={[styles.sheet, { paddingBottom: insets.bottom + spacing.md }]}>
          <View style={styles.header}>
            <Button variant="text" label="Cancel" onPress={onCancel} />
            <Text variant="heading" role="heading" align="center" style={styles.title}>
              {label}
            </Text>
            <Button size="small" label="Done" onPress={() => onConfirm(selection)} />
          </View>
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
          />
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  dismissArea: { flex: 1 },
  sheet: {
    alignItems: 'center',
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    backgroundColor: colors.surface,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg },
  title: { flex: 1 },
});
