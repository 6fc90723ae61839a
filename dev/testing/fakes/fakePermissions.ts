import type { PermissionResult, PermissionService } from '../../../src/core/platform';

export interface FakePermissions extends PermissionService {
  cameraResult: PermissionResult;
  openSettingsCount: number;
}

export function createFakePermissions(): FakePermissions {
  const permissions: FakePermissions = {
    cameraResult: 'granted',
    openSettingsCount: 0,
    requestCamera: async () => permissions.cameraResult,
    async openSettings() {
      permissions.openSettingsCount += 1;
    },
  };
  return permissions;
}
