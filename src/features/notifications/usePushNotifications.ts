import { useEffect, useEffectEvent } from 'react';

import type { PushData, PushService } from '../../core/platform';
import { useServerEvent } from '../../core/realtime';
import { useServices } from '../../core/services';
import { useIsOnline } from '../../stores/connectivity.store';
import { openDeepLink } from '../../stores/deepLink.store';
import { getSession, useSession } from '../../stores/session.store';
import { useSignOutCleanup } from '../auth/signOutCleanups';
import { getNotificationLink, INBOX_LINK } from './notificationLinks';
import { deleteDeviceToken, getNotification, saveDeviceToken } from './notifications.service';
import { toPushData } from './pushData';
import { useMarkRead } from './useNotifications';

async function registerDevice(push: PushService): Promise<void> {
  const { token } = await push.register();
  await saveDeviceToken(token);
}

function useDeviceRegistration(): void {
  const { push } = useServices();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (isOnline) {
      // A failed registration is repeated at the next launch or reconnection.
      registerDevice(push).catch(() => undefined);
    }
  }, [push, isOnline]);

  useSignOutCleanup(() => Promise.allSettled([push.unregister(), deleteDeviceToken()]));
}

function useSystemNotifications(): void {
  const { push } = useServices();
  const { token } = useSession();

  async function showNotification(notificationId: string): Promise<void> {
    const notification = await getNotification(notificationId);
    // A response that arrives after sign-out must not be shown to the phone's next user.
    if (getSession()?.token === token) {
      const { title, body } = notification;
      await push.showNotification({ title, body, data: toPushData(notification) });
    }
  }

  useServerEvent(['notification.created'], ({ id }) => {
    if (id) {
      // After a failure the notification is still in the inbox.
      showNotification(id).catch(() => undefined);
    }
  });
}

/** `push` holds a tap made at a cold start or while signed out until this hook subscribes. */
function useNotificationTaps(): void {
  const { push } = useServices();
  const { role } = useSession().user;
  const markRead = useMarkRead();

  const openNotification = useEffectEvent((data: PushData) => {
    openDeepLink(getNotificationLink(data, role) ?? INBOX_LINK);
    markRead.mutate(data.notificationId);
  });

  useEffect(() => push.onOpen(data => openNotification(data)), [push]);
}

/** Connects the session to the phone's system notifications. */
export function usePushNotifications(): void {
  useDeviceRegistration();
  useSystemNotifications();
  useNotificationTaps();
}
