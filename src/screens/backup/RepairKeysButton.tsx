import type { ReactElement } from 'react';
import { Button } from '../../components/controls/Button';
import { useSessionController } from '../../hooks/session/use-session-controller';
import { runAndClose } from '../../lib/byte-io';
import { isVaultError } from '../../lib/vault';
import { restoreKeysFromBackup } from '../../services/backup/backup-sources';
import type { LockedStatus } from '../../services/session/session-phase';
import type { VaultSource } from '../../services/session/vault-source';
import { chooseBackup } from './choose-backup';
import type { FlowHost } from './flow-host';
import { useEntryFlow } from './use-entry-flow';

interface RepairKeysButtonProps {
  readonly source: VaultSource;
  readonly status: LockedStatus;
}

/** Shown for a vault that has lost all of its key records. */
export function RepairKeysButton({ source, status }: RepairKeysButtonProps): ReactElement | null {
  const controller = useSessionController();
  const { isRunning, startFlow } = useEntryFlow();
  if (status.state !== 'failed' || !isVaultError(status.error, 'keyRecordsLost')) return null;

  async function repairKeys(host: FlowHost): Promise<void> {
    const backupSource = await chooseBackup(host, 'Repair from a backup');
    if (!backupSource) return;
    await runAndClose(backupSource, () =>
      host.sheets.promptText({
        title: 'Repair from a backup',
        message:
          'Enter the password of the backup. It becomes the password of this vault. Items added since the backup are kept.',
        label: 'Password',
        submitLabel: 'Repair',
        isPassword: true,
        onSubmit: (password) =>
          restoreKeysFromBackup(host.platform, source, backupSource, password),
      }),
    );
    await controller.refreshStatus();
  }

  return (
    <Button
      label="Repair from a backup"
      icon="archive"
      isBusy={isRunning}
      onPress={() => startFlow(repairKeys)}
    />
  );
}
