import { createErrorRecorder } from '../../lib/error-log';
import { listVaultDirectories } from '../../lib/vault';
import type { StorageLocation, Volume, VolumeMonitor } from '../../ports/volume-monitor';
import { isSameVaultDirectory } from './known-vaults';
import type { SessionController } from './session-controller';
import type { SourceStatus } from './source-status';
import { createLocationSource, getVaultLocation, type VaultLocation } from './vault-source';

export interface LocationStatus {
  readonly state: SourceStatus['state'];
  readonly isReadOnly: boolean;
  /** False also if this phone does not know. */
  readonly isBackup: boolean;
}

export type VaultOption = LocationStatus & { readonly location: VaultLocation };

export interface LocationOptions {
  /** Each reachable vault that this phone has opened or backed up to, once. */
  readonly vaults: readonly VaultOption[];
  /** The mounted drives that hold none of `vaults` in a default directory. */
  readonly volumes: readonly (LocationStatus & Volume)[];
  /** Undefined if phone storage holds no vault. */
  readonly phone?: LocationStatus;
}

export async function inspectLocation(
  volumeMonitor: VolumeMonitor,
  controller: SessionController,
  location: VaultLocation,
): Promise<VaultOption> {
  const source = createLocationSource(volumeMonitor, location);
  const status = await controller.inspectSource(source);
  return {
    location,
    state: status.state,
    isReadOnly: 'isReadOnly' in status && status.isReadOnly,
    isBackup: status.state === 'ready' && (await controller.knownVaults.isBackup(source)) === true,
  };
}

/** The default directory of `location` in any state, and then each vault beside it. */
export async function inspectGrant(
  volumeMonitor: VolumeMonitor,
  controller: SessionController,
  location: StorageLocation,
): Promise<[VaultOption, ...VaultOption[]]> {
  const inspectDirectory = (name: string | null): Promise<VaultOption> =>
    inspectLocation(volumeMonitor, controller, getVaultLocation(location, name));
  const defaultOption = await inspectDirectory(null);
  if (['accessRevoked', 'driveRemoved'].includes(defaultOption.state)) return [defaultOption];
  const directories = await listVaultDirectories(volumeMonitor.openStorage(location)).catch(
    createErrorRecorder('listVaultDirectories'),
  );
  const otherOptions = await Promise.all(
    (directories ?? []).slice(1).map(({ name }) => inspectDirectory(name)),
  );
  return [defaultOption, ...otherOptions.filter(({ state }) => state === 'ready')];
}

export async function listLocations(
  volumeMonitor: VolumeMonitor,
  controller: SessionController,
  phoneLocation: StorageLocation,
): Promise<LocationOptions> {
  const mountedVolumes = await volumeMonitor.listVolumes();
  const { knownLocations, backupLocations } = controller.settings.getState();
  const otherOptions: VaultOption[] = [];
  const vaults: VaultOption[] = [];
  const locations = [...knownLocations, ...backupLocations.map(({ location }) => location)];
  for (const location of new Map(locations.map((entry) => [entry.uri, entry])).values()) {
    if (location.kind === 'phone') continue;
    for (const option of await inspectGrant(volumeMonitor, controller, location)) {
      const isListed = vaults.some((vault) =>
        isSameVaultDirectory(volumeMonitor, vault.location, option.location),
      );
      if (!isListed) (option.state === 'ready' ? vaults : otherOptions).push(option);
    }
  }
  const volumes = mountedVolumes
    .filter(
      ({ id }) =>
        !vaults.some(({ location }) => location.volumeId === id && !location.directoryName),
    )
    .map((volume) => {
      const option = otherOptions.find(({ location }) => location.volumeId === volume.id);
      return { ...volume, state: option?.state ?? 'accessRevoked', isBackup: false };
    });
  const phoneOptions = await inspectGrant(volumeMonitor, controller, phoneLocation);
  return { vaults, volumes, phone: phoneOptions.find(({ state }) => state !== 'absent') };
}
