import type { ReactElement } from 'react';

import { useIsOnline } from '../../../stores/connectivity.store';
import { Inline, Text } from '../../../ui';
import { WriteButton } from '../../common';
import type { NotificationCategory } from '../notifications.service';
import { useMarkAllRead } from '../useNotifications';

interface MarkAllReadBarProps {
  category: NotificationCategory;
  /** Such as "3 unread". */
  summary: string;
}

export function MarkAllReadBar({ category, summary }: MarkAllReadBarProps): ReactElement {
  const isOnline = useIsOnline();
  const markAllRead = useMarkAllRead();

  return (
    <Inline wrap justify="space-between" gap="xs">
      <Text variant={isOnline ? 'heading' : 'caption'}>
        {isOnline ? summary : 'Reconnect to mark as read'}
      </Text>
      <WriteButton
        label="Mark all read"
        variant="text"
        size="small"
        icon="check-all"
        offlineMessage={null}
        loading={markAllRead.isPending}
        onPress={() => markAllRead.mutate(category)}
      />
    </Inline>
  );
}
