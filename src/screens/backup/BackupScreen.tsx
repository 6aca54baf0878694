import type { ReactElement } from 'react';
import { Button } from '../../components/controls/Button';
import { Notice } from '../../components/feedback/Notice';
import { Screen } from '../../components/layout/Screen';
import { Section } from '../../components/layout/Section';
import { usePlatform } from '../../hooks/app/use-platform';
import { useSession } from '../../hooks/session/use-session';
import { useSessionController } from '../../hooks/session/use-session-controller';
import { useLoadState } from '../../hooks/vault/use-load-state';
import { useVaultState } from '../../hooks/vault/use-vault-state';
import { useViewOnlyMessage } from '../../hooks/vault/use-view-only-message';
import { describeBackupStop } from '../../messages/backup-messages';
import { t } from '../../messages/translate';
import type { StorageLocation } from '../../ports/volume-monitor';
import { backupOperation, isBackupSuccess } from '../../services/backup/backup-operation';
import { runExclusiveOperation } from '../../services/operations/exclusive-operation';
import { dismissOperation } from '../../services/operations/resumable-operations';
import { createLocationSource } from '../../services/session/vault-source';
import { StopNotice } from '../check/StopNotice';
import { useLatestOperation } from '../check/use-latest-operation';
import { useSwapStatus } from '../swap/use-swap';
import { BackupActions } from './BackupActions';
import { OutcomeSection } from './OutcomeSection';
import { PhoneCopySection } from './PhoneCopySection';
import { RestoreActions } from './RestoreActions';
import { StatusRow } from './StatusRow';
import { useIsBackup } from './use-is-backup';

export function BackupScreen(): ReactElement {
  const { volumeMonitor } = usePlatform();
  const controller = useSessionController();
  const session = useSession();
  const record = useLatestOperation(backupOperation, isBackupSuccess);
  const outcome = record?.outcome;
  const summary = outcome && 'summary' in outcome ? outcome.summary : null;
  // A swap writes to its destination without a session, so no operation lock covers it.
  const isSwapRunning = useSwapStatus().runningSide !== null;
  const isRunning = isSwapRunning || record?.status === 'running';
  // Without an index, nothing tells a backup from a vault, and both can be restored.
  const isIndexLost = useLoadState() === 'damaged';
  const isBackup = useIsBackup() || isIndexLost;
  const isNewerVersion = useVaultState((vault) => vault.getViewOnlyReason() === 'newerVersion');
  const isReadOnly = useViewOnlyMessage() !== null && !isBackup && !isNewerVersion;
  const restoredLocation = summary && record?.input.kind === 'restore' && record.input.location;
  const isRemovalRequired =
    outcome && 'stopCode' in outcome && outcome.stopCode === 'removalRequired';
  const removalInput =
    isRemovalRequired && record.input.kind === 'driveBackup'
      ? { ...record.input, isRemovalFirst: true }
      : null;

  function openRestoredVault(location: StorageLocation): void {
    if (record) void dismissOperation(session, record.id);
    void controller.openSource(createLocationSource(volumeMonitor, location));
  }

  return (
    <Screen
      // An outcome or a promotion returns the list to its top, where it is shown.
      key={[Boolean(outcome), isBackup].join()}
      title={t('common.backup')}
      layout="grouped"
      footer={
        restoredLocation && (
          <Button
            label={t('backup.actions.openNewVault')}
            icon="unlock"
            variant={isBackup ? 'primary' : 'secondary'}
            onPress={() => openRestoredVault(restoredLocation)}
          />
        )
      }
    >
      <Section title={t('backup.status.title')}>
        <StatusRow isBackup={isBackup} />
      </Section>
      {isNewerVersion && <Notice icon="eye" message={t('backup.errors.newerSource')} />}
      {isReadOnly && (
        <Notice
          icon="eye"
          message={t(
            session.isDriveFailing ? 'backup.status.driveFailing' : 'backup.status.readOnly',
          )}
        />
      )}
      {outcome && 'stopCode' in outcome && (
        <StopNotice record={record} {...describeBackupStop(record.input, outcome)} />
      )}
      {removalInput && (
        <Button
          label={t('backup.actions.removeFirst')}
          icon="trash-2"
          variant="secondary"
          onPress={() => void runExclusiveOperation(session, backupOperation, removalInput)}
        />
      )}
      {summary && <OutcomeSection summary={summary} />}
      {restoredLocation && summary.hasPassed && session.source.location?.kind === 'phone' && (
        <PhoneCopySection summary={summary} nextLocation={restoredLocation} />
      )}
      {isBackup ? (
        <RestoreActions isBusy={isRunning} />
      ) : (
        <BackupActions isBusy={isRunning} canCopy={!isNewerVersion} />
      )}
    </Screen>
  );
}
