import type { ReactElement } from 'react';

import { formatCount, formatTime, getDatePart } from '../../../core/format';
import { EmptyState, ListRow, Pill, RowGroup, Sheet } from '../../../ui';
import { PersonAvatar, useAppNavigation, useFormatters } from '../../common';
import type { TodaySummary } from '../today.service';

interface OnTheClockSheetProps {
  summary: TodaySummary;
  onClose: () => void;
}

export function OnTheClockSheet({
  summary: { date, onTheClock },
  onClose,
}: OnTheClockSheetProps): ReactElement {
  const navigation = useAppNavigation();
  const { formatDate } = useFormatters();

  function describeClockIn(clockIn: string): string {
    const datePrefix = getDatePart(clockIn) === date ? '' : `${formatDate(clockIn)}, `;
    return `Since ${datePrefix}${formatTime(clockIn)}`;
  }

  function openTimecards(userId: string, clockIn: string): void {
    onClose();
    navigation.navigate('Timecards', { userId, date: getDatePart(clockIn) });
  }

  if (onTheClock.length === 0) {
    return (
      <Sheet title="On the clock" onClose={onClose}>
        <EmptyState
          compact
          icon="clock-outline"
          title="No one is clocked in"
          message="Staff appear here when they clock in at the register."
        />
      </Sheet>
    );
  }
  return (
    <Sheet
      title="On the clock"
      subtitle={formatCount(onTheClock.length, 'person', 'people')}
      onClose={onClose}
    >
      <RowGroup>
        {onTheClock.map(({ employee, clockIn, isFlagged }) => (
          <ListRow
            key={employee.id}
            leading={<PersonAvatar person={employee} />}
            title={employee.name}
            subtitle={describeClockIn(clockIn)}
            trailing={isFlagged && <Pill tone="warning" label="Missed clock-out?" />}
            onPress={() => openTimecards(employee.id, clockIn)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
