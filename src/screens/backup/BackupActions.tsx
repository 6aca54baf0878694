import type { ReactElement } from 'react';
import { Button } from '../../components/controls/Button';
import { Row } from '../../components/layout/Row';
import { Section } from '../../components/layout/Section';
import { useVaultNavigation } from '../../hooks/navigation/use-vault-navigation';
import { useLoadState } from '../../hooks/vault/use-load-state';
import { useSession } from '../../hooks/session/use-session';
import { useSessionController } from '../../hooks/session/use-session-controller';
import { t } from '../../messages/translate';
import { findDefaultDestination } from '../../services/backup/destination-access';
import { createLocationSource } from '../../services/session/vault-source';
import { SwapSection } from '../swap/SwapSection';
import {
  startDriveBackup,
  startDriveRestore,
  startFileBackup,
  startVerification,
} from './backup-flows';
import { chooseBackup } from './choose-backup';
import { startDefaultBackup, startDestinationAction } from './destination-flows';
import { DestinationSection } from './DestinationSection';
import type { SessionFlowHost } from './flow-host';
import { HistorySection } from './HistorySection';
import { RecordedDestinations } from './RecordedDestinations';
import { useDestinations } from './use-destinations';
import { useSessionFlow } from './use-session-flow';

interface BackupActionsProps {
  readonly isBusy: boolean;
  readonly canCopy: boolean;
}

/** The Backup screen of an ordinary vault. */
export function BackupActions({ isBusy, canCopy }: BackupActionsProps): ReactElement {
  const { isRunning, startFlow } = useSessionFlow();
  const { location } = useSession().source;
  const isDisabled = isBusy || isRunning;
  const isLoaded = useLoadState() === 'loaded';
  const isCopyDisabled = !isLoaded || isDisabled || !canCopy;
  const destinations = useDestinations();
  const defaultDestination = findDefaultDestination(destinations, location);
  const usedVolumeIds = destinations.flatMap(({ destination }) =>
    destination.target === 'drive' ? destination.location.volumeId : [],
  );
  const controller = useSessionController();
  const navigation = useVaultNavigation();
  const openSwapScreen = (): void => navigation.navigate('Swap');

  async function openBackupToRestore(host: SessionFlowHost): Promise<void> {
    const source = await chooseBackup(host, t('backup.actions.restoreBackup'));
    if (!source) return;
    const { reference } = source;
    await controller.openSource(
      reference.kind === 'directory'
        ? createLocationSource(
            host.platform.volumeMonitor,
            reference.location,
            reference.directoryName,
          )
        : source,
    );
  }

  return (
    <>
      {defaultDestination && (
        <Button
          label={t('backup.actions.backUpNow')}
          icon="shield"
          isDisabled={isCopyDisabled}
          onPress={() =>
            startFlow((host) => startDefaultBackup(host, defaultDestination, openSwapScreen))
          }
        />
      )}
      {isLoaded && (
        <RecordedDestinations
          destinations={destinations}
          isDisabled={isCopyDisabled}
          onPress={(access) =>
            startFlow((host) => startDestinationAction(host, access, openSwapScreen))
          }
        />
      )}
      <DestinationSection
        title={
          destinations.length > 0 ? t('backup.targets.addTitle') : t('backup.targets.backUpTitle')
        }
        footer={t('backup.targets.backUpHint')}
        isDisabled={isCopyDisabled}
        omittedVolumeIds={usedVolumeIds}
        onChooseDrive={(volumeId) => startFlow((host) => startDriveBackup(host, volumeId))}
      >
        <Row
          icon="archive"
          label={t('backup.targets.file')}
          isDisabled={isCopyDisabled}
          onPress={() => startFlow(startFileBackup)}
        />
      </DestinationSection>
      <SwapSection kind="backup" isDisabled={isCopyDisabled} />
      {location?.kind === 'phone' && (
        <Section footer={t('backup.move.hint')}>
          <Row
            icon="log-out"
            label={t('backup.move.action')}
            isDisabled={isCopyDisabled}
            onPress={() => startFlow((host) => startDriveRestore(host, null))}
          />
        </Section>
      )}
      <Section footer={t('backup.actions.restoreHint')}>
        <Row
          icon="check-square"
          label={t('backup.actions.verifyBackup')}
          isDisabled={isDisabled}
          onPress={() => startFlow(startVerification)}
        />
        <Row
          icon="rotate-ccw"
          label={t('backup.actions.restoreBackup')}
          isDisabled={isDisabled}
          onPress={() => startFlow(openBackupToRestore)}
        />
      </Section>
      <HistorySection isBusy={isBusy} />
    </>
  );
}
