import { findVaultPath, type SwapJob } from '../../lib/vault';
import type { VolumeMonitor } from '../../ports/volume-monitor';
import { isSameVaultDirectory } from '../session/known-vaults';
import type { VaultSession } from '../session/vault-session';
import { getVaultLocation, type VaultLocation } from '../session/vault-source';

/** The vault of `session` must have a location. */
export async function getSwapSource({ source }: VaultSession): Promise<SwapJob['source']> {
  const location = source.location!;
  const directoryName = location.directoryName ?? ((await findVaultPath(source.storage)) || null);
  return { location: getVaultLocation(location, null), directoryName };
}

export function isSourceLocation(
  volumeMonitor: VolumeMonitor,
  { source }: SwapJob,
  location: VaultLocation | undefined,
): boolean {
  const sourceLocation = getVaultLocation(source.location, source.directoryName);
  return location !== undefined && isSameVaultDirectory(volumeMonitor, sourceLocation, location);
}

/** A backup has the id of its vault, so the location tells them apart. */
export function isSwapSource(job: SwapJob, { platform, vault, source }: VaultSession): boolean {
  return (
    job.vaultId === vault.vaultId && isSourceLocation(platform.volumeMonitor, job, source.location)
  );
}
