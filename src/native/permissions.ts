import { Platform } from 'react-native';
import {
  openSettings,
  PERMISSIONS,
  request,
  type PermissionStatus,
} from 'react-native-permissions';
import type { PermissionResult, PermissionService } from '../core/platform';

const RESULT_BY_STATUS: Record<PermissionStatus, PermissionResult> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'denied',
  blocked: 'denied',
  unavailable: 'unavailable',
};

export const permissions: PermissionService = {
  async requestCamera() {
    const permission = Platform.OS === 'ios' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA;
    return RESULT_BY_STATUS[await request(permission)];
  },
  openSettings: () => openSettings('application'),
};
