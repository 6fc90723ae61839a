import type { PushData } from '../../core/platform';
import type { Notification } from './notifications.service';

export function toPushData({ id, type, resourceId, date }: Notification): PushData {
  return {
    // The phone schedules its own copy of a reminder under the shift's id, and shows an id once.
    notificationId: type === 'shiftReminder' && resourceId ? resourceId : id,
    type,
    resourceId: resourceId ?? undefined,
    date: date ?? undefined,
  };
}
