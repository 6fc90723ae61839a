import notifee, { EventType, type Event, type Notification } from 'react-native-notify-kit';
import type { PushData, PushMessage, PushService } from '../../core/platform';
import { createBufferedEmitter, createEmitter } from '../../core/platform/emitter';
import { parseNotification } from './notificationMapping';

interface NotificationEvents extends Pick<PushService, 'onNotification' | 'onOpen'> {
  /** Whether this process saw the notification delivered or tapped. */
  wasDelivered(notificationId: string): boolean;
  /** Lets `notificationId` be delivered and tapped again. */
  clearDelivery(notificationId: string): void;
}

/** Registers the background handler, which must exist before `AppRegistry.registerComponent`. */
export function createNotificationEvents(): NotificationEvents {
  const deliveries = createEmitter<PushMessage>();
  const taps = createBufferedEmitter<PushData>();
  const deliveredIds = new Set<string>();
  const tappedIds = new Set<string>();
  let isListening = false;

  // A cold-start tap arrives both as a PRESS event and as the initial notification.
  function handleTap(notification: Notification | undefined): void {
    const data = parseNotification(notification)?.data;
    if (data && !tappedIds.has(data.notificationId)) {
      tappedIds.add(data.notificationId);
      taps.emit(data);
    }
  }

  function handleDelivery(notification: Notification | undefined): void {
    const message = parseNotification(notification);
    if (message) {
      deliveredIds.add(message.data.notificationId);
      deliveries.emit(message);
    }
  }

  function handleEvent({ type, detail }: Event): void {
    if (type === EventType.PRESS) {
      handleTap(detail.notification);
    } else if (type === EventType.DELIVERED) {
      handleDelivery(detail.notification);
    }
  }

  // These calls resolve the native module, which the library defers until the app has mounted.
  function startListening(): void {
    if (!isListening) {
      isListening = true;
      notifee.onForegroundEvent(handleEvent);
      void notifee.getInitialNotification().then(initial => handleTap(initial?.notification));
    }
  }

  notifee.onBackgroundEvent(async event => handleEvent(event));

  return {
    onNotification(listener) {
      startListening();
      return deliveries.subscribe(listener);
    },
    onOpen(listener) {
      startListening();
      return taps.subscribe(listener);
    },
    wasDelivered: id => deliveredIds.has(id) || tappedIds.has(id),
    clearDelivery(id) {
      deliveredIds.delete(id);
      tappedIds.delete(id);
    },
  };
}
