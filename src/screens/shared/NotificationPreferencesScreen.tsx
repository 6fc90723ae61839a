import type { ReactElement } from 'react';

import { OfflineHint, QueryState, StackScreen } from '../../features/common';
import { PermissionPrompt } from '../../features/notifications/components/PermissionPrompt';
import { PreferenceSections } from '../../features/notifications/components/PreferenceSections';
import { useNotificationPreferences } from '../../features/notifications/useNotificationPreferences';
import { SkeletonRows, Text } from '../../ui';

export function NotificationPreferencesScreen(): ReactElement {
  const preferencesQuery = useNotificationPreferences();

  return (
    <StackScreen queries={[preferencesQuery]}>
      <PermissionPrompt
        hasSettingsLink
        message="Turn on notifications to get these alerts on this phone."
      />
      <QueryState query={preferencesQuery} skeleton={<SkeletonRows count={8} />}>
        {preferences => (
          <>
            <OfflineHint message="Reconnect to change these settings" />
            <PreferenceSections preferences={preferences} />
            <Text variant="caption" align="center">
              Anything you turn off also stays out of your inbox.
            </Text>
          </>
        )}
      </QueryState>
    </StackScreen>
  );
}
