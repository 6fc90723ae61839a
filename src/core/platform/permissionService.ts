/** `unavailable` means that the device has no such hardware, so the settings cannot help. */
export type PermissionResult = 'granted' | 'denied' | 'unavailable';

export interface PermissionService {
  /** Shows the system prompt when the system still allows it. */
  requestCamera(): Promise<PermissionResult>;
  /** Opens this app's page in the system settings. */
  openSettings(): Promise<void>;
}
