import type { ReactElement } from 'react';

import { ListRow } from '../../../ui';
import { useFormatters } from '../../common';
import { formatTimeOffHours } from '../../schedule/scheduleText';
import type { TimeOffRequest } from '../timeOff.service';
import { StatusPill } from './StatusPill';

/** A request as its author sees it. */
export function RequestRow({ request }: { request: TimeOffRequest }): ReactElement {
  const { formatDate } = useFormatters();

  return (
    <ListRow
      icon={request.type === 'hours' ? 'clock-outline' : 'calendar-remove-outline'}
      title={formatDate(request.date, 'weekday')}
      subtitle={formatTimeOffHours(request)}
      trailing={<StatusPill status={request.status} />}
    />
  );
}
