import type { StorageLocation, Volume, VolumeMonitor } from '../../ports/volume-monitor';
import { isSameVaultDirectory } from './known-vaults';
import type { SessionController } from './session-controller';
import type { SourceStatus } from './source-status';
import { createLocationSource } from './vault-source';

export interface LocationStatus {
  readonly state: SourceStatus['state'];
  readonly isReadOnly: boolean;
  /** False also if this phone does not know. */
  readonly isBackup: boolean;
}

type VaultOption = LocationStatus & { readonly location: StorageLocation };

export interface LocationOptions {
  /** Each reachable vault that this phone has opened or backed up to, once. */
  readonly vaults: readonly VaultOption[];
  /** The mounted drives that hold none of `vaults`. */
  readonly volumes: readonly (LocationStatus & Volume)[];
  readonly phone: LocationStatus;
}

export async function inspectLocation(
  volumeMonitor: VolumeMonitor,
  controller: SessionController,
  location: StorageLocation,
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

export async function listLocations(
  volumeMonitor: VolumeMonitor,
  controller: SessionController,
  phoneLocation: StorageLocation,
): Promise<LocationOptions> {
  const mountedVolumes = await volumeMonitor.listVolumes();
  const { knownLocations, backupLocations } = controller.settings.getState();
  const otherOptions: VaultOption[] = [];
  const vaults: VaultOption[] = [];
  for (const location of [...knownLocations, ...backupLocations.map((entry) => entry.location)]) {
    const isListed = vaults.some((vault) =>
      isSameVaultDirectory(volumeMonitor, vault.location, location),
    );
    if (location.kind === 'phone' || isListed) continue;
    const option = await inspectLocation(volumeMonitor, controller, location);
    (option.state === 'ready' ? vaults : otherOptions).push(option);
  }
  const volumes = mountedVolumes
    .filter(({ id }) => !vaults.some(({ location }) => location.volumeId === id))
    .map((volume) => {
      const option = otherOptions.find(({ location }) => location.volumeId === volume.id);
      return { ...volume, state: option?.state ?? 'accessRevoked', isBackup: false };
    });
  return {
    vaults,
    volumes,
    phone: await inspectLocation(volumeMonitor, controller, phoneLocation),
  };
}
