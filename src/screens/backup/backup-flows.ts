import { runAndClose } from '../../lib/byte-io';
import { inspectVault, locateVault, type Vault } from '../../lib/vault';
import { PHONE_STORAGE_LABEL } from '../../messages/session-messages';
import type { StorageLocation } from '../../ports/volume-monitor';
import { backUpToDrive } from '../../services/backup/back-up-to-drive';
import { FileBackup } from '../../services/backup/back-up-to-file';
import { promoteBackup } from '../../services/backup/promote-backup';
import {
  getBackupPasswordStore,
  runBackupOperation,
  toDestinationError,
  type BackupOperation,
} from '../../services/backup/backup-operation';
import { readBackupLocation, saveBackupLocation } from '../../services/backup/backup-preferences';
import { findDriveDestination, REFUSAL_MESSAGES } from '../../services/backup/drive-destination';
import { OTHER_VAULT_MESSAGE } from '../../services/backup/repair-from-backup';
import { restoreVault } from '../../services/backup/restore-vault';
import { openBackup, verifyPastBackup } from '../../services/backup/verify-backup';
import { UserFacingError } from '../../messages/error-message';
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

async function confirmAndBackUp(
  { session, sheets }: SessionFlowHost,
  destination: StorageLocation,
  job: Pick<BackupOperation, 'runAttempt' | 'close'>,
): Promise<void> {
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
  if (passwordStore.getState() === null) return;
  // Not awaited: a suspended frame could keep the password in memory across a lock.
  void runBackupOperation(session, {
    ...job,
    destination,
    title: 'backingUp',
    failurePrefix: 'The backup did not finish.',
  });
}

export async function startDriveBackup(
  host: SessionFlowHost,
  volumeId: string | null,
): Promise<void> {
  const { platform } = host;
  const { vaultId } = host.session.vault;
  const location =
    (await readBackupLocation(platform, vaultId, volumeId)) ??
    (await requestDirectory(host, volumeId));
  if (!location) return;
  const { refusal, directory } = await findDriveDestination(
    host.session.vault,
    platform.volumeMonitor.openStorage(location),
  ).catch((error: unknown) => {
    throw toDestinationError(error);
  });
  if (refusal !== null) {
    const isConfirmed = await host.sheets.confirmAction({
      title: 'Back up to a new folder?',
      message: `${REFUSAL_MESSAGES[refusal]} The backup can go beside it, in the folder “${directory.name}”.`,
      confirmLabel: 'Use a new folder',
      icon: 'folder-plus',
    });
    if (!isConfirmed) return;
  }
  await confirmAndBackUp(host, location, {
    async runAttempt(vault, password, context) {
      await saveBackupLocation(platform.settingsStore, vaultId, location);
      return backUpToDrive(vault, directory.storage, password, context);
    },
  });
}

export async function startFileBackup(host: SessionFlowHost): Promise<void> {
  const location = await requestDirectory(host, null);
  if (!location) return;
  const backup = new FileBackup(host.platform.volumeMonitor.openStorage(location));
  await confirmAndBackUp(host, location, {
    runAttempt: (vault, password, context) => backup.runBackup(vault, password, context),
    close: () => backup.close(),
  });
}

export function verifyOpenBackup(
  { session }: SessionFlowHost,
  backup = session.vault,
): Promise<void> {
  return runBackupOperation(session, {
    title: 'verifyingBackup',
    failurePrefix: 'The backup could not be verified.',
    runAttempt: (vault, _, context) => verifyPastBackup(vault, backup, context),
  });
}

export async function startVerification(host: SessionFlowHost): Promise<void> {
  const source = await chooseBackup(host, 'Verify a backup');
  if (!source) return;
  const { vault, signal } = host.session;
  await runAndClose(source, async ({ storage }) => {
    const status = await inspectVault({ storage, sodium: host.platform.sodium });
    if (status.state === 'ready' && status.vaultId !== vault.vaultId)
      throw new UserFacingError(OTHER_VAULT_MESSAGE);
    const hasOtherPassword =
      status.state === 'ready' && status.passwordId !== vault.getPasswordId();

    let opening: Promise<Vault> | undefined;
    try {
      const password = await host.sheets.promptText({
        title: 'Verify a backup',
        message: hasOtherPassword
          ? 'This backup has an earlier password. Enter the one that you used when you made it.'
          : 'Keepstick opens the backup with your password, and decrypts every item.',
        label: 'Password',
        submitLabel: 'Verify',
        isPassword: true,
        onSubmit: (text) => (opening = openBackup(vault, storage, text)),
      });
      if (password !== null && !signal.aborted) await verifyOpenBackup(host, await opening);
    } finally {
      await opening?.then(
        (backup) => backup.close(),
        () => undefined,
      );
    }
  });
}

function restoreTo(
  { session, platform }: SessionFlowHost,
  destination: StorageLocation,
): Promise<void> {
  return runBackupOperation(session, {
    destination,
    title: { code: 'copyingTo', label: destination.label },
    failurePrefix: 'The vault was not copied.',
    runAttempt: async (vault, _, context) =>
      restoreVault(
        vault,
        await locateVault(platform.volumeMonitor.openStorage(destination)),
        context,
      ),
  });
}

export async function startDriveRestore(
  host: SessionFlowHost,
  volumeId: string | null,
): Promise<void> {
  const location = await requestDirectory(host, volumeId);
  if (location) await restoreTo(host, location);
}

export async function startPhoneRestore(host: SessionFlowHost): Promise<void> {
  const isConfirmed = await host.sheets.confirmAction({
    title: 'Restore to phone storage?',
    message: PHONE_STORAGE_WARNING,
    confirmLabel: 'Restore',
    icon: 'smartphone',
  });
  if (isConfirmed)
    await restoreTo(host, host.platform.volumeMonitor.getPhoneLocation(PHONE_STORAGE_LABEL));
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
