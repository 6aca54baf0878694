import type { ReactElement } from 'react';
import { Button } from '../../components/controls/Button';
import { useSessionController } from '../../hooks/session/use-session-controller';
import { runAndClose } from '../../lib/byte-io';
import { isVaultError } from '../../lib/vault';
import { t } from '../../messages/translate';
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
    const backupSource = await chooseBackup(host, t('check.repair.fromBackup'));
    if (!backupSource) return;
    await runAndClose(backupSource, () =>
      host.sheets.promptText({
        title: t('check.repair.fromBackup'),
        message: t('check.repair.keysMessage'),
        label: t('common.password'),
        submitLabel: t('check.repair.action'),
        isPassword: true,
        onSubmit: (password) =>
          restoreKeysFromBackup(host.platform, source, backupSource, password),
      }),
    );
    await controller.refreshStatus();
  }

  return (
    <Button
      label={t('check.repair.fromBackup')}
      icon="archive"
      isBusy={isRunning}
      onPress={() => startFlow(repairKeys)}
    />
  );
}
