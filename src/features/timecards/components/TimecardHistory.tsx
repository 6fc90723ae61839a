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

  const originalText = originalClockIn && formatEntry(originalClockIn, originalClockOut);

  function renderPreviousTimes(correction: TimecardCorrection): ReactElement | null {
    const { action, previousClockIn, previousClockOut } = correction;
    if (action !== 'corrected' || !previousClockIn) {
      return null;
    }
    const previousText = formatEntry(previousClockIn, previousClockOut);
    return previousText === originalText ? null : <Text variant="caption">Was {previousText}</Text>;
  }

  if (corrections.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title="History" />
      <RowGroup>
        {originalText && (
          <ListRow
            leading={<IconTile icon="cash-register" shape="circle" />}
            title="Original from the register"
            subtitle={originalText}
          />
        )}
        {corrections.map(correction => (
          <ListRow
            key={correction.id}
            leading={<PersonAvatar person={correction.actor} />}
            title={`${correction.actor.name} ${ACTION_TEXTS[correction.action]}`}
            subtitle={formatDateTime(correction.createdAt)}
          >
            <Text>“{correction.reason}”</Text>
            {renderPreviousTimes(correction)}
          </ListRow>
        ))}
      </RowGroup>
    </>
  );
}
