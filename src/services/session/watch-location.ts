import { getErrorCode, recordError } from '../../lib/error-log';
import type { Platform } from '../../ports/platform';
import type { Unsubscribe } from '../../ports/unsubscribe';
import type { StorageLocation } from '../../ports/volume-monitor';
import type { DriveFault } from './observed-storage';

/** Reports faults that occur while no storage call is running. */
export function watchLocation(
  { volumeMonitor, appLifecycle }: Pick<Platform, 'volumeMonitor' | 'appLifecycle'>,
  location: StorageLocation,
  onFault: (fault: DriveFault) => void,
): Unsubscribe {
  function checkAccess(): void {
    volumeMonitor.getAccessState(location).then(
      (accessState) => accessState === 'writable' || onFault(accessState),
      (error: unknown) => {
        recordError('getAccessState', getErrorCode(error));
        onFault('driveRemoved');
      },
    );
  }

  const subscriptions = [
    volumeMonitor.subscribe(({ type, volumeId }) => {
      const isOwnVolume = volumeId !== null && volumeId === location.volumeId;
      if (type === 'removed' && isOwnVolume) onFault('driveRemoved');
      else checkAccess();
    }),
    appLifecycle.subscribe((event) => event === 'foreground' && checkAccess()),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
