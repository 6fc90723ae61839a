import dayjs from 'dayjs';
import type { DateTimePickerProps } from '../../core/platform';

type PickerMode = DateTimePickerProps['mode'];

// The system pickers show a Date's device-local fields, so a value is written to those fields and
// read back from them. Noon, and a day without a daylight saving change, exist in every timezone.
const TIME_OF_DATE_VALUES = '12:00';
const DATE_OF_TIME_VALUES = '2025-01-15';

export function parsePickerValue(mode: PickerMode, value: string): Date {
  const wallClock =
    mode === 'date' ? `${value}T${TIME_OF_DATE_VALUES}` : `${DATE_OF_TIME_VALUES}T${value}`;
  return dayjs(wallClock).toDate();
}

export function formatPickerValue(mode: PickerMode, date: Date): string {
  return dayjs(date).format(mode === 'date' ? 'YYYY-MM-DD' : 'HH:mm');
}

export function parseDateLimit(date: string | undefined): Date | undefined {
  return date === undefined ? undefined : parsePickerValue('date', date);
}
