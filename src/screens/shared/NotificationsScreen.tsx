import { useState, type ReactElement } from 'react';

import { formatInteger } from '../../core/format';
import { PagedList, StackScreen, useAppNavigation } from '../../features/common';
import { MarkAllReadBar } from '../../features/notifications/components/MarkAllReadBar';
import { NotificationRow } from '../../features/notifications/components/NotificationRow';
import { PermissionPrompt } from '../../features/notifications/components/PermissionPrompt';
import type { NotificationCategory } from '../../features/notifications/notifications.service';
import {
  useMarkRead,
  useNotifications,
  useUnreadCount,
} from '../../features/notifications/useNotifications';
import { useSession } from '../../stores/session.store';
import { EmptyState, IconButton, SegmentedControl } from '../../ui';

const CATEGORY_OPTIONS: { value: NotificationCategory; label: string }[] = [
  { value: 'updates', label: 'Updates' },
  { value: 'sales', label: 'Sales' },
];

const EMPTY_MESSAGES_BY_ROLE = {
  employee: 'New schedules, time-off answers, bonuses and messages from your manager arrive here.',
  manager: 'Approvals, time-off requests and anything else that needs you arrive here.',
};

export function NotificationsScreen(): ReactElement {
  const navigation = useAppNavigation();
  const { role } = useSession().user;
  const [category, setCategory] = useState<NotificationCategory>('updates');
  const notificationsQuery = useNotifications(category);
  const unreadCount = useUnreadCount();
  const markRead = useMarkRead();
  const isSales = category === 'sales';
  const hasUnreadSales = isSales && notificationsQuery.data?.some(({ readAt }) => readAt === null);

  return (
    <StackScreen
      scrollable={false}
      queries={[notificationsQuery]}
      action={
        <IconButton
          icon="cog-outline"
          label="Notification settings"
          onPress={() => navigation.navigate('NotificationPreferences')}
        />
      }
    >
      <PagedList
        query={notificationsQuery}
        header={
          <>
            {role === 'manager' && (
              <SegmentedControl
                label="Kind of notification"
                options={CATEGORY_OPTIONS}
                value={category}
                onChange={setCategory}
              />
            )}
            <PermissionPrompt
              hasSettingsLink
              message="Turn on notifications to see these as they arrive."
            />
            {!isSales && unreadCount > 0 && (
              <MarkAllReadBar
                category={category}
                summary={`${formatInteger(unreadCount)} unread`}
              />
            )}
            {hasUnreadSales && <MarkAllReadBar category={category} summary="New sales" />}
          </>
        }
        renderItem={notification => (
          <NotificationRow notification={notification} onRead={markRead.mutate} />
        )}
        empty={
          isSales ? (
            <EmptyState
              icon="receipt-text-outline"
              title="No sales here yet"
              message="Each completed sale arrives here, unless you turn Sales off in notification settings."
            />
          ) : (
            <EmptyState
              icon="bell-outline"
              title="Nothing new"
              message={EMPTY_MESSAGES_BY_ROLE[role]}
            />
          )
        }
      />
    </StackScreen>
  );
}
