import { useSheets } from '../../components/sheets/use-sheets';
import { usePlatform } from '../../hooks/app/use-platform';
import { useStore } from '../../hooks/app/use-store';
import { useToast } from '../../hooks/feedback/use-toast';
import { formatLocationName, getPhoneStorageLabel } from '../../messages/session-messages';
import { t } from '../../messages/translate';
import type { StorageLocation } from '../../ports/volume-monitor';
import { useVolumes } from '../backup/use-volumes';
import { useSelfTest } from './use-self-test';

interface TestLocation {
  readonly locationName: string;
  /** Asks for access if the location is a new drive. Null if the user cancels. */
  readonly resolveLocation: () => Promise<StorageLocation | null>;
  readonly showLocationMenu: () => void;
}

/** Until the user chooses, the location is the first mounted drive, or else phone storage. */
export function useTestLocation(): TestLocation {
  const { volumeMonitor } = usePlatform();
  const selfTest = useSelfTest();
  const { location: selectedLocation } = useStore(selfTest.record);
  const volumes = useVolumes();
  const { showActions } = useSheets();
  const { showError } = useToast();
  const phoneLocation = volumeMonitor.getPhoneLocation(getPhoneStorageLabel());
  const location = selectedLocation ?? phoneLocation;
  const newVolume = selectedLocation ? undefined : volumes[0];

  function requestLocation(volumeId: string | null): void {
    volumeMonitor
      .requestDirectory(volumeId)
      .then((grant) => grant && selfTest.selectLocation(grant), showError);
  }

  return {
    locationName: newVolume?.label ?? formatLocationName(volumeMonitor, location),
    resolveLocation: () =>
      newVolume ? volumeMonitor.requestDirectory(newVolume.id) : Promise.resolve(location),
    showLocationMenu: () =>
      showActions({
        title: t('support.selfTest.location'),
        actions: [
          ...volumes.map(({ id, label }) => ({
            label,
            icon: 'hard-drive' as const,
            onPress: () => requestLocation(id),
          })),
          {
            label: getPhoneStorageLabel(),
            icon: 'smartphone',
            onPress: () => selfTest.selectLocation(phoneLocation),
          },
          { label: t('common.chooseFolder'), icon: 'folder', onPress: () => requestLocation(null) },
        ],
      }),
  };
}
