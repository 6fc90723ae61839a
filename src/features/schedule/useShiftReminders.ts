import { useEffect, useState } from 'react';

import { useServices } from '../../core/services';
import { useSignOutCleanup } from '../auth/signOutCleanups';
import { useIsForeground } from '../common';
import { useNotificationPermission } from '../notifications/useNotificationPermission';
import { useNotificationPreferences } from '../notifications/useNotificationPreferences';
import { createReminderScheduler } from './reminderScheduler';
import { useUpcomingShifts } from './useShifts';

/**
 * Schedules shift reminders on the phone, so that they fire while the app is closed. Server events
 * and each return to the foreground refetch the shifts, which runs the effect again.
 */
export function useShiftReminders(): void {
  const { push } = useServices();
  const [scheduler] = useState(() => createReminderScheduler(push));
  const { data: upcomingShifts } = useUpcomingShifts();
  const { data: preferences } = useNotificationPreferences();
  const { permission } = useNotificationPermission();
  const isForeground = useIsForeground();
  const isEnabled = preferences?.find(({ type }) => type === 'shiftReminder')?.enabled ?? true;

  useEffect(() => {
    if (upcomingShifts && preferences) {
      scheduler.reconcileReminders(isEnabled ? upcomingShifts : []);
    }
    // iOS drops reminders that were scheduled before `permission` was granted.
  }, [scheduler, upcomingShifts, preferences, isEnabled, permission, isForeground]);

  useSignOutCleanup(scheduler.stopReminders);
}
