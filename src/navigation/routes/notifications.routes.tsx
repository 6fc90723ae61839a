import { NotificationPreferencesScreen } from '../../screens/shared/NotificationPreferencesScreen';
import { NotificationsScreen } from '../../screens/shared/NotificationsScreen';
import type { AreaRoutes } from '../areaRoutes';

export type NotificationsParamList = {
  Notifications: undefined;
  NotificationPreferences: undefined;
};

export const notificationsRoutes: AreaRoutes<NotificationsParamList> = {
  shared: {
    Notifications: {
      component: NotificationsScreen,
      title: 'Notifications',
      path: 'notifications',
    },
    NotificationPreferences: {
      component: NotificationPreferencesScreen,
      title: 'Notification settings',
    },
  },
};
