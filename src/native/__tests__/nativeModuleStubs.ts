/**
 * Stubs the Objective-C and Java side of each library, so that tests run the library's real
 * JavaScript with its validation and defaults. Import this file before the adapter under test.
 */
import { NativeModules } from 'react-native';

function createAsyncStub(result?) {
  return jest.fn(async (..._args) => result);
}

function installModule(name, methods) {
  NativeModules[name] = { addListener() {}, removeListeners() {}, ...methods };
  return NativeModules[name];
}

export const config = { API_URL: 'https://api.example.com' };
installModule('RNCConfigModule', { getConfig: () => ({ config }) });

installModule('RNDeviceInfo', {
  appVersion: '1.2.3',
  model: 'Phone 9',
  systemName: 'iOS',
  systemVersion: '18.1',
});

export const asyncStorageModule = installModule('RNAsyncStorage', {
  legacy_multiSet: createAsyncStub(),
});

export const keychainModule = installModule('RNKeychainManager', {
  getGenericPasswordForOptions: createAsyncStub({ username: 'session', password: 'stored-token' }),
  setGenericPasswordForOptions: createAsyncStub({ service: 'service', storage: 'keychain' }),
  resetGenericPasswordForOptions: createAsyncStub(true),
});

installModule('RNCNetInfo', {
  configure() {},
  getCurrentState: createAsyncStub({ type: 'wifi', isConnected: true, details: {} }),
});

export const permissionsModule = installModule('RNPermissions', {
  request: createAsyncStub('granted'),
  openSettings: createAsyncStub(),
});

export const imagePickerModule = installModule('ImagePicker', {
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
});

export const fileSystemModule = installModule('ReactNativeFs', {
  getConstants: () => ({ CachesDirectoryPath: '/cache' }),
  exists: createAsyncStub(false),
  mkdir: createAsyncStub(),
  unlink: createAsyncStub(),
  writeFile: createAsyncStub(),
});

export const shareModule = installModule('RNShare', {
  getConstants: () => ({}),
  isBase64File: createAsyncStub(false),
  open: createAsyncStub({ success: true, message: '' }),
});

export const speechModule = installModule('TextToSpeech', {
  getInitStatus: createAsyncStub('success'),
  setDefaultLanguage: createAsyncStub('success'),
  setIgnoreSilentSwitch: createAsyncStub('success'),
  speak: createAsyncStub(1),
  stop: createAsyncStub(true),
});

export const notifeeModule = installModule('NotifeeApiModule', {
  getConstants: () => ({ ANDROID_API_LEVEL: 36 }),
  cancelAllNotifications: createAsyncStub(),
  cancelAllNotificationsWithIds: createAsyncStub(),
  cancelDisplayedNotification: createAsyncStub(),
  cancelTriggerNotification: createAsyncStub(),
  createChannel: createAsyncStub(),
  createTriggerNotification: createAsyncStub(),
  displayNotification: createAsyncStub(),
  getDisplayedNotifications: createAsyncStub([]),
  getInitialNotification: createAsyncStub(null),
  getNotificationSettings: createAsyncStub({ authorizationStatus: 1 }),
  getTriggerNotificationIds: createAsyncStub(['reminder-1']),
  requestPermission: createAsyncStub({ authorizationStatus: 1 }),
});

function createDialogStubs() {
  return { open: jest.fn(() => new Promise(() => {})), dismiss: createAsyncStub(true) };
}

export const datePickerModule = installModule('RNCDatePicker', createDialogStubs());
export const timePickerModule = installModule('RNCTimePicker', createDialogStubs());
installModule('RNCMaterialDatePicker', createDialogStubs());
installModule('RNCMaterialTimePicker', createDialogStubs());

export function flushPromises() {
  return jest.advanceTimersByTimeAsync(0);
}

beforeEach(() => jest.clearAllMocks());
