import { createErrorRecorder } from '../../lib/error-log';
import { isSecondCopy, type DestinationRecord } from '../../lib/vault';
import type { AccessState, StorageLocation, VolumeMonitor } from '../../ports/volume-monitor';
import { locationSchema } from '../session/device-settings';

/** What this phone can do with a destination now. `location` is null if it needs a new grant. */
export interface DestinationAccess {
  readonly destination: DestinationRecord;
  readonly isConnected: boolean;
  readonly location: StorageLocation | null;
  /** `reconnect` is for a directory on a drive that is not plugged in. */
  readonly action: 'backUp' | 'reconnect' | 'verify' | 'forget';
}

function getAction(
  { target, location, verifyError }: DestinationRecord,
  accessState: AccessState,
): DestinationAccess['action'] {
  if (accessState === 'driveRemoved')
    return target === 'drive' && location.volumeId !== null ? 'reconnect' : 'forget';
  if (target === 'file') return verifyError === null ? 'verify' : 'forget';
  return accessState === 'readOnly' ? 'verify' : 'backUp';
}

async function getAccessState(
  volumeMonitor: VolumeMonitor,
  location: StorageLocation,
): Promise<AccessState> {
  const accessState = await volumeMonitor.getAccessState(location);
  if (accessState !== 'accessRevoked' || location.volumeId === null) return accessState;
  // Another phone has no grant, whether or not the drive is plugged in.
  const volumes = await volumeMonitor.listVolumes();
  return volumes.some(({ id }) => id === location.volumeId) ? accessState : 'driveRemoved';
}

export async function getDestinationAccess(
  volumeMonitor: VolumeMonitor,
  destination: DestinationRecord,
): Promise<DestinationAccess> {
  // A directory that the CLI recorded is no location on a phone.
  const location = locationSchema.safeParse(destination.location).data;
  const accessState =
    (location &&
      (await getAccessState(volumeMonitor, location).catch(
        createErrorRecorder('getDestinationAccess'),
      ))) ??
    'driveRemoved';
  return {
    destination,
    isConnected: accessState !== 'driveRemoved',
    location: accessState === 'accessRevoked' ? null : (location ?? null),
    action: getAction(destination, accessState),
  };
}

/**
 * The second copy that Back up now renews: a connected drive backup, or else the most recently
 * written drive backup or connected file. `destinations` is most recently written first.
 */
export function findDefaultDestination(
  destinations: readonly DestinationAccess[],
  vaultLocation: StorageLocation | undefined,
): DestinationAccess | undefined {
  const secondCopies = destinations.filter(({ destination }) =>
    isSecondCopy(destination, vaultLocation),
  );
  return (
    secondCopies.find(({ action }) => action === 'backUp') ??
    secondCopies.find(({ action, destination, isConnected }) =>
      destination.target === 'file' ? isConnected : action === 'reconnect',
    )
  );
}
