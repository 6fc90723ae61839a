import type { ReactElement } from 'react';

import { formatDuration, formatTime } from '../../../core/format';
import { Inline, ListRow, Pill } from '../../../ui';
import { PersonAvatar, useFormatters } from '../../common';
import type { Timecard } from '../timecards.service';
import { formatClockTimes, isFlagged, isOnTheClock, listStatusPills } from '../timecardText';

interface TimecardRowProps {
  timecard: Timecard;
  showsPerson: boolean;
  onPress: () => void;
}

export function TimecardRow({ timecard, showsPerson, onPress }: TimecardRowProps): ReactElement {
  const { formatRelativeDate } = useFormatters();
  const { person, clockIn, clockOut, isDeleted } = timecard;
  const dateText = formatRelativeDate(timecard.date, 'weekday');
  const timesText = isOnTheClock(timecard)
    ? `Since ${formatTime(clockIn)}`
    : formatClockTimes(clockIn, clockOut);
  const pills = listStatusPills(timecard);

  return (
    <ListRow
      leading={showsPerson && <PersonAvatar person={person} />}
      title={showsPerson ? person.name : dateText}
      titleColor={isDeleted ? 'textSecondary' : undefined}
      // Flagged rows are not under a day's header.
      subtitle={showsPerson && isFlagged(timecard) ? `${dateText}\n${timesText}` : timesText}
      value={isDeleted ? undefined : formatDuration(timecard.minutes)}
      hasChevron
      onPress={onPress}
    >
      {pills.length > 0 && (
        <Inline wrap gap="xs">
          {pills.map(pill => (
            <Pill key={pill.label} {...pill} />
          ))}
        </Inline>
      )}
    </ListRow>
  );
}
