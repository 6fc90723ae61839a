import { useState } from 'react';

import { formatTime, type DateStyle } from '../../../core/format';
import type { DateTimePickerProps } from '../../../core/platform';
import { useServices } from '../../../core/services';
import { useSession } from '../../../stores/session.store';
import { PickerField, type PickerFieldProps } from '../../../ui';
import { useFormatters } from '../../common';

const DEFAULT_TIME = '09:00';

type WallClockFieldProps = Omit<PickerFieldProps, 'value' | 'onPress'> & {
  /** `YYYY-MM-DD` or `HH:MM`, or the empty string for no selection. */
  value: string;
  onChange: (value: string) => void;
};

export type DateFieldProps = WallClockFieldProps &
  Pick<DateTimePickerProps, 'minimumDate' | 'maximumDate'> & {
    /** Use `short` for two fields side by side. */
    dateStyle?: DateStyle;
  };

export function DateField({
  value,
  onChange,
  minimumDate,
  maximumDate,
  dateStyle = 'long',
  ...fieldProps
}: DateFieldProps) {
  const { today } = useSession();
  const { formatDate } = useFormatters();

  return (
    <WallClockField
      icon="calendar-outline"
      placeholder="Choose a date"
      {...fieldProps}
      value={value && formatDate(value, dateStyle)}
      onChange={onChange}
      picker={{
        mode: 'date',
        value: value || clampDate(today, minimumDate, maximumDate),
        minimumDate,
        maximumDate,
      }}
    />
  );
}

export type TimeFieldProps = WallClockFieldProps & {
  /** Where the picker starts while `value` is empty. */
  initialTime?: string;
};

export function TimeField({
  value,
  onChange,
  initialTime = DEFAULT_TIME,
  ...fieldProps
}: TimeFieldProps) {
  return (
    <WallClockField
      icon="clock-outline"
      {...fieldProps}
      value={value && formatTime(value)}
      onChange={onChange}
      picker={{ mode: 'time', value: value || initialTime }}
    />
  );
}

function clampDate(date: string, minimumDate?: string, maximumDate?: string): string {
  if (minimumDate && date < minimumDate) {
    return minimumDate;
  }
  return maximumDate && date > maximumDate ? maximumDate : date;
}

function WallClockField({
  picker,
  onChange,
  ...fieldProps
}: WallClockFieldProps & {
  picker: Omit<DateTimePickerProps, 'label' | 'onConfirm' | 'onCancel'>;
}) {
  const { DateTimePicker } = useServices();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <PickerField hasChevron={false} {...fieldProps} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <DateTimePicker
          {...picker}
          label={fieldProps.label}
          onCancel={() => setIsOpen(false)}
          onConfirm={value => {
            setIsOpen(false);
            onChange(value);
          }}
        />
      )}
    </>
  );
}
