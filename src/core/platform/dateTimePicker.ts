import type { ComponentType } from 'react';

/** Values are wall-clock strings, `YYYY-MM-DD` or `HH:MM`, independent of the device timezone. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  /** The field's label, shown as the picker's title. */
  label: string;
  /** The initial selection. */
  value: string;
  minimumDate?: string;
  maximumDate?: string;
  onConfirm(value: string): void;
  onCancel(): void;
}

/** A modal that is open while it is mounted. Unmount it in `onConfirm` and `onCancel`. */
export type DateTimePickerComponent = ComponentType<DateTimePickerProps>;
