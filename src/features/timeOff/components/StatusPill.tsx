import type { ReactElement } from 'react';

import { Pill, type Tone } from '../../../ui';
import type { TimeOffRequest } from '../timeOff.service';

const PILLS: Record<TimeOffRequest['status'], { label: string; tone: Tone }> = {
  pending: { label: 'Pending', tone: 'warning' },
  approved: { label: 'Approved', tone: 'success' },
  declined: { label: 'Declined', tone: 'danger' },
  cancelled: { label: 'Cancelled', tone: 'neutral' },
};

export function StatusPill({ status }: Pick<TimeOffRequest, 'status'>): ReactElement {
  return <Pill {...PILLS[status]} />;
}
