import type { VolumeMonitor } from '../../ports/volume-monitor';
import { isSameVaultDirectory } from './known-vaults';
import type { SessionController } from './session-controller';
import { getVaultUri, type VaultLocation } from './vault-source';

function getRevokedLocation(controller: SessionController): VaultLocation | undefined {
  const phase = controller.phase.getState();
  return phase.name === 'choosingLocation' ? phase.revokedSource?.location : undefined;
}

/** Clears the picker's notice if `grantedLocation` leads to the vault whose grant had ended. */
export function resolveRevokedAccess(
  volumeMonitor: VolumeMonitor,
  controller: SessionController,
  grantedLocation: VaultLocation,
): void {
  const location = getRevokedLocation(controller);
  if (location && isSameVaultDirectory(volumeMonitor, location, grantedLocation)) {
    controller.showLocationPicker();
  }
}

/** Clears the notice, and keeps the next start from opening that location and repeating it. */
export async function dismissRevokedAccess(controller: SessionController): Promise<void> {
  const { settings } = controller;
  const location = getRevokedLocation(controller);
  controller.showLocationPicker();
  if (!location || getVaultUri(location) !== settings.getState().lastVaultUri) return;
  await settings.updateOptimistically(() => ({ lastVaultUri: null }));
}
