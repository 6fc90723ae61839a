import type { ReactElement } from 'react';

import { Notice } from '../../../ui';
import { useFormatters } from '../../common';
import type { ClockStatus } from '../pay.service';
import { formatClockStatus } from '../payText';

export function ClockNotice({ clock }: { clock: ClockStatus }): ReactElement {
  const { formatDateTime } = useFormatters();

  if (clock.clockIn && clock.isOverlong) {
    return (
      <Notice
        tone="warning"
        icon="clock-alert-outline"
        title="Did you miss a clock-out?"
        message={`Clocked in: ${formatDateTime(clock.clockIn)}. Your hours keep counting until you clock out or a manager corrects it.`}
      />
    );
  }
  return (
    <Notice
      tone={clock.clockIn ? 'success' : 'info'}
      icon={clock.clockIn ? 'clock-check-outline' : 'clock-outline'}
      message={formatClockStatus(clock)}
    />
  );
}
