import type { DateTimePickerComponent } from './dateTimePicker';
import type { DeviceInfo } from './deviceInfo';
import type { FileSharing } from './fileSharing';
import type { KeyValueStorage } from './keyValueStorage';
import type { NetworkStatus } from './networkStatus';
import type { PermissionService } from './permissionService';
import type { PhotoPicker } from './photoPicker';
import type { PushService } from './pushService';
import type { SpeechService } from './speechService';
import type { TokenStorage } from './tokenStorage';
import type { UncaughtErrors } from './uncaughtErrors';

/** Everything the app needs from the device. The entry point passes it to `App`. */
export interface Services {
  /** The server's base URL, without a trailing slash. */
  apiUrl: string;
  tokenStorage: TokenStorage;
  keyValueStorage: KeyValueStorage;
  push: PushService;
  speech: SpeechService;
  photoPicker: PhotoPicker;
  permissions: PermissionService;
  fileSharing: FileSharing;
  DateTimePicker: DateTimePickerComponent;
  networkStatus: NetworkStatus;
  deviceInfo: DeviceInfo;
  uncaughtErrors: UncaughtErrors;
}
