/** Describes the build and the hardware. Nothing here identifies a device or a person. */
export interface DeviceInfo {
  appVersion: string;
  osName: string;
  osVersion: string;
  model: string;
}
