import { queryRoots } from '../../core/queries';
import type { NotificationCategory } from './notifications.service';

export const notificationKeys = {
  list: (category: NotificationCategory) => [...queryRoots.notifications, 'list', category],
  unreadCount: [...queryRoots.notifications, 'unreadCount'],
  // Not under `notifications`, which every new notification invalidates.
  preferences: [...queryRoots.me, 'notificationPreferences'],
  permission: ['notificationPermission'],
} as const;
