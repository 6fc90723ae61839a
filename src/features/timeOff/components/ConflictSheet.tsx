import type { ReactElement } from 'react';

import { ListRow, RowGroup, Sheet, Text } from '../../../ui';
import { useFormatters, WriteButton } from '../../common';
import { formatShiftTimes, formatTimeOffHours } from '../../schedule/scheduleText';
import type { TimeOffRequest } from '../timeOff.service';

interface ConflictSheetProps {
  request: TimeOffRequest;
  onApprove: (removeShiftIds: string[]) => void;
  onClose: () => void;
}

/** Asks what happens to the shifts that `request` overlaps. */
export function ConflictSheet({ request, onApprove, onClose }: ConflictSheetProps): ReactElement {
  const { formatDate } = useFormatters();
  const shifts = request.conflictingShifts;
  const noun = shifts.length === 1 ? 'shift' : 'shifts';

  return (
    <Sheet
      title={`Remove the ${noun} too?`}
      subtitle={`Off ${formatDate(request.date, 'weekday')} · ${formatTimeOffHours(request)}`}
      onClose={onClose}
      footer={
        <>
          <WriteButton
            label={`Approve and remove ${noun}`}
            offlineMessage={null}
            onPress={() => onApprove(shifts.map(shift => shift.id))}
          />
          <WriteButton
            label={`Approve and keep ${noun}`}
            variant="secondary"
            offlineMessage="Reconnect to answer"
            onPress={() => onApprove([])}
          />
        </>
      }
    >
      <Text color="textSecondary">
        {request.person.name} is scheduled during this time. A shift you keep stays marked in the
        grid, where you can shorten or reassign it.
      </Text>
      <RowGroup>
        {shifts.map(shift => (
          <ListRow
            key={shift.id}
            icon="calendar-alert"
            iconTone="warning"
            title={formatShiftTimes([shift])}
            subtitle={[formatDate(shift.date, 'weekday'), shift.note].filter(Boolean).join(' · ')}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
