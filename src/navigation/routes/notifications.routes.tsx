import type { AreaRoutes } from '../areaRoutes';

export type NotificationsParamList = {
  Notifications: undefined;
};

export const notificationsRoutes: AreaRoutes<NotificationsParamList> = {};
