import type { StorageLocation, VolumeMonitor } from '../../ports/volume-monitor';
import type { SessionController } from './session-controller';
import type { SourceStatus } from './source-status';
import { createLocationSource } from './vault-source';

export interface LocationOption {
  readonly key: string;
  readonly label: string;
  /** Null for a directory that is not on a listed volume. */
  readonly volumeId: string | null;
  /** Null until the user has granted a directory that holds a vault. */
  readonly vaultLocation: StorageLocation | null;
  readonly state: SourceStatus['state'];
  readonly isReadOnly: boolean;
}

/** Every reachable vault that this phone has opened, and every mounted drive without one. */
export async function listLocations(
  volumeMonitor: VolumeMonitor,
  controller: SessionController,
): Promise<LocationOption[]> {
  const volumes = await volumeMonitor.listVolumes();
  const knownOptions: LocationOption[] = [];
  for (const location of controller.settings.getState().knownLocations) {
    if (location.kind === 'phone') continue;
    const status = await controller.inspectSource(createLocationSource(volumeMonitor, location));
    knownOptions.push({
      key: location.uri,
      label: location.label,
      volumeId: location.volumeId,
      vaultLocation: status.state === 'ready' ? location : null,
      state: status.state,
      isReadOnly: 'isReadOnly' in status && status.isReadOnly,
    });
  }
  const vaultOptions = knownOptions.filter(({ vaultLocation }) => vaultLocation !== null);
  const volumeOptions = volumes
    .filter(({ id }) => !vaultOptions.some(({ volumeId }) => volumeId === id))
    .map(({ id, label, isReadOnly }): LocationOption => {
      const state = knownOptions.find(({ volumeId }) => volumeId === id)?.state ?? 'accessRevoked';
      return { key: id, label, volumeId: id, vaultLocation: null, state, isReadOnly };
    });
  return [...vaultOptions, ...volumeOptions];
}
