import { useEffect, useState } from 'react';
import { createErrorRecorder } from '../../lib/error-log';
import { usePlatform } from './use-platform';

/** A working drive is also unmounted while Android checks it. */
const MOUNT_TIMEOUT_MS = 5000;

export function useHasUnmountableDrive(): boolean {
  const { volumeMonitor, appLifecycle } = usePlatform();
  const [hasUnmountableDrive, setHasUnmountableDrive] = useState(false);

  useEffect(() => {
    let latestRequestId = 0;
    let cancelTimer: (() => void) | undefined;
    function cancelCheck(): void {
      latestRequestId++;
      cancelTimer?.();
    }

    async function checkDrives(hasTimedOut = false): Promise<void> {
      cancelCheck();
      const requestId = latestRequestId;
      const isUnmounted =
        (await volumeMonitor.hasUnmountedDrive().catch(createErrorRecorder('listVolumes'))) ??
        false;
      if (requestId !== latestRequestId) return;
      if (!isUnmounted || hasTimedOut) setHasUnmountableDrive(isUnmounted);
      else cancelTimer = appLifecycle.startTimer(MOUNT_TIMEOUT_MS, () => void checkDrives(true));
    }

    void checkDrives();
    const subscriptions = [
      cancelCheck,
      volumeMonitor.subscribe(() => void checkDrives()),
      appLifecycle.subscribe((event) => event === 'foreground' && void checkDrives()),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [appLifecycle, volumeMonitor]);

  return hasUnmountableDrive;
}
