import { createScopedStorage } from '../../lib/scoped-storage';
import { VAULT_DIRECTORY } from '../../lib/vault';
import type { VaultStorage } from '../../ports/vault-storage';
import type { StorageLocation, VolumeMonitor } from '../../ports/volume-monitor';

export interface VaultLocation extends StorageLocation {
  /** Set for a copy that is not in the granted directory's `vault`, such as `vault-backup`. */
  readonly directoryName?: string;
}

/** Where a vault is opened from: a granted directory, or any other storage such as a backup file. */
export interface VaultSource {
  readonly label: string;
  /** The vault's own directory, or its parent. */
  readonly storage: VaultStorage;
  /** Forces view-only mode. For a `location`, the drive's current state also applies. */
  readonly isReadOnly: boolean;
  /** Only a source with a location is watched for removal and reopened at the next start. */
  readonly location?: VaultLocation;
  /** Called when the user leaves this source for another. */
  readonly close?: () => Promise<void>;
}

/** Identifies one copy of a vault in this phone's records. */
export function getVaultUri({ uri, directoryName }: VaultLocation): string {
  return directoryName === undefined ? uri : `${uri}#${directoryName}`;
}

/** `name` is one from `listVaultDirectories`. */
export function getVaultLocation(location: VaultLocation, name: string | null): VaultLocation {
  const { directoryName: _previousName, ...grantedLocation } = location;
  const isDefault = name === null || name.toLowerCase() === VAULT_DIRECTORY;
  return isDefault ? grantedLocation : { ...grantedLocation, directoryName: name };
}

export function createLocationSource(
  volumeMonitor: VolumeMonitor,
  baseLocation: VaultLocation,
  directoryName: string | null = baseLocation.directoryName ?? null,
): VaultSource {
  const location = getVaultLocation(baseLocation, directoryName);
  const grantedStorage = volumeMonitor.openStorage(location);
  const storage = location.directoryName
    ? createScopedStorage(grantedStorage, location.directoryName)
    : grantedStorage;
  return { label: location.label, storage, isReadOnly: false, location };
}
