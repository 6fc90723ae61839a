import { notifeeModule } from './nativeModuleStubs';
import { DeviceEventEmitter, Platform } from 'react-native';
import { AuthorizationStatus, EventType, TriggerType } from 'react-native-notify-kit';
import { createFakeKeyValueStorage } from '../../../dev/testing/fakes/fakeStorage';
import { buildNotification } from '../push/notificationMapping';
import { createPushService } from '../push/pushService';

const MESSAGE = {
  title: 'Shift at 9:00 AM',
  body: 'Starts in 1 hour',
  data: { notificationId: 'n1', type: 'shiftReminder', resourceId: undefined, date: '2099-01-05' },
};
const FUTURE_TIME = Date.UTC(2099, 0, 5, 13);

let storage;
let push;

beforeEach(() => {
  storage = createFakeKeyValueStorage();
  push = createPushService(storage);
});

function setAuthorizationStatus(authorizationStatus) {
  notifeeModule.getNotificationSettings.mockResolvedValueOnce({ authorizationStatus });
}

function getDisplayedNotification() {
  return notifeeModule.displayNotification.mock.lastCall[0];
}

describe('registration', () => {
  test('keeps the device token across restarts', async () => {
    const { token } = await push.register();

    expect(await createPushService(storage).register()).toEqual({ token, platform: Platform.OS });
  });

  test('issues a new device token after unregister', async () => {
    const { token } = await push.register();

    await push.unregister();

    expect((await push.register()).token).not.toBe(token);
  });

  test('unregister cancels reminders and displayed notifications', async () => {
    await push.unregister();

    expect(notifeeModule.cancelAllNotifications).toHaveBeenCalledTimes(1);
  });
});

describe('permission', () => {
  test.each([
    ['AUTHORIZED', 'granted'],
    ['PROVISIONAL', 'granted'],
    ['NOT_DETERMINED', 'undetermined'],
    ['DENIED', 'undetermined'],
  ])('before the first prompt, %s is %s', async (status, expected) => {
    setAuthorizationStatus(AuthorizationStatus[status]);

    expect(await push.getPermission()).toBe(expected);
  });

  test('is denied after the user refuses the prompt', async () => {
    notifeeModule.requestPermission.mockResolvedValueOnce({
      authorizationStatus: AuthorizationStatus.DENIED,
    });

    expect(await push.requestPermission()).toBe('denied');
  });
});

describe('showNotification', () => {
  test('displays the message under its notification id', async () => {
    await push.showNotification(MESSAGE);

    expect(getDisplayedNotification()).toMatchObject({
      id: 'n1',
      title: 'Shift at 9:00 AM',
      body: 'Starts in 1 hour',
      data: { notificationId: 'n1', type: 'shiftReminder', date: '2099-01-05' },
    });
  });

  test('keeps markup in a message as text', async () => {
    await push.showNotification({ ...MESSAGE, body: 'Cut & <b>color\nat 9' });

    expect(getDisplayedNotification().body).toBe(
      Platform.select({ ios: 'Cut & <b>color\nat 9', android: 'Cut &amp; &lt;b>color<br>at 9' }),
    );
  });

  test('displays a message with an empty body', async () => {
    await push.showNotification({ ...MESSAGE, body: '' });

    expect(getDisplayedNotification().body).toBe('');
  });

  test('displays nothing without permission', async () => {
    setAuthorizationStatus(AuthorizationStatus.DENIED);

    await push.showNotification(MESSAGE);

    expect(notifeeModule.displayNotification).not.toHaveBeenCalled();
  });

  test('does not repeat a reminder that is in the notification tray', async () => {
    notifeeModule.getDisplayedNotifications.mockResolvedValueOnce([{ id: 'n1' }]);

    await push.showNotification(MESSAGE);

    expect(notifeeModule.displayNotification).not.toHaveBeenCalled();
  });

  test('cancels the pending reminder with the same id', async () => {
    await push.showNotification(MESSAGE);

    expectReminderCancelled('n1');
  });

  if (Platform.OS === 'android') {
    test('posts to a channel that it has created', async () => {
      await push.showNotification(MESSAGE);

      expect(notifeeModule.createChannel.mock.lastCall[0].id).toBe('store-updates');
      expect(getDisplayedNotification().android.channelId).toBe('store-updates');
    });
  }
});

function expectReminderCancelled(notificationId) {
  if (Platform.OS === 'ios') {
    expect(notifeeModule.cancelTriggerNotification).toHaveBeenCalledWith(notificationId);
  } else {
    expect(notifeeModule.cancelAllNotificationsWithIds.mock.lastCall[0]).toEqual([notificationId]);
  }
}

function emitReminderTap() {
  DeviceEventEmitter.emit('app.notifee.notification-event', {
    type: EventType.PRESS,
    detail: { notification: buildNotification(MESSAGE) },
  });
}

describe('reminders', () => {
  test('schedules a reminder for its delivery time', async () => {
    await push.scheduleReminder({ ...MESSAGE, triggerAt: FUTURE_TIME });

    expect(notifeeModule.createTriggerNotification).toHaveBeenCalledWith(
      expect.objectContaining({ id: 'n1', title: 'Shift at 9:00 AM' }),
      expect.objectContaining({ type: TriggerType.TIMESTAMP, timestamp: FUTURE_TIME }),
    );
  });

  test('removes the displayed copy of a reminder that is scheduled again', async () => {
    await push.scheduleReminder({ ...MESSAGE, triggerAt: FUTURE_TIME });

    if (Platform.OS === 'ios') {
      expect(notifeeModule.cancelDisplayedNotification).toHaveBeenCalledWith('n1');
    } else {
      expect(notifeeModule.cancelAllNotificationsWithIds.mock.lastCall[0]).toEqual(['n1']);
    }
  });

  test('reports a second tap on a reminder that was scheduled again', async () => {
    const listener = jest.fn();
    push.onOpen(listener);
    emitReminderTap();
    await push.scheduleReminder({ ...MESSAGE, triggerAt: FUTURE_TIME });

    emitReminderTap();

    expect(listener).toHaveBeenCalledTimes(2);
  });

  test('ignores a delivery time in the past', async () => {
    await push.scheduleReminder({ ...MESSAGE, triggerAt: Date.UTC(2020, 0, 1) });

    expect(notifeeModule.createTriggerNotification).not.toHaveBeenCalled();
  });

  test('cancels a reminder by id', async () => {
    await push.cancelReminder('n2');

    expectReminderCancelled('n2');
  });

  test('lists the ids of pending reminders', async () => {
    expect(await push.listReminderIds()).toEqual(['reminder-1']);
  });
});
