import { api, type Schema } from '../../core/api';
import type { Page } from '../../core/queries';

export type Notification = Schema<'NotificationRead'>;
export type NotificationType = Schema<'NotificationType'>;
export type NotificationCategory = Schema<'NotificationCategory'>;
export type NotificationPreference = Schema<'PreferenceRead'>;

export function listNotifications(
  category: NotificationCategory,
  cursor: string | undefined,
): Promise<Page<Notification>> {
  return api.get('/notifications', { query: { category, cursor } });
}

export function getNotification(notificationId: string): Promise<Notification> {
  return api.get('/notifications/{notification_id}', { path: { notification_id: notificationId } });
}

/** Sale notifications are not counted. */
export async function getUnreadCount(): Promise<number> {
  return (await api.get('/notifications/unread-count')).count;
}

export async function markNotificationRead(notificationId: string): Promise<void> {
  await api.post('/notifications/{notification_id}/read', {
    path: { notification_id: notificationId },
  });
}

export async function markAllNotificationsRead(category: NotificationCategory): Promise<void> {
  await api.post('/notifications/read-all', { query: { category } });
}

export async function listPreferences(): Promise<NotificationPreference[]> {
  return (await api.get('/me/notification-preferences')).items;
}

export function savePreference({
  type,
  enabled,
}: NotificationPreference): Promise<NotificationPreference> {
  return api.put('/me/notification-preferences/{notification_type}', {
    path: { notification_type: type },
    body: { enabled },
  });
}

export async function saveDeviceToken(token: string): Promise<void> {
  await api.put('/me/device-token', { body: { token } });
}

export async function deleteDeviceToken(): Promise<void> {
  await api.delete('/me/device-token');
}
