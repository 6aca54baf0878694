import { runAndClose } from '../../lib/byte-io';
import { isSecondCopy, promoteBackup, type DestinationAddress } from '../../lib/vault';
import { formatDestination } from '../../messages/backup-messages';
import { joinSentences } from '../../messages/list-messages';
import { getPhoneStorageLabel, getPhoneStorageWarning } from '../../messages/session-messages';
import { t } from '../../messages/translate';
import type { StorageLocation } from '../../ports/volume-monitor';
import { getOtherCopiesStore, getOwnAddress } from '../../services/backup/backup-copies';
import {
  backupOperation,
  findBackupDirectory,
  getBackupPasswordStore,
  type BackupInput,
} from '../../services/backup/backup-operation';
import type { BackupSource } from '../../services/backup/backup-sources';
import {
  hasEarlierPassword,
  recordAbsentBackups,
  unlockBackup,
  type UnlockedBackup,
} from '../../services/backup/verify-past-backup';
import { runExclusiveOperation } from '../../services/operations/exclusive-operation';
import { addBackupLocation } from '../../services/session/device-settings';
import { chooseBackup } from './choose-backup';
import type { SessionFlowHost } from './flow-host';
import { promptBackupPassword } from './prompt-backup-password';

export function requestDirectory(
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
  host: SessionFlowHost,
  address: DestinationAddress,
  removedItemCount = 0,
): Promise<boolean> {
  const { session } = host;
  const sentences = [
    removedItemCount > 0 && t('backup.confirmation.removal', { count: removedItemCount }),
    t('backup.confirmation.passwordReason'),
    !isSecondCopy(address, session.source.location) && t('backup.confirmation.sameDevice'),
  ];
  const passwordStore = getBackupPasswordStore(session);
  const destination = formatDestination(session.platform.volumeMonitor, address);
  const title = t('backup.confirmation.title', { destination });
  passwordStore.setState(await promptBackupPassword(host, title, joinSentences(sentences)));
  return passwordStore.getState() !== null;
}

export async function backUpToLocation(
  host: SessionFlowHost,
  location: StorageLocation,
  preferredName?: string | null,
): Promise<void> {
  const { session, settings } = host;
  const { vaultId } = session.vault;
  const { errorCode, directory, removedItemCount } = await findBackupDirectory(
    session,
    location,
    preferredName,
  );
  if (errorCode !== null) {
    const isConfirmed = await host.sheets.confirmAction({
      title: t('backup.confirmation.newDirectoryTitle'),
      message: joinSentences([
        t(`backup.destinationErrors.${errorCode}`),
        t('backup.confirmation.newDirectoryMessage', { name: directory.name! }),
      ]),
      confirmLabel: t('backup.confirmation.newDirectoryAction'),
      icon: 'folder-plus',
    });
    if (!isConfirmed) return;
  }
  const address = { target: 'drive', location, name: directory.name } as const;
  if (!(await confirmBackup(host, address, removedItemCount))) return;
  if (location.volumeId !== null)
    void settings.updateOptimistically(addBackupLocation(vaultId, location));
  startOperation(host, { kind: 'driveBackup', location, directoryName: directory.name });
}

/** Always asks for the directory: a known one is updated from its own row. */
export async function startDriveBackup(
  host: SessionFlowHost,
  volumeId: string | null,
): Promise<void> {
  const location = await requestDirectory(host, volumeId);
  if (location) await backUpToLocation(host, location);
}

export async function startFileBackup(
  host: SessionFlowHost,
  grantedLocation?: StorageLocation | null,
): Promise<void> {
  const location = grantedLocation ?? (await requestDirectory(host, null));
  if (location && (await confirmBackup(host, { target: 'file', location, name: null })))
    startOperation(host, { kind: 'fileBackup', location });
}

export async function startVerification(host: SessionFlowHost): Promise<void> {
  const source = await chooseBackup(
    host,
    t('backup.actions.verifyBackup'),
    (location, references) => recordAbsentBackups(host.session, location, references),
  );
  if (source) await verifySource(host, source);
}

/** Closes `source`. */
export async function verifySource(host: SessionFlowHost, source: BackupSource): Promise<void> {
  await runAndClose(source, async () => {
    let backup: UnlockedBackup | undefined;
    const password = await host.sheets.promptText({
      title: t('backup.actions.verifyBackup'),
      message: (await hasEarlierPassword(host.session, source))
        ? t('backup.verification.earlierPassword')
        : t('backup.verification.passwordReason'),
      label: t('common.password'),
      submitLabel: t('backup.actions.verify'),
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
    title: t('backup.targets.confirmPhoneTitle'),
    message: getPhoneStorageWarning(),
    confirmLabel: t('common.restore'),
    icon: 'smartphone',
  });
  if (!isConfirmed) return;
  const location = host.platform.volumeMonitor.getPhoneLocation(getPhoneStorageLabel());
  startOperation(host, { kind: 'restore', location });
}

export async function confirmPromotion({
  session,
  sheets,
  showToast,
}: SessionFlowHost): Promise<void> {
  const hasNewerCopy = getOtherCopiesStore(session)
    .getState()
    .some((copy) => copy.isNewer);
  const isConfirmed = await sheets.confirmAction({
    title: t('backup.promotion.title'),
    message: joinSentences([
      hasNewerCopy && t('backup.otherCopies.newerExists'),
      t('backup.promotion.message'),
    ]),
    confirmLabel: t('backup.promotion.confirm'),
    icon: 'edit-3',
  });
  if (!isConfirmed) return;
  await promoteBackup(session.vault, await getOwnAddress(session));
  showToast(t('backup.promotion.done'));
}
