/** Without `mediaLocation`, Android zeroes the location in a photo or video as it is read. */
export type PermissionName = 'camera' | 'microphone' | 'mediaLocation';

export interface Device {
  isLowRam(): boolean;
  /** Shows the system dialog if needed. Resolves to whether the permission is granted. */
  requestPermission(name: PermissionName): Promise<boolean>;
  hasPermission(name: PermissionName): Promise<boolean>;
  /** Whether the last request found that the system no longer shows its dialog. */
  isPermissionBlocked(name: PermissionName): boolean;
  openAppSettings(): Promise<void>;
}
