import { asyncStorageModule } from './nativeModuleStubs';
import { Platform } from 'react-native';
import { createNativeServices } from '../createNativeServices';

test('describes the build and the hardware without a device id', () => {
  expect(createNativeServices().deviceInfo).toEqual({
    appVersion: '1.2.3',
    model: 'Phone 9',
    osName: Platform.select({ ios: 'iOS', android: 'Android' }),
    osVersion: '18.1',
  });
});

test("provides the platform's date and time picker", () => {
  expect(createNativeServices().DateTimePicker.name).toBe(
    Platform.select({ ios: 'IosDateTimePicker', android: 'AndroidDateTimePicker' }),
  );
});

test('writes to the AsyncStorage instance that backups exclude', async () => {
  await createNativeServices().keyValueStorage.setItem('period', 'week');

  expect(asyncStorageModule.legacy_multiSet).toHaveBeenCalledWith([['period', 'week']]);
});
