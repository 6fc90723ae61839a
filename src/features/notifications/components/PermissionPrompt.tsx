import type { ReactElement } from 'react';

import { useServices } from '../../../core/services';
import { Notice } from '../../../ui';
import { showToast } from '../../common';
import { useNotificationPermission } from '../useNotificationPermission';

interface PermissionPromptProps {
  /** What the user gains on this screen. The system asks only once, so the reason comes first. */
  message: string;
  /** After a refusal, links to the system settings instead of rendering nothing. */
  hasSettingsLink?: boolean;
}

function showFailure(): void {
  showToast('error', 'Couldn’t turn on notifications. Allow them in your phone’s settings.');
}

export function PermissionPrompt({
  message,
  hasSettingsLink = false,
}: PermissionPromptProps): ReactElement | null {
  const { permissions } = useServices();
  const { permission, requestPermission } = useNotificationPermission();

  if (permission === 'undetermined') {
    return (
      <Notice
        icon="bell-ring-outline"
        message={message}
        onPress={() => requestPermission().catch(showFailure)}
      />
    );
  }
  if (permission === 'denied' && hasSettingsLink) {
    return (
      <Notice
        tone="warning"
        icon="bell-off-outline"
        message="Notifications are off on this phone. Open Settings to allow them."
        onPress={() => permissions.openSettings().catch(showFailure)}
      />
    );
  }
  return null;
}
