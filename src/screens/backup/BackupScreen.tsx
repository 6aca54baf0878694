import { useEffect, type ReactElement } from 'react';
import { Button } from '../../components/controls/Button';
import { Notice } from '../../components/feedback/Notice';
import { Screen } from '../../components/layout/Screen';
import { Section } from '../../components/layout/Section';
import { usePlatform } from '../../hooks/app/use-platform';
import { useSession } from '../../hooks/session/use-session';
import { useSessionController } from '../../hooks/session/use-session-controller';
import { useStore } from '../../hooks/app/use-store';
import { useViewOnlyMessage } from '../../hooks/vault/use-view-only-message';
import type { StorageLocation } from '../../ports/volume-monitor';
import { getBackupStore, type BackupState } from '../../services/backup/backup-operation';
import { createLocationSource } from '../../services/session/vault-source';
import type { Store } from '../../services/store';
import { BackupActions } from './BackupActions';
import { OutcomeSection } from './OutcomeSection';
import { RestoreActions } from './RestoreActions';
import { StatusRow } from './StatusRow';
import { useIsBackup } from './use-is-backup';

function dismissOutcome(store: Store<BackupState>): void {
  store.setState({ ...store.getState(), outcome: null });
}

export function BackupScreen(): ReactElement {
  const { volumeMonitor } = usePlatform();
  const controller = useSessionController();
  const store = getBackupStore(useSession());
  const { isRunning, outcome } = useStore(store);
  const isBackup = useIsBackup();
  const isReadOnly = useViewOnlyMessage() !== null && !isBackup;
  const restoredLocation = outcome && 'result' in outcome ? outcome.restoredLocation : undefined;

  useEffect(() => () => dismissOutcome(store), [store]);

  function openRestoredVault(location: StorageLocation): void {
    dismissOutcome(store);
    void controller.openSource(createLocationSource(volumeMonitor, location));
  }

  return (
    <Screen
      // An outcome returns the list to its top, where it is shown.
      key={outcome ? 'outcome' : 'idle'}
      title="Backup"
      layout="grouped"
      footer={
        restoredLocation && (
          <Button
            label="Open the new vault"
            icon="unlock"
            onPress={() => openRestoredVault(restoredLocation)}
          />
        )
      }
    >
      <Section title="Status">
        <StatusRow isBackup={isBackup} />
      </Section>
      {isReadOnly && (
        <Notice
          icon="eye"
          message="This drive is read-only. You can back it up, but its history cannot record that."
        />
      )}
      {outcome && <OutcomeSection outcome={outcome} />}
      {isBackup ? <RestoreActions isBusy={isRunning} /> : <BackupActions isBusy={isRunning} />}
    </Screen>
  );
}
