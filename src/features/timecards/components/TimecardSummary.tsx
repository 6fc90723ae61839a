import type { ReactElement } from 'react';

import { formatDuration, formatTime } from '../../../core/format';
import { useSession } from '../../../stores/session.store';
import { AmountHeader, ListRow, Notice, Pill, RowGroup, Text } from '../../../ui';
import { useFormatters } from '../../common';
import type { Timecard } from '../timecards.service';
import { FLAG_EXPLANATIONS, isOvernight, listStatusPills } from '../timecardText';

function getNextStep({ clockOut }: Timecard, isManager: boolean): string {
  if (!isManager) {
    return 'Tell your manager when you left.';
  }
  return clockOut
    ? 'Correct the times, or confirm that they are right.'
    : 'The hours keep counting until you set the clock-out.';
}

export function TimecardSummary({ timecard }: { timecard: Timecard }): ReactElement {
  const { formatDate } = useFormatters();
  const isManager = useSession().user.role === 'manager';
  const { clockIn, clockOut, flag, isDeleted } = timecard;

  return (
    <>
      <AmountHeader
        amount={formatDuration(timecard.minutes)}
        caption={timecard.person.name}
        isStruckThrough={isDeleted}
      >
        {listStatusPills(timecard).map(pill => (
          <Pill key={pill.label} {...pill} />
        ))}
      </AmountHeader>
      {flag !== 'none' && (
        <Notice
          tone="warning"
          icon="clock-alert-outline"
          title="Missed clock-out?"
          message={`${FLAG_EXPLANATIONS[flag]} ${getNextStep(timecard, isManager)}`}
        />
      )}
      <RowGroup>
        <ListRow
          icon="login"
          title="Clock-in"
          subtitle={formatDate(clockIn, 'weekday')}
          value={formatTime(clockIn)}
        />
        <ListRow
          icon={isOvernight(timecard) ? 'weather-night' : 'logout'}
          title="Clock-out"
          subtitle={clockOut ? formatDate(clockOut, 'weekday') : undefined}
          value={clockOut ? formatTime(clockOut) : 'Not yet'}
        />
      </RowGroup>
      {isOvernight(timecard) && !isDeleted && (
        <Text variant="caption" align="center">
          Hours after midnight count toward the next day.
        </Text>
      )}
    </>
  );
}
