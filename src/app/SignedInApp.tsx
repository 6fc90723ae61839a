import type { ReactElement } from 'react';

import { useSessionSync } from '../features/auth/useSessionSync';
import { usePushNotifications } from '../features/notifications/usePushNotifications';
import { useShiftReminders } from '../features/schedule/useShiftReminders';
import { RoleNavigator } from '../navigation/RoleNavigator';
import { useLiveUpdates } from './useLiveUpdates';

/** Mounted for the length of a session, so session-wide hooks belong here. */
export function SignedInApp(): ReactElement {
  useSessionSync();
  useLiveUpdates();
  usePushNotifications();
  useShiftReminders();

  return <RoleNavigator />;
}
