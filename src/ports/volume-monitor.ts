import type { Unsubscribe } from './unsubscribe';
import type { VaultStorage } from './vault-storage';

/** A mounted removable volume. */
export interface Volume {
  readonly id: string;
  readonly label: string;
  readonly isReadOnly: boolean;
}

/** A granted directory. Serializable; it stays valid across restarts and remounts. */
export interface StorageLocation {
  readonly uri: string;
  readonly label: string;
  /** `phone` is the app's private storage; `drive` is any directory that the user granted. */
  readonly kind: 'drive' | 'phone';
  /** Null if the directory is not on a removable volume. */
  readonly volumeId: string | null;
}

interface VolumePath {
  /** Null for the phone's shared storage. */
  readonly volumeLabel: string | null;
  /** From the volume's root, which is `''`. */
  readonly directoryPath: string;
}

export type AccessState = 'writable' | 'readOnly' | 'driveRemoved' | 'accessRevoked';

export interface VolumeEvent {
  readonly type: 'mounted' | 'removed';
  /** Null when the system does not identify the volume; re-check with `getAccessState`. */
  readonly volumeId: string | null;
}

export interface VolumeMonitor {
  listVolumes(): Promise<Volume[]>;
  /** Whether a drive is attached that the system has refused, or is still checking. */
  hasUnmountedDrive(): Promise<boolean>;
  subscribe(listener: (event: VolumeEvent) => void): Unsubscribe;
  /**
   * Opens the system's directory prompt, at `volumeId` if given. Null if cancelled. With
   * `isTemporary`, the location lasts only as long as `TemporaryGrants` keeps it.
   */
  requestDirectory(
    volumeId: string | null,
    options?: { readonly isTemporary?: boolean },
  ): Promise<StorageLocation | null>;
  getPhoneLocation(label: string): StorageLocation;
  /** Needs neither the drive nor the grant. Null for private storage and for an unknown provider. */
  getVolumePath(location: StorageLocation): VolumePath | null;
  /** For a vault's or a backup's location: if it is accessible, its grant is kept from then on. */
  getAccessState(location: StorageLocation): Promise<AccessState>;
  openStorage(location: StorageLocation): VaultStorage;
}
