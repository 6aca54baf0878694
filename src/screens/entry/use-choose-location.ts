import { useState } from 'react';
import { usePlatform } from '../../hooks/app/use-platform';
import { useSessionController } from '../../hooks/session/use-session-controller';
import { useSheets } from '../../components/sheets/use-sheets';
import { useToast } from '../../hooks/feedback/use-toast';
import { StorageError } from '../../ports/storage-error';
import type { StorageLocation } from '../../ports/volume-monitor';
import { UserFacingError } from '../../messages/error-message';
import { joinSentences } from '../../messages/list-messages';
import { describeLocationStatus, formatLocationName } from '../../messages/session-messages';
import { t } from '../../messages/translate';
import {
  inspectGrant,
  inspectLocation,
  type VaultOption,
} from '../../services/session/list-locations';
import { resolveRevokedAccess } from '../../services/session/revoked-access';
import { createLocationSource, type VaultLocation } from '../../services/session/vault-source';

export interface LocationChooser {
  readonly isChoosing: boolean;
  /** `getLocation` resolves to null if the user cancels the system's prompt. */
  readonly chooseLocation: (
    getLocation: () => Promise<StorageLocation | null> | StorageLocation,
  ) => void;
  /** Unlike `chooseLocation`, this does not offer the other copies beside `location`. */
  readonly chooseVault: (location: VaultLocation) => void;
}

/** Reports whether a location holds a vault, and leads to Unlock or Create Vault. */
export function useChooseLocation(): LocationChooser {
  const { volumeMonitor } = usePlatform();
  const controller = useSessionController();
  const { confirmAction, showActions } = useSheets();
  const { showError } = useToast();
  const [isChoosing, setIsChoosing] = useState(false);

  async function reportVault({ location, ...status }: VaultOption): Promise<void> {
    const source = createLocationSource(volumeMonitor, location);
    const sourceName = formatLocationName(volumeMonitor, location);
    const warning = location.kind === 'phone' && t('entry.choice.phoneStorageWarning');
    if (status.state === 'failed') {
      // Unlock explains the failure, and offers a repair where one exists.
      await controller.openSource(source);
    } else if (status.state === 'ready') {
      const isConfirmed = await confirmAction({
        title: t('entry.choice.foundTitle'),
        message: joinSentences([
          t(status.isBackup ? 'entry.choice.foundBackup' : 'entry.choice.foundVault', {
            location: sourceName,
          }),
          warning,
        ]),
        confirmLabel: t('entry.choice.open'),
        icon: 'unlock',
      });
      if (isConfirmed) await controller.openSource(source);
    } else if (status.state === 'absent') {
      if (status.isReadOnly) {
        throw new UserFacingError(t('entry.choice.readOnly'));
      }
      const isConfirmed = await confirmAction({
        title: t('entry.choice.absentTitle'),
        message: joinSentences([
          t('entry.choice.absent', { location: sourceName }),
          warning || t('entry.choice.otherFilesKept'),
        ]),
        confirmLabel: t('entry.choice.create'),
        icon: 'plus',
      });
      if (isConfirmed) controller.showCreateVault(source);
    } else {
      throw new StorageError(status.state, status.state);
    }
  }

  async function reportGrant(location: StorageLocation | null): Promise<void> {
    if (!location) return;
    const options = await inspectGrant(volumeMonitor, controller, location);
    for (const option of options.filter(({ state }) => state !== 'accessRevoked')) {
      resolveRevokedAccess(volumeMonitor, controller, option.location);
    }
    if (options.length === 1) return reportVault(options[0]);
    showActions({
      title: t('entry.choice.title'),
      actions: options.map((option) => ({
        label: formatLocationName(volumeMonitor, option.location),
        description: describeLocationStatus(option),
        icon: option.isBackup ? 'archive' : 'folder',
        onPress: () => runChoice(() => reportVault(option)),
      })),
    });
  }

  function runChoice(task: () => Promise<void>): void {
    setIsChoosing(true);
    task()
      .catch(showError)
      .finally(() => setIsChoosing(false));
  }

  return {
    isChoosing,
    chooseLocation: (getLocation) => runChoice(async () => reportGrant(await getLocation())),
    chooseVault: (location) =>
      runChoice(() => inspectLocation(volumeMonitor, controller, location).then(reportVault)),
  };
}
