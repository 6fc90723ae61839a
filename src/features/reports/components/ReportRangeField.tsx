import { useState, type ReactElement } from 'react';

import { useSession } from '../../../stores/session.store';
import { PickerField } from '../../../ui';
import { useFormatters } from '../../common';
import { DateRangeSheet, type DateRange } from '../../forms';
import { RANGE_PRESETS } from '../reportOptions';
import type { ReportRange } from '../reports.service';

interface ReportRangeFieldProps {
  range: ReportRange;
  /** The dates that the server resolved `range` to, once its report has loaded. */
  resolvedDates: DateRange | undefined;
  onChange: (range: ReportRange) => void;
}

export function ReportRangeField({
  range,
  resolvedDates,
  onChange,
}: ReportRangeFieldProps): ReactElement {
  const { today } = useSession();
  const { formatDateRange } = useFormatters();
  const [isOpen, setIsOpen] = useState(false);
  const preset = RANGE_PRESETS.find(option => 'preset' in range && option.preset === range.preset);
  const dates = 'preset' in range ? resolvedDates : range;
  const datesLabel = dates && formatDateRange(dates.startDate, dates.endDate);

  return (
    <>
      <PickerField
        label="Dates"
        isLabelHidden
        icon="calendar-month-outline"
        value={preset?.label ?? datesLabel}
        detail={preset && datesLabel}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateRangeSheet
          presets={RANGE_PRESETS}
          selectedPreset={preset}
          value={dates ?? { startDate: today, endDate: today }}
          onSelectPreset={option => onChange({ preset: option.preset })}
          onSelectRange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
