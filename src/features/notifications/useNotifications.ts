import { useQuery } from '@tanstack/react-query';

import { usePagedQuery, type PagedQuery } from '../../core/queries';
import { useWriteMutation, type WriteMutation } from '../common';
import { notificationKeys } from './notifications.keys';
import {
  getUnreadCount,
  listNotifications,
  markAllNotificationsRead,
  markNotificationRead,
  type Notification,
  type NotificationCategory,
} from './notifications.service';

export function useNotifications(category: NotificationCategory): PagedQuery<Notification> {
  return usePagedQuery({
    queryKey: notificationKeys.list(category),
    fetchPage: cursor => listNotifications(category, cursor),
  });
}

export function useUnreadCount(): number {
  return useQuery({ queryKey: notificationKeys.unreadCount, queryFn: getUnreadCount }).data ?? 0;
}

/** A failure shows no error: the tap still opens its screen, and the notification stays unread. */
export function useMarkRead(): WriteMutation<void, string> {
  return useWriteMutation({
    mutationFn: markNotificationRead,
    invalidates: ['notifications'],
    errorDisplay: 'inline',
  });
}

export function useMarkAllRead(): WriteMutation<void, NotificationCategory> {
  return useWriteMutation({ mutationFn: markAllNotificationsRead, invalidates: ['notifications'] });
}
