import { getModel, getSystemName, getSystemVersion, getVersion } from 'react-native-device-info';
import type { DeviceInfo } from '../core/platform';

export function getDeviceInfo(): DeviceInfo {
  return {
    appVersion: getVersion(),
    osName: getSystemName(),
    osVersion: getSystemVersion(),
    model: getModel(),
  };
}
