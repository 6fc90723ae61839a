import { useState, type ReactElement } from 'react';

import { formatTime } from '../../../core/format';
import { useSession } from '../../../stores/session.store';
import { ActionTile, Inline, Notice, Pill, Stack, Text, TileRow } from '../../../ui';
import { PersonAvatar, useAppNavigation, useFormatters } from '../../common';
import type { Employee } from '../team.service';
import { PinResetSheet } from './PinResetSheet';

const AVATAR_SIZE = 64;

function StatusPill({ employee: { active, clockedInAt } }: { employee: Employee }): ReactElement {
  const { today } = useSession();
  const { formatDateTime } = useFormatters();

  if (!clockedInAt) {
    return <Pill label={active ? 'Off the clock' : 'Inactive'} />;
  }
  const formatClockIn = clockedInAt.startsWith(today) ? formatTime : formatDateTime;
  return <Pill tone="success" label={`In since ${formatClockIn(clockedInAt)}`} />;
}

/** A person's status, with shortcuts to their pay, timecards and PIN. */
export function EmployeeSummary({ employee }: { employee: Employee }): ReactElement {
  const navigation = useAppNavigation();
  const isCurrentUser = useSession().user.id === employee.id;
  const [isPinSheetOpen, setIsPinSheetOpen] = useState(false);
  const userId = employee.id;

  return (
    <>
      <Inline>
        <PersonAvatar person={employee} size={AVATAR_SIZE} />
        <Stack fill gap="xs">
          <Text role="heading" variant="titleSmall">
            {employee.name}
          </Text>
          <Inline>
            <StatusPill employee={employee} />
          </Inline>
        </Stack>
      </Inline>
      {employee.lockedUntil ? (
        <Notice
          tone="danger"
          icon="lock-outline"
          title={`Locked until ${formatTime(employee.lockedUntil)}`}
          message="Five wrong PINs. Reset the PIN to unlock the account now."
          onPress={() => setIsPinSheetOpen(true)}
        />
      ) : null}
      <TileRow>
        <ActionTile
          icon="cash-multiple"
          label="Pay"
          onPress={() => navigation.navigate('PayBreakdown', { period: 'payPeriod', userId })}
        />
        <ActionTile
          icon="clock-outline"
          label="Timecards"
          onPress={() => navigation.navigate('Timecards', { userId })}
        />
        {/* A reset signs out every device, so the current user gets Change PIN instead. */}
        <ActionTile
          icon="lock-reset"
          label={isCurrentUser ? 'Change PIN' : 'Reset PIN'}
          onPress={() =>
            isCurrentUser ? navigation.navigate('ChangePin') : setIsPinSheetOpen(true)
          }
        />
      </TileRow>
      {isPinSheetOpen && (
        <PinResetSheet employee={employee} onClose={() => setIsPinSheetOpen(false)} />
      )}
    </>
  );
}
