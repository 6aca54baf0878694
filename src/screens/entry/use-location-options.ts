import { useEffect, useState } from 'react';
import { usePlatform } from '../../hooks/app/use-platform';
import { useSessionController } from '../../hooks/session/use-session-controller';
import { useToast } from '../../hooks/feedback/use-toast';
import { getPhoneStorageLabel } from '../../messages/session-messages';
import { listLocations, type LocationOptions } from '../../services/session/list-locations';

/** Follows drives as they are plugged in and removed. Null until the first listing; empty if it fails. */
export function useLocationOptions(): Partial<LocationOptions> | null {
  const { volumeMonitor, appLifecycle } = usePlatform();
  const controller = useSessionController();
  const { showError } = useToast();
  const [options, setOptions] = useState<Partial<LocationOptions> | null>(null);

  useEffect(() => {
    let latestRequestId = 0;
    async function loadOptions(): Promise<void> {
      const requestId = ++latestRequestId;
      const phoneLocation = volumeMonitor.getPhoneLocation(getPhoneStorageLabel());
      const nextOptions = await listLocations(volumeMonitor, controller, phoneLocation).catch(
        (error: unknown) => {
          showError(error);
          return {};
        },
      );
      if (requestId === latestRequestId) setOptions(nextOptions);
    }

    void loadOptions();
    const subscriptions = [
      volumeMonitor.subscribe(() => void loadOptions()),
      appLifecycle.subscribe((event) => event === 'foreground' && void loadOptions()),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [appLifecycle, controller, showError, volumeMonitor]);

  return options;
}
