import { useEffect, useState } from 'react';
import { usePlatform } from '../../hooks/app/use-platform';
import { useSession } from '../../hooks/session/use-session';
import { useToast } from '../../hooks/feedback/use-toast';
import { createErrorRecorder } from '../../lib/error-log';
import { visitAppSettings } from '../../services/app-settings';

export type CapturePermissionName = 'camera' | 'microphone';

export interface Permission {
  readonly name: CapturePermissionName;
  /** Null until the system has answered. */
  readonly isGranted: boolean | null;
  readonly openSettings: () => void;
}

/** Asks for the permission whenever `isNeeded` becomes true. */
export function usePermission(name: CapturePermissionName, isNeeded = true): Permission {
  const { appLifecycle, device } = usePlatform();
  const session = useSession();
  const { showError } = useToast();
  const [isGranted, setIsGranted] = useState<boolean | null>(null);

  useEffect(() => {
    if (!isNeeded) return;
    void device
      .hasPermission(name)
      .then((hasGrant) => hasGrant || session.runSystemUi(() => device.requestPermission(name)))
      .catch(createErrorRecorder('requestPermission'))
      .then((hasGrant) => setIsGranted(hasGrant === true));
  }, [device, session, name, isNeeded]);

  async function visitSettings(): Promise<boolean> {
    await visitAppSettings({ appLifecycle, device });
    return device.hasPermission(name);
  }

  return {
    name,
    isGranted,
    openSettings: () => void session.runSystemUi(visitSettings).then(setIsGranted, showError),
  };
}
