import { Platform } from 'react-native';
import type { Services } from '../core/platform';
import { getApiUrl } from './apiUrl';
import { AndroidDateTimePicker } from './dateTimePicker/AndroidDateTimePicker';
import { IosDateTimePicker } from './dateTimePicker/IosDateTimePicker';
import { getDeviceInfo } from './deviceInfo';
import { fileSharing } from './fileSharing';
import { keyValueStorage } from './keyValueStorage';
import { createNetworkStatus } from './networkStatus';
import { permissions } from './permissions';
import { photoPicker } from './photoPicker';
import { createPushService } from './push/pushService';
import { createSpeechService } from './speech';
import { tokenStorage } from './tokenStorage';
import { uncaughtErrors } from './uncaughtErrors';

export function createNativeServices(): Services {
  return {
    apiUrl: getApiUrl(),
    tokenStorage,
    keyValueStorage,
    push: createPushService(keyValueStorage),
    speech: createSpeechService(),
    photoPicker,
    permissions,
    fileSharing,
    DateTimePicker: Platform.OS === 'ios' ? IosDateTimePicker : AndroidDateTimePicker,
    networkStatus: createNetworkStatus(),
    deviceInfo: getDeviceInfo(),
    uncaughtErrors,
  };
}
