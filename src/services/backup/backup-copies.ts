import { runAndClose } from '../../lib/byte-io';
import { createErrorRecorder } from '../../lib/error-log';
import {
  BackupError,
  findOwnRecord,
  findVaultPath,
  isVaultError,
  listVaultDirectories,
  openBackup,
  type BackupRecord,
  type DestinationAddress,
  type VaultIndex,
} from '../../lib/vault';
import { defineSessionState } from '../session/session-state';
import type { VaultSession } from '../session/vault-session';
import { createStore, type ReadonlyStore } from '../store';
import { getBackupAddress, type BackupSource } from './backup-sources';

/** Another backup of the open vault, in a directory beside it. */
export interface BackupCopy {
  readonly directoryName: string | null;
  readonly record: BackupRecord;
  readonly isNewer: boolean;
}

/** Where the backup that is open in `session` is. Undefined for a file from the system's picker. */
export async function getOwnAddress({
  source,
}: VaultSession): Promise<DestinationAddress | undefined> {
  const { reference }: Partial<BackupSource> = source;
  if (reference) return getBackupAddress(reference, []);
  if (!source.location) return undefined;
  const { directoryName, ...location } = source.location;
  const name = directoryName ?? ((await findVaultPath(source.storage)) || null);
  return { target: 'drive', location, name };
}

/** The clock decides only between histories that have diverged. */
function isNewerBackup(index: VaultIndex, otherIndex: VaultIndex): boolean {
  const descendsFrom = ({ backups }: VaultIndex, { properties }: VaultIndex): boolean =>
    backups.some(({ id }) => id === properties.lastBackupId);
  if (descendsFrom(index, otherIndex)) return true;
  const getCreatedAt = (backupIndex: VaultIndex): string =>
    findOwnRecord(backupIndex)?.createdAt ?? '';
  return !descendsFrom(otherIndex, index) && getCreatedAt(index) > getCreatedAt(otherIndex);
}

/** Newest first. */
async function listOtherCopies(session: VaultSession): Promise<BackupCopy[]> {
  const { vault, source, platform } = session;
  if (!source.location) return [];
  const ownName = (await getOwnAddress(session))?.name;
  const directories = await listVaultDirectories(
    platform.volumeMonitor.openStorage(source.location),
  );
  const copies: BackupCopy[] = [];
  for (const { name, storage } of directories.filter(({ name }) => name !== ownName)) {
    const backup = await openBackup(vault, storage, null).catch((error: unknown) => {
      if (error instanceof BackupError || isVaultError(error)) return null;
      throw error;
    });
    // The history is complete in the first state of the index.
    const index = backup && (await runAndClose(backup, () => Promise.resolve(backup.getIndex())));
    const record = index && findOwnRecord(index);
    if (record)
      copies.push({ directoryName: name, record, isNewer: isNewerBackup(index, vault.getIndex()) });
  }
  return copies.sort((left, right) => (left.record.createdAt < right.record.createdAt ? 1 : -1));
}

/** Empty until the drive has been searched. */
export const getOtherCopiesStore = defineSessionState(
  (session): ReadonlyStore<readonly BackupCopy[]> => {
    const store = createStore<readonly BackupCopy[]>([]);
    listOtherCopies(session).then(store.setState, createErrorRecorder('listOtherCopies'));
    return store;
  },
);
