import { Platform } from 'react-native';
import notifee, {
  AuthorizationStatus,
  TriggerType,
  type NotificationSettings,
} from 'react-native-notify-kit';
import { createId } from '../../core/api/createId';
import type { KeyValueStorage, PushPermission, PushService } from '../../core/platform';
import { createNotificationEvents } from './notificationEvents';
import { ANDROID_CHANNEL, buildNotification } from './notificationMapping';

const DEVICE_TOKEN_KEY = 'native.deviceToken';
const HAS_PROMPTED_KEY = 'native.hasPromptedForNotifications';

/** Local notifications only: without APNs or FCM, the device token is a random id. */
export function createPushService(storage: KeyValueStorage): PushService {
  const events = createNotificationEvents();

  async function parsePermission(settings: NotificationSettings): Promise<PushPermission> {
    switch (settings.authorizationStatus) {
      case AuthorizationStatus.AUTHORIZED:
      case AuthorizationStatus.PROVISIONAL:
        return 'granted';
      case AuthorizationStatus.NOT_DETERMINED:
        return 'undetermined';
      case AuthorizationStatus.DENIED:
        // Android also reports DENIED before the first prompt.
        return (await storage.getItem(HAS_PROMPTED_KEY)) === null ? 'undetermined' : 'denied';
    }
  }

  async function getPermission(): Promise<PushPermission> {
    return parsePermission(await notifee.getNotificationSettings());
  }

  async function wasDelivered(notificationId: string): Promise<boolean> {
    const displayed = await notifee.getDisplayedNotifications();
    return events.wasDelivered(notificationId) || displayed.some(({ id }) => id === notificationId);
  }

  return {
    onNotification: events.onNotification,
    onOpen: events.onOpen,
    getPermission,
    async requestPermission() {
      const settings = await notifee.requestPermission();
      await storage.setItem(HAS_PROMPTED_KEY, 'true');
      return parsePermission(settings);
    },
    async register() {
      const token = (await storage.getItem(DEVICE_TOKEN_KEY)) ?? createId();
      await storage.setItem(DEVICE_TOKEN_KEY, token);
      return { token, platform: Platform.OS === 'ios' ? 'ios' : 'android' };
    },
    async unregister() {
      await notifee.cancelAllNotifications();
      await storage.removeItem(DEVICE_TOKEN_KEY);
    },
    async showNotification(message) {
      const { notificationId } = message.data;
      if ((await getPermission()) !== 'granted' || (await wasDelivered(notificationId))) {
        return;
      }
      await notifee.cancelTriggerNotification(notificationId);
      await notifee.createChannel(ANDROID_CHANNEL);
      await notifee.displayNotification(buildNotification(message));
    },
    async scheduleReminder(reminder) {
      await notifee.createChannel(ANDROID_CHANNEL);
      if (reminder.triggerAt > Date.now()) {
        // A shift that moves after its reminder fired reuses the id. Android would update the
        // displayed copy without a sound.
        events.clearDelivery(reminder.data.notificationId);
        await notifee.cancelDisplayedNotification(reminder.data.notificationId);
        await notifee.createTriggerNotification(buildNotification(reminder), {
          type: TriggerType.TIMESTAMP,
          timestamp: reminder.triggerAt,
        });
      }
    },
    cancelReminder: notificationId => notifee.cancelTriggerNotification(notificationId),
    listReminderIds: () => notifee.getTriggerNotificationIds(),
  };
}
