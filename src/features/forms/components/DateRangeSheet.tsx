import { useState, type ReactElement } from 'react';

import { useSession } from '../../../stores/session.store';
import { Button, EqualColumns, OptionRow, RowGroup, Sheet } from '../../../ui';
import { DateField } from './DateTimeFields';

export interface DateRange {
  startDate: string;
  endDate: string;
}

interface DateRangeSheetProps<Preset> {
  presets: readonly Preset[];
  selectedPreset: Preset | undefined;
  value: DateRange;
  onSelectPreset: (preset: Preset) => void;
  onSelectRange: (range: DateRange) => void;
  /** Also called after either selection. */
  onClose: () => void;
}

/** Selects a preset, or any two dates up to today. It is open while mounted. */
export function DateRangeSheet<Preset extends { label: string }>({
  presets,
  selectedPreset,
  value,
  onSelectPreset,
  onSelectRange,
  onClose,
}: DateRangeSheetProps<Preset>): ReactElement {
  const { today } = useSession();
  const [customRange, setCustomRange] = useState<DateRange | null>(null);

  function selectPreset(preset: Preset): void {
    onSelectPreset(preset);
    onClose();
  }

  function selectRange({ startDate, endDate }: DateRange): void {
    onSelectRange({ startDate, endDate });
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
              onPress={() => selectPreset(preset)}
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
