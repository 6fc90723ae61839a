import { createFakePush, type FakePush } from '../../testing/fakes/fakePush';
import { removeBanner, showBanner } from './notificationBanner';

const DEVICE_TOKEN_KEY = 'standIns.deviceToken';
const PERMISSION_KEY = 'standIns.pushPermission';

function loadDeviceToken(): string {
  const token = localStorage.getItem(DEVICE_TOKEN_KEY) ?? crypto.randomUUID();
  localStorage.setItem(DEVICE_TOKEN_KEY, token);
  return token;
}

/** The scripted fake, with a banner and with a permission that survives a reload. */
export function createPreviewPush(): FakePush {
  const push = createFakePush(loadDeviceToken());
  const { requestPermission, unregister } = push;

  const storedPermission = localStorage.getItem(PERMISSION_KEY);
  push.permission =
    storedPermission === 'granted' || storedPermission === 'denied'
      ? storedPermission
      : 'undetermined';
  push.requestPermission = async () => {
    const permission = await requestPermission();
    localStorage.setItem(PERMISSION_KEY, permission);
    return permission;
  };
  push.unregister = () => {
    removeBanner();
    return unregister();
  };
  push.onNotification(message => showBanner(message, () => push.emitOpen(message.data)));
  return push;
}
