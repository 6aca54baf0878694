import type { VaultStorage } from '../../ports/vault-storage';
import type { StorageLocation, VolumeMonitor } from '../../ports/volume-monitor';

/** Where a vault is opened from: a granted directory, or any other storage such as a backup file. */
export interface VaultSource {
  readonly label: string;
  /** The vault's own directory, or its parent. */
  readonly storage: VaultStorage;
  /** Forces view-only mode. For a `location`, the drive's current state also applies. */
  readonly isReadOnly: boolean;
  /** Only a source with a location is watched for removal and reopened at the next start. */
  readonly location?: StorageLocation;
  /** Called when the user leaves this source for another. */
  readonly close?: () => Promise<void>;
}

export function createLocationSource(
  volumeMonitor: VolumeMonitor,
  location: StorageLocation,
): VaultSource {
  const storage = volumeMonitor.openStorage(location);
  return { label: location.label, storage, isReadOnly: false, location };
}
