import { useState } from 'react';
import { usePlatform } from '../../hooks/app/use-platform';
import { useSessionController } from '../../hooks/session/use-session-controller';
import { useSheets } from '../../components/sheets/use-sheets';
import { useToast } from '../../hooks/feedback/use-toast';
import { StorageError } from '../../ports/storage-error';
import type { StorageLocation } from '../../ports/volume-monitor';
import { UserFacingError } from '../../messages/error-message';
import { formatSourceName } from '../../messages/session-messages';
import { inspectLocation } from '../../services/session/list-locations';
import { resolveRevokedAccess } from '../../services/session/revoked-access';
import { createLocationSource } from '../../services/session/vault-source';

export const PHONE_STORAGE_WARNING =
  'Uninstalling Keepstick or clearing its data deletes a vault in phone storage.';

export interface LocationChooser {
  readonly isChoosing: boolean;
  /** `getLocation` resolves to null if the user cancels the system's prompt. */
  readonly chooseLocation: (
    getLocation: () => Promise<StorageLocation | null> | StorageLocation,
  ) => void;
}

/** Reports whether a location holds a vault, and leads to Unlock or Create Vault. */
export function useChooseLocation(): LocationChooser {
  const { volumeMonitor } = usePlatform();
  const controller = useSessionController();
  const { confirmAction } = useSheets();
  const { showError } = useToast();
  const [isChoosing, setIsChoosing] = useState(false);

  async function reportLocation(location: StorageLocation): Promise<void> {
    const source = createLocationSource(volumeMonitor, location);
    const sourceName = formatSourceName(volumeMonitor, source);
    const status = await inspectLocation(volumeMonitor, controller, location);
    if (status.state !== 'accessRevoked') resolveRevokedAccess(volumeMonitor, controller, location);
    const warning = location.kind === 'phone' ? ` ${PHONE_STORAGE_WARNING}` : '';
    if (status.state === 'failed') {
      // Unlock explains the failure, and offers a repair where one exists.
      await controller.openSource(source);
    } else if (status.state === 'ready') {
      const isConfirmed = await confirmAction({
        title: 'Vault found',
        message: `${sourceName} holds a ${status.isBackup ? 'backup' : 'vault'}.${warning}`,
        confirmLabel: 'Open vault',
        icon: 'unlock',
      });
      if (isConfirmed) await controller.openSource(source);
    } else if (status.state === 'absent') {
      if (status.isReadOnly) {
        throw new UserFacingError(
          'No vault found. A vault cannot be created on a read-only drive.',
        );
      }
      const isConfirmed = await confirmAction({
        title: 'No vault found',
        message: `${sourceName} has no vault yet.${warning || ' Creating one leaves its other files as they are.'}`,
        confirmLabel: 'Create a vault',
        icon: 'plus',
      });
      if (isConfirmed) controller.showCreateVault(source);
    } else {
      throw new StorageError(status.state, `source state is ${status.state}`);
    }
  }

  return {
    isChoosing,
    chooseLocation(getLocation) {
      setIsChoosing(true);
      Promise.resolve(getLocation())
        .then((location) => (location ? reportLocation(location) : undefined))
        .catch(showError)
        .finally(() => setIsChoosing(false));
    },
  };
}
