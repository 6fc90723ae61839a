import type { ReactElement } from 'react';

import { addDays } from '../../../core/format';
import { Notice } from '../../../ui';
import { formatShiftTimes } from '../../schedule/scheduleText';
import { useShifts } from '../../schedule/useShifts';
import { findOverlappingShifts, type RequestedPeriod } from '../findOverlappingShifts';

export function ShiftOverlapNotice(period: RequestedPeriod): ReactElement | null {
  // An overnight shift of the day before can reach into the request.
  const { data = [] } = useShifts(addDays(period.date, -1), period.date);
  const shifts = findOverlappingShifts(data, period);

  return shifts.length > 0 ? (
    <Notice
      tone="warning"
      icon="information-outline"
      message={`You’re scheduled ${formatShiftTimes(shifts)} that day`}
    />
  ) : null;
}
