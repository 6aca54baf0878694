/** Without `mediaLocation`, Android zeroes the GPS tags of a photo as it is read. */
export type PermissionName = 'camera' | 'microphone' | 'mediaLocation';

export interface Device {
  isLowRam(): boolean;
  /** Shows the system dialog if needed. Resolves to whether the permission is granted. */
  requestPermission(name: PermissionName): Promise<boolean>;
  hasPermission(name: PermissionName): Promise<boolean>;
  openAppSettings(): Promise<void>;
}
