import { useQuery, useQueryClient } from '@tanstack/react-query';

import type { PushPermission } from '../../core/platform';
import { useServices } from '../../core/services';
import { notificationKeys } from './notifications.keys';

interface NotificationPermission {
  /** Undefined until the system has answered. */
  permission: PushPermission | undefined;
  requestPermission: () => Promise<void>;
}

export function useNotificationPermission(): NotificationPermission {
  const { push } = useServices();
  const queryClient = useQueryClient();
  const { data: permission } = useQuery({
    queryKey: notificationKeys.permission,
    queryFn: () => push.getPermission(),
    // The user may have changed it in the system settings while the app was in the background.
    refetchOnWindowFocus: 'always',
    meta: { isPersisted: false },
  });

  async function requestPermission(): Promise<void> {
    queryClient.setQueryData(notificationKeys.permission, await push.requestPermission());
  }

  return { permission, requestPermission };
}
