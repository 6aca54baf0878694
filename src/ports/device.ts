/** Without `mediaLocation`, Android zeroes the location in a photo or video as it is read. */
export type PermissionName = 'camera' | 'microphone' | 'mediaLocation';

export type ScreenOrientation = 'portrait' | 'landscape';

export interface Device {
  isLowRam(): boolean;
  /** Shows the system dialog if needed. Resolves to whether the permission is granted. */
  requestPermission(name: PermissionName): Promise<boolean>;
  hasPermission(name: PermissionName): Promise<boolean>;
  /** Whether the last request found that the system no longer shows its dialog. */
  isPermissionBlocked(name: PermissionName): boolean;
  openAppSettings(): Promise<void>;
  /** Overrides the phone's auto-rotate setting for this app, until it is called with null. */
  lockOrientation(orientation: ScreenOrientation | null): Promise<void>;
}
