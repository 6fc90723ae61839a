import { permissionsModule } from './nativeModuleStubs';
import { Platform } from 'react-native';
import { permissions } from '../permissions';

test("requests the platform's camera permission", async () => {
  await permissions.requestCamera();

  expect(permissionsModule.request).toHaveBeenCalledWith(
    Platform.select({ ios: 'ios.permission.CAMERA', android: 'android.permission.CAMERA' }),
  );
});

test.each([
  ['granted', 'granted'],
  ['denied', 'denied'],
  ['blocked', 'denied'],
  ['unavailable', 'unavailable'],
])('maps the status %s to %s', async (status, expected) => {
  permissionsModule.request.mockResolvedValueOnce(status);

  expect(await permissions.requestCamera()).toBe(expected);
});

test("opens the app's page in the settings", async () => {
  await permissions.openSettings();

  expect(permissionsModule.openSettings).toHaveBeenCalledWith('application');
});
