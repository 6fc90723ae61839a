import type { Unsubscribe } from './subscription';

/** Identifies a notification and the screen that a tap on it opens. */
export interface PushData {
  notificationId: string;
  type: string;
  resourceId?: string;
  /** Store date, `YYYY-MM-DD`. */
  date?: string;
}

export interface PushMessage {
  title: string;
  body: string;
  data: PushData;
}

export interface Reminder extends PushMessage {
  /** Delivery time in epoch milliseconds. */
  triggerAt: number;
}

export interface PushRegistration {
  token: string;
  platform: 'ios' | 'android';
}

export type PushPermission = 'undetermined' | 'granted' | 'denied';

/**
 * System notifications. `data.notificationId` is the identity of a notification and of a reminder,
 * so a reminder and the server's row with the same id alert the user once.
 */
export interface PushService {
  /** Returns the device token for the server. Never prompts for permission. */
  register(): Promise<PushRegistration>;
  /** Discards the device token, cancels every reminder and removes displayed notifications. */
  unregister(): Promise<void>;
  /** Reports each notification or reminder that is delivered while the app is running. */
  onNotification(listener: (message: PushMessage) => void): Unsubscribe;
  /** Reports taps. A tap that precedes the first listener (a cold start) is delivered to it once. */
  onOpen(listener: (data: PushData) => void): Unsubscribe;
  getPermission(): Promise<PushPermission>;
  /** Shows the system prompt while the permission is undetermined. */
  requestPermission(): Promise<PushPermission>;
  /** Replaces a pending reminder with the same id. Skips a delivered id, and needs permission. */
  showNotification(message: PushMessage): Promise<void>;
  /** Replaces a pending or delivered reminder with the same id. Ignores a `triggerAt` in the past. */
  scheduleReminder(reminder: Reminder): Promise<void>;
  cancelReminder(notificationId: string): Promise<void>;
  /** Lists the ids of the reminders that have not been delivered yet. */
  listReminderIds(): Promise<string[]>;
}
