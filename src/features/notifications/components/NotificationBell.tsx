import type { ReactElement } from 'react';

import { IconButton } from '../../../ui';
import { useAppNavigation } from '../../common';
import { useUnreadCount } from '../useNotifications';

export function NotificationBell(): ReactElement {
  const navigation = useAppNavigation();
  const unreadCount = useUnreadCount();

  return (
    <IconButton
      icon="bell-outline"
      label={unreadCount > 0 ? `Notifications, ${unreadCount} unread` : 'Notifications'}
      hasDot={unreadCount > 0}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
