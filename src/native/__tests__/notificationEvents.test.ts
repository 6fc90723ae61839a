import { flushPromises, notifeeModule } from './nativeModuleStubs';
import { DeviceEventEmitter } from 'react-native';
import notifee, { EventType } from 'react-native-notify-kit';
import { createNotificationEvents } from '../push/notificationEvents';
import { buildNotification } from '../push/notificationMapping';

const DATA = { notificationId: 'n1', type: 'approvalRequested', resourceId: 'approval-1' };
const MESSAGE = { title: 'Approval needed', body: 'Cut & color rung at $40', data: DATA };
const NOTIFICATION = buildNotification(MESSAGE);

const onBackgroundEvent = jest.spyOn(notifee, 'onBackgroundEvent');
let listener;
let events;

beforeEach(() => {
  events = createNotificationEvents();
  listener = jest.fn();
});

function emitForegroundEvent(type, notification = NOTIFICATION) {
  DeviceEventEmitter.emit('app.notifee.notification-event', { type, detail: { notification } });
}

function emitBackgroundTap() {
  const [handleEvent] = onBackgroundEvent.mock.lastCall;
  return handleEvent({ type: EventType.PRESS, detail: { notification: NOTIFICATION } });
}

test('reports a delivered notification', () => {
  events.onNotification(listener);

  emitForegroundEvent(EventType.DELIVERED);

  expect(listener.mock.calls).toEqual([[MESSAGE]]);
});

test('remembers a delivery after the notification leaves the tray', () => {
  events.onNotification(() => {});

  emitForegroundEvent(EventType.DELIVERED);

  expect(events.wasDelivered('n1')).toBe(true);
});

test('reports a tap in the foreground', () => {
  events.onOpen(listener);

  emitForegroundEvent(EventType.PRESS);

  expect(listener.mock.calls).toEqual([[DATA]]);
});

test('keeps a background tap for the first listener', async () => {
  await emitBackgroundTap();

  events.onOpen(listener);

  expect(listener.mock.calls).toEqual([[DATA]]);
});

test('does not repeat a kept tap to a later listener', async () => {
  await emitBackgroundTap();
  events.onOpen(() => {});

  events.onOpen(listener);

  expect(listener).not.toHaveBeenCalled();
});

test('reports the notification that launched the app', async () => {
  notifeeModule.getInitialNotification.mockResolvedValueOnce({ notification: NOTIFICATION });

  events.onOpen(listener);
  await flushPromises();

  expect(listener.mock.calls).toEqual([[DATA]]);
});

test('reports a cold-start tap once when the library reports it twice', async () => {
  notifeeModule.getInitialNotification.mockResolvedValueOnce({ notification: NOTIFICATION });
  await emitBackgroundTap();

  events.onOpen(listener);
  await flushPromises();

  expect(listener).toHaveBeenCalledTimes(1);
});

test('does not report a dismissal as a tap', () => {
  events.onOpen(listener);

  emitForegroundEvent(EventType.DISMISSED);

  expect(listener).not.toHaveBeenCalled();
});

test('ignores a tap on a notification without a payload', () => {
  events.onOpen(listener);

  emitForegroundEvent(EventType.PRESS, { id: 'other', title: 'Other' });

  expect(listener).not.toHaveBeenCalled();
});
