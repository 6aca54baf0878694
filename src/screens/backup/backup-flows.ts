import { runAndClose } from '../../lib/byte-io';
import { promoteBackup } from '../../lib/vault';
import { DESTINATION_ERROR_MESSAGES } from '../../messages/backup-messages';
import { PHONE_STORAGE_LABEL } from '../../messages/session-messages';
import type { StorageLocation } from '../../ports/volume-monitor';
import {
  backupOperation,
  findBackupDirectory,
  getBackupPasswordStore,
  type BackupInput,
} from '../../services/backup/backup-operation';
import { findBackupLocation } from '../../services/backup/backup-preferences';
import {
  hasEarlierPassword,
  unlockBackup,
  type UnlockedBackup,
} from '../../services/backup/verify-past-backup';
import { runExclusiveOperation } from '../../services/check/exclusive-operation';
import { addBackupLocation } from '../../services/session/device-settings';
import { PHONE_STORAGE_WARNING } from '../entry/use-choose-location';
import { WRONG_PASSWORD_MESSAGE } from '../settings/use-confirm-password';
import { chooseBackup } from './choose-backup';
import type { SessionFlowHost } from './flow-host';

function requestDirectory(
  host: SessionFlowHost,
  volumeId: string | null,
): Promise<StorageLocation | null> {
  return host.runSystemUi(() => host.platform.volumeMonitor.requestDirectory(volumeId));
}

/** Not awaited: a suspended frame could keep a password in memory across a lock. */
function startOperation({ session }: SessionFlowHost, input: BackupInput): void {
  void runExclusiveOperation(session, backupOperation, input);
}

/** Keeps the password for the next backup. Resolves to false if the user cancels. */
async function confirmBackup(
  { session, sheets }: SessionFlowHost,
  destination: StorageLocation,
): Promise<boolean> {
  const isSameDevice = destination.volumeId === session.source.location?.volumeId;
  const warning = isSameDevice ? ' A backup on the same device as the vault is lost with it.' : '';
  const passwordStore = getBackupPasswordStore(session);
  passwordStore.setState(
    await sheets.promptText({
      title: `Back up to ${destination.label}`,
      message: `Keepstick opens the finished backup with your password, to prove that it can be restored.${warning}`,
      label: 'Password',
      submitLabel: 'Start backup',
      isPassword: true,
      validate: async (text) =>
        (await session.vault.verifyPassword(text)) ? null : WRONG_PASSWORD_MESSAGE,
    }),
  );
  return passwordStore.getState() !== null;
}

export async function startDriveBackup(
  host: SessionFlowHost,
  volumeId: string | null,
): Promise<void> {
  const { platform, settings } = host;
  const { vaultId } = host.session.vault;
  const location =
    (await findBackupLocation(settings.getState(), platform.volumeMonitor, vaultId, volumeId)) ??
    (await requestDirectory(host, volumeId));
  if (!location) return;
  const { errorCode, directory } = await findBackupDirectory(host.session, location);
  if (errorCode !== null) {
    const isConfirmed = await host.sheets.confirmAction({
      title: 'Back up to a new folder?',
      message: `${DESTINATION_ERROR_MESSAGES[errorCode]} The backup can go beside it, in the folder “${directory.name}”.`,
      confirmLabel: 'Use a new folder',
      icon: 'folder-plus',
    });
    if (!isConfirmed) return;
  }
  if (!(await confirmBackup(host, location))) return;
  if (location.volumeId !== null)
    void settings.updateOptimistically(addBackupLocation(vaultId, location));
  startOperation(host, { kind: 'driveBackup', location, directoryName: directory.name });
}

export async function startFileBackup(host: SessionFlowHost): Promise<void> {
  const location = await requestDirectory(host, null);
  if (location && (await confirmBackup(host, location)))
    startOperation(host, { kind: 'fileBackup', location });
}

export async function startVerification(host: SessionFlowHost): Promise<void> {
  const source = await chooseBackup(host, 'Verify a backup');
  if (!source) return;
  await runAndClose(source, async () => {
    let backup: UnlockedBackup | undefined;
    const password = await host.sheets.promptText({
      title: 'Verify a backup',
      message: (await hasEarlierPassword(host.session, source))
        ? 'This backup has an earlier password. Enter the one that you used when you made it.'
        : 'Keepstick opens the backup with your password, and decrypts every item.',
      label: 'Password',
      submitLabel: 'Verify',
      isPassword: true,
      onSubmit: async (text) => (backup = await unlockBackup(host.session, source, text)),
    });
    if (password !== null && backup) startOperation(host, { kind: 'verification', backup });
  });
}

export async function startDriveRestore(
  host: SessionFlowHost,
  volumeId: string | null,
): Promise<void> {
  const location = await requestDirectory(host, volumeId);
  if (location) startOperation(host, { kind: 'restore', location });
}

export async function startPhoneRestore(host: SessionFlowHost): Promise<void> {
  const isConfirmed = await host.sheets.confirmAction({
    title: 'Restore to phone storage?',
    message: PHONE_STORAGE_WARNING,
    confirmLabel: 'Restore',
    icon: 'smartphone',
  });
  if (!isConfirmed) return;
  const location = host.platform.volumeMonitor.getPhoneLocation(PHONE_STORAGE_LABEL);
  startOperation(host, { kind: 'restore', location });
}

export async function confirmPromotion({ session, sheets }: SessionFlowHost): Promise<void> {
  const isConfirmed = await sheets.confirmAction({
    title: 'Make this my vault?',
    message:
      'Do this if the original is lost. You can then add and change items here, and it is no longer a backup.',
    confirmLabel: 'Use as my vault',
    icon: 'edit-3',
  });
  if (isConfirmed) await promoteBackup(session.vault);
}
