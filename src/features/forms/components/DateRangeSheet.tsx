import { useState, type ReactElement } from 'react';

import { useSession } from '../../../stores/session.store';
import { Button, EqualColumns, OptionRow, RowGroup, Sheet } from '../../../ui';
import { DateField } from './DateTimeFields';

export interface DateRange {
  startDate: string;
  endDate: string;
}

export interface DateRangePreset extends DateRange {
  label: string;
}

interface DateRangeSheetProps {
  presets: readonly DateRangePreset[];
  value: DateRange;
  /** Called with the chosen range, before `onClose`. */
  onChange: (range: DateRange) => void;
  onClose: () => void;
}

export function findPreset(
  presets: readonly DateRangePreset[],
  { startDate, endDate }: DateRange,
): DateRangePreset | undefined {
  return presets.find(preset => preset.startDate === startDate && preset.endDate === endDate);
}

/** Selects a preset, or any two dates up to today. It is open while mounted. */
export function DateRangeSheet({
  presets,
  value,
  onChange,
  onClose,
}: DateRangeSheetProps): ReactElement {
  const { today } = useSession();
  const [customRange, setCustomRange] = useState<DateRange | null>(null);
  const selectedPreset = findPreset(presets, value);

  function selectRange({ startDate, endDate }: DateRange): void {
    onChange({ startDate, endDate });
    onClose();
  }

  if (customRange === null) {
    return (
      <Sheet title="Dates" onClose={onClose}>
        <RowGroup>
          {presets.map(preset => (
            <OptionRow
              key={preset.label}
              title={preset.label}
              isSelected={preset === selectedPreset}
              onPress={() => selectRange(preset)}
            />
          ))}
          <OptionRow
            title="Choose dates…"
            isSelected={!selectedPreset}
            onPress={() =>
              setCustomRange(selectedPreset ? { startDate: today, endDate: today } : value)
            }
          />
        </RowGroup>
      </Sheet>
    );
  }

  const { startDate, endDate } = customRange;
  return (
    <Sheet
      title="Choose dates"
      onClose={onClose}
      footer={<Button label="Apply" onPress={() => selectRange(customRange)} />}
    >
      <EqualColumns minColumnWidth={130}>
        <DateField
          label="From"
          dateStyle="short"
          value={startDate}
          maximumDate={today}
          onChange={date =>
            setCustomRange({ startDate: date, endDate: date > endDate ? date : endDate })
          }
        />
        <DateField
          label="To"
          dateStyle="short"
          value={endDate}
          maximumDate={today}
          onChange={date =>
            setCustomRange({ startDate: date < startDate ? date : startDate, endDate: date })
          }
        />
      </EqualColumns>
    </Sheet>
  );
}
