// What this phone has seen at each location. It is stored unencrypted, so it holds no vault's name.
import { createErrorRecorder } from '../../lib/error-log';
import { joinPath } from '../../lib/storage-path';
import { listVaultDirectories } from '../../lib/vault';
import type { VolumeMonitor } from '../../ports/volume-monitor';
import { setKnownVault, type DeviceSettingsStore, type KnownVault } from './device-settings';
import type { SourceStatus } from './source-status';
import type { VaultSession } from './vault-session';
import { findEraseRecord } from './vault-outcomes';
import { getVaultUri, type VaultLocation, type VaultSource } from './vault-source';

/** A vault opens through a grant for its own directory, and through one for its parent. */
function getDirectoryKey(volumeMonitor: VolumeMonitor, location: VaultLocation): string {
  const { kind, volumeId, directoryName = '' } = location;
  // The URI of private storage changes if Android moves the app.
  if (kind === 'phone') return `${kind} ${directoryName}`;
  const volumePath = volumeMonitor.getVolumePath(location);
  if (!volumePath) return getVaultUri(location);
  const path = joinPath(volumePath.directoryPath, directoryName);
  return `${volumeId} ${path.replace(/(?:(?:^|\/)vault)+$/i, '')}`;
}

export function isSameVaultDirectory(
  volumeMonitor: VolumeMonitor,
  left: VaultLocation,
  right: VaultLocation,
): boolean {
  return getDirectoryKey(volumeMonitor, left) === getDirectoryKey(volumeMonitor, right);
}

export class KnownVaults {
  constructor(
    private readonly volumeMonitor: VolumeMonitor,
    private readonly settings: DeviceSettingsStore,
  ) {}

  async recordInspection({ location }: VaultSource, status: SourceStatus): Promise<void> {
    if (!location || (status.state !== 'ready' && status.state !== 'absent')) return;
    const vaultId = status.state === 'ready' ? status.vaultId : null;
    if (this.findEntry(location)?.vaultId === vaultId) return;
    await this.saveEntry({ location, vaultId, isBackup: null });
  }

  /** Only the encrypted index says whether a vault is a backup, and a promotion changes that. */
  trackSession({ vault, source: { location }, signal }: VaultSession): void {
    const recordIndex = (): void => {
      if (!location || signal.aborted || vault.getLoadState() !== 'loaded') return;
      const { isBackup } = vault.getIndex().properties;
      void this.saveEntry({ location, vaultId: vault.vaultId, isBackup });
    };
    vault.subscribe(recordIndex);
    recordIndex();
  }

  async saveEntry(entry: KnownVault): Promise<void> {
    const { vaultId, isBackup } = this.findEntry(entry.location) ?? {};
    if (vaultId === entry.vaultId && isBackup === entry.isBackup) return;
    await this.settings.updateOptimistically(setKnownVault(entry));
  }

  /** For an inspected `source`. Null if this phone has neither unlocked nor written its vault. */
  async isBackup({ location, storage }: VaultSource): Promise<boolean | null> {
    const entry = location && this.findEntry(location);
    if (!entry || entry.isBackup !== null) return entry?.isBackup ?? null;
    if (location.directoryName !== undefined) return true;
    const isDestination = this.settings
      .getState()
      .backupLocations.some(
        (backup) =>
          backup.vaultId === entry.vaultId &&
          isSameVaultDirectory(this.volumeMonitor, backup.location, location),
      );
    if (!isDestination) return null;
    // A backup in `vault-backup` is no evidence about the `vault` beside it.
    const directories = await listVaultDirectories(storage).catch(
      createErrorRecorder('listVaultDirectories'),
    );
    return directories?.length === 1 ? true : null;
  }

  /** Whether `source` held a vault when it was last read, and no erase has started there since. */
  isVaultExpected({ location }: VaultSource): boolean {
    if (!location || !this.findEntry(location)?.vaultId) return false;
    const erase = findEraseRecord(this.settings.getState(), getVaultUri(location));
    return !erase || erase.state === 'aborted';
  }

  listOtherCopies(vaultId: string, location: VaultLocation): KnownVault[] {
    return this.settings
      .getState()
      .knownVaults.filter(
        (entry) =>
          entry.vaultId === vaultId &&
          !isSameVaultDirectory(this.volumeMonitor, entry.location, location),
      );
  }

  /** True also if a location that version 1.0 opened has not been inspected since. */
  canHaveOtherCopy(vaultId: string, location: VaultLocation): boolean {
    const { backupLocations, knownLocations } = this.settings.getState();
    return (
      this.listOtherCopies(vaultId, location).length > 0 ||
      backupLocations.some((backup) => backup.vaultId === vaultId) ||
      knownLocations.some(
        (known) =>
          !this.findEntry(known) && !isSameVaultDirectory(this.volumeMonitor, known, location),
      )
    );
  }

  private findEntry(location: VaultLocation): KnownVault | undefined {
    const vaultUri = getVaultUri(location);
    return this.settings
      .getState()
      .knownVaults.find((entry) => getVaultUri(entry.location) === vaultUri);
  }
}
