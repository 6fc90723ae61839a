import type { ReactElement } from 'react';

import type { Schema } from '../../../core/api';
import { addDays, formatCount } from '../../../core/format';
import { Button, ListRow, Notice, RowGroup, SectionHeader, Sheet, Text } from '../../../ui';
import { PersonAvatar, useFormatters, WriteButton } from '../../common';
import type { CopyWeekResult, Week } from '../schedule.service';
import { formatShiftTimes } from '../scheduleText';
import { useCopyWeek } from '../useScheduleMutations';

const SKIP_REASON_LABELS: Record<Schema<'SkipReason'>, string> = {
  inactive: 'No longer active',
  timeOff: 'Approved time off',
  alreadyScheduled: 'Already scheduled',
  daylightSaving: 'The clocks change during this shift',
};

interface CopyWeekSheetProps {
  week: Week;
  onClose: () => void;
}

function CopyReport({
  result: { copiedCount, skipped },
}: {
  result: CopyWeekResult;
}): ReactElement {
  const { formatDate } = useFormatters();

  if (copiedCount === 0 && skipped.length === 0) {
    return <Notice message="The previous week has no shifts to copy" />;
  }
  return (
    <>
      <Notice
        tone={copiedCount > 0 ? 'success' : 'info'}
        message={copiedCount > 0 ? `${formatCount(copiedCount, 'shift')} copied` : 'Nothing copied'}
      />
      {skipped.length > 0 && (
        <>
          <SectionHeader title="Skipped" detail={formatCount(skipped.length, 'shift')} />
          <RowGroup>
            {skipped.map(shift => (
              <ListRow
                key={shift.person.id + shift.date + shift.startTime}
                leading={<PersonAvatar person={shift.person} />}
                title={shift.person.name}
                subtitle={`${formatDate(shift.date, 'weekday')} · ${formatShiftTimes([shift])}`}
              >
                <Text variant="captionMedium" color="warning">
                  {SKIP_REASON_LABELS[shift.reason]}
                </Text>
              </ListRow>
            ))}
          </RowGroup>
        </>
      )}
    </>
  );
}

/** Asks before copying, then reports what was copied and skipped. */
export function CopyWeekSheet({ week, onClose }: CopyWeekSheetProps): ReactElement {
  const { formatDateRange } = useFormatters();
  const copy = useCopyWeek();
  const source = formatDateRange(addDays(week.startDate, -7), addDays(week.startDate, -1));

  return (
    <Sheet
      title="Copy previous week"
      subtitle={`${source} into ${formatDateRange(week.startDate, week.endDate)}`}
      onClose={onClose}
      footer={
        copy.data ? (
          <Button label="Done" onPress={onClose} />
        ) : (
          <WriteButton
            label="Copy shifts"
            offlineMessage="Reconnect to copy"
            loading={copy.isPending}
            onPress={() => copy.mutate(week.startDate)}
          />
        )
      }
    >
      {copy.data ? (
        <CopyReport result={copy.data} />
      ) : (
        <>
          <Text color="textSecondary">
            Shifts already in this week stay as they are. Approved time off and inactive staff are
            skipped.
          </Text>
          {week.published && (
            <Notice
              tone="warning"
              message="This week is published, so staff are notified of the copies at once"
            />
          )}
          {copy.errorMessage && <Notice tone="danger" message={copy.errorMessage} />}
        </>
      )}
    </Sheet>
  );
}
