import type {
  PushData,
  PushMessage,
  PushPermission,
  PushService,
  Reminder,
} from '../../../src/core/platform';
import { createBufferedEmitter, createEmitter } from '../../../src/core/platform/emitter';

export interface FakePush extends PushService {
  permission: PushPermission;
  /** The user's answer to the permission prompt. */
  promptAnswer: 'granted' | 'denied';
  isRegistered: boolean;
  shownMessages: PushMessage[];
  reminders: Reminder[];
  /** Delivers a notification as the system does. */
  emitNotification(message: PushMessage): void;
  /** Taps a notification. Before the app subscribes, this is a cold start. */
  emitOpen(data: PushData): void;
}

export function createFakePush(token = 'fake-device-token'): FakePush {
  const notifications = createEmitter<PushMessage>();
  const taps = createBufferedEmitter<PushData>();

  const push: FakePush = {
    permission: 'granted',
    promptAnswer: 'granted',
    isRegistered: false,
    shownMessages: [],
    reminders: [],
    emitNotification(message) {
      push.shownMessages.push(message);
      notifications.emit(message);
    },
    emitOpen: taps.emit,
    onNotification: notifications.subscribe,
    onOpen: taps.subscribe,
    async register() {
      push.isRegistered = true;
      return { token, platform: 'ios' };
    },
    async unregister() {
      push.isRegistered = false;
      push.reminders = [];
    },
    getPermission: async () => push.permission,
    async requestPermission() {
      if (push.permission === 'undetermined') {
        push.permission = push.promptAnswer;
      }
      return push.permission;
    },
    async showNotification(message) {
      if (push.permission === 'granted') {
        push.emitNotification(message);
      }
    },
    async scheduleReminder(reminder) {
      push.reminders = [...excludeReminder(reminder.data.notificationId), reminder];
    },
    async cancelReminder(notificationId) {
      push.reminders = excludeReminder(notificationId);
    },
    listReminderIds: async () => push.reminders.map(reminder => reminder.data.notificationId),
  };

  function excludeReminder(notificationId: string): Reminder[] {
    return push.reminders.filter(reminder => reminder.data.notificationId !== notificationId);
  }

  return push;
}
