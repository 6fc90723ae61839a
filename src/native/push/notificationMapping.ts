import { Platform } from 'react-native';
import {
  AndroidImportance,
  AndroidStyle,
  AndroidVisibility,
  type AndroidChannel,
  type Notification,
} from 'react-native-notify-kit';
import { z } from 'zod';
import type { PushMessage } from '../../core/platform';
import { colors } from '../../ui/tokens';

export const ANDROID_CHANNEL: AndroidChannel = {
  id: 'store-updates',
  name: 'Store updates',
  description: 'Approvals, schedules, shift reminders and messages from your store',
  importance: AndroidImportance.HIGH,
  visibility: AndroidVisibility.PRIVATE,
  sound: 'default',
};

const payloadSchema = z.object({
  title: z.string(),
  body: z.string(),
  notificationId: z.string(),
  type: z.string(),
  resourceId: z.string().optional(),
  date: z.string().optional(),
});

/** The library renders titles and bodies as HTML on Android, and as plain text on iOS. */
function escapeText(text: string): string {
  if (Platform.OS !== 'android') {
    return text;
  }
  return text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/\n/g, '<br>');
}

export function buildNotification({ title, body, data }: PushMessage): Notification {
  // The library rejects null and undefined values.
  const payload = Object.entries({ ...data, title, body }).filter(
    ([, value]) => typeof value === 'string',
  );
  return {
    id: data.notificationId,
    title: escapeText(title),
    body: escapeText(body),
    data: Object.fromEntries(payload),
    android: {
      channelId: ANDROID_CHANNEL.id,
      smallIcon: 'ic_notification',
      color: colors.accent,
      onlyAlertOnce: true,
      // Lets a long body expand. The library rejects this style for an empty text.
      ...(body && { style: { type: AndroidStyle.BIGTEXT, text: escapeText(body) } }),
    },
    ios: { sound: 'default' },
  };
}

/** Returns null for a notification that `buildNotification` did not create. */
export function parseNotification(notification: Notification | undefined): PushMessage | null {
  const result = payloadSchema.safeParse(notification?.data);
  if (!result.success) {
    return null;
  }
  const { title, body, ...data } = result.data;
  return { title, body, data };
}
