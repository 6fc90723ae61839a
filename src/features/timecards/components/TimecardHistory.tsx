import type { ReactElement } from 'react';

import { IconTile, ListRow, RowGroup, SectionHeader, Text } from '../../../ui';
import { PersonAvatar, useFormatters } from '../../common';
import type { Timecard, TimecardCorrection } from '../timecards.service';
import { formatClockTimes } from '../timecardText';

const ACTION_TEXTS: Record<TimecardCorrection['action'], string> = {
  added: 'added it',
  corrected: 'corrected it',
  confirmed: 'confirmed it',
  deleted: 'deleted it',
};

/** The register's original times, then each change, earliest first. */
export function TimecardHistory({ timecard }: { timecard: Timecard }): ReactElement | null {
  const { formatDate, formatDateTime } = useFormatters();
  const { corrections, originalClockIn, originalClockOut } = timecard;

  function formatEntry(clockIn: string, clockOut: string | null): string {
    return `${formatDate(clockIn)}, ${formatClockTimes(clockIn, clockOut)}`;
  }

  if (corrections.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title="History" />
      <RowGroup>
        {originalClockIn && (
          <ListRow
            leading={<IconTile icon="cash-register" shape="circle" />}
            title="Original from the register"
            subtitle={formatEntry(originalClockIn, originalClockOut)}
          />
        )}
        {corrections.map(({ id, action, actor, reason, createdAt, ...previous }) => (
          <ListRow
            key={id}
            leading={<PersonAvatar person={actor} />}
            title={`${actor.name} ${ACTION_TEXTS[action]}`}
            subtitle={formatDateTime(createdAt)}
          >
            <Text>“{reason}”</Text>
            {action === 'corrected' && previous.previousClockIn && (
              <Text variant="caption">
                Was {formatEntry(previous.previousClockIn, previous.previousClockOut)}
              </Text>
            )}
          </ListRow>
        ))}
      </RowGroup>
    </>
  );
}
