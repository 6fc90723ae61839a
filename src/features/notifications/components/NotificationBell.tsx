import type { ReactElement } from 'react';

import { IconButton } from '../../../ui';
import { useAppNavigation } from '../../common';

export function NotificationBell(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <IconButton
      icon="bell-outline"
      label="Notifications"
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
