import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { openDeepLink } from '../../../stores/deepLink.store';
import { useSession } from '../../../stores/session.store';
import { colors, fonts, Icon, IconTile, radii, spacing, Stack, Text, Touchable } from '../../../ui';
import { useFormatters } from '../../common';
import { getNotificationLink } from '../notificationLinks';
import type { Notification } from '../notifications.service';
import { findTypeDetails } from '../notificationTypes';
import { toPushData } from '../pushData';

interface NotificationRowProps {
  notification: Notification;
  onRead: (notificationId: string) => void;
}

/** The body is never truncated, because a team message has no other screen. */
export function NotificationRow({ notification, onRead }: NotificationRowProps): ReactElement {
  const { role } = useSession().user;
  const { formatDateTime } = useFormatters();
  const { id, type, title, body, createdAt, readAt } = notification;
  const details = findTypeDetails(type);
  const link = getNotificationLink(toPushData(notification), role);
  const isUnread = readAt === null;
  const time = formatDateTime(createdAt);

  function openNotification(): void {
    if (isUnread) {
      onRead(id);
    }
    if (link) {
      openDeepLink(link);
    }
  }

  return (
    <Touchable
      aria-label={[isUnread && 'Unread', title, body, time].filter(Boolean).join('. ')}
      onPress={openNotification}
      style={styles.row}
      pressedStyle={styles.pressed}
    >
      <View>
        <IconTile
          icon={details?.icon ?? 'bell-outline'}
          tone={isUnread ? details?.iconTone : 'neutral'}
        />
        {isUnread && <View style={styles.unreadDot} />}
      </View>
      <Stack fill gap="xxs">
        <Text variant="bodyStrong" style={!isUnread && styles.readTitle}>
          {title}
        </Text>
        {body ? (
          <Text variant="caption" color={isUnread ? 'text' : 'textSecondary'}>
            {body}
          </Text>
        ) : null}
        <Text variant="micro" style={styles.time}>
          {time}
        </Text>
      </Stack>
      {link && (
        <View style={styles.chevron}>
          <Icon name="chevron-right" color="textSecondary" />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.md,
  },
  pressed: { backgroundColor: colors.surfacePressed },
  unreadDot: {
    position: 'absolute',
    top: -spacing.xs,
    right: -spacing.xs,
    width: 14,
    height: 14,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.badge,
  },
  readTitle: { fontFamily: fonts.medium },
  time: { marginTop: spacing.xxs },
  chevron: { alignSelf: 'center', marginHorizontal: -spacing.xs },
});
