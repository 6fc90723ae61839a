import type { ReactElement } from 'react';

import { formatCount, formatDuration } from '../../../core/format';
import { ListRow, Notice, RowGroup, Sheet } from '../../../ui';
import { PersonAvatar, useFormatters, WriteButton } from '../../common';
import type { Week } from '../schedule.service';
import { usePublishWeek } from '../useScheduleMutations';
import { ConflictNotices } from './WeekNotices';

interface PublishSheetProps {
  week: Week;
  onClose: () => void;
}

export function PublishSheet({ week, onClose }: PublishSheetProps): ReactElement {
  const { formatDateRange } = useFormatters();
  const publication = usePublishWeek();
  const recipients = week.rows.filter(row => row.active && row.shifts.length > 0);

  return (
    <Sheet
      title={`Publish ${formatDateRange(week.startDate, week.endDate)}`}
      subtitle={`${formatCount(recipients.length, 'person', 'people')} with shifts will be notified`}
      onClose={onClose}
      footer={
        <>
          {publication.errorMessage && <Notice tone="danger" message={publication.errorMessage} />}
          <WriteButton
            label="Publish and notify"
            offlineMessage="Reconnect to publish"
            loading={publication.isPending}
            onPress={() => publication.mutate(week.startDate, { onSuccess: onClose })}
          />
        </>
      }
    >
      <ConflictNotices week={week} />
      <RowGroup>
        {recipients.map(({ person, shifts, scheduledMinutes }) => (
          <ListRow
            key={person.id}
            leading={<PersonAvatar person={person} size={32} />}
            title={person.name}
            valueCaption={`${formatCount(shifts.length, 'shift')} · ${formatDuration(scheduledMinutes)}`}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
