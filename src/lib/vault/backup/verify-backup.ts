import type { VaultStorage } from '../../../ports/vault-storage';
import { runAndClose } from '../../byte-io';
import { encodeKeyRecord } from '../format/header/key-record';
import type { Credential } from '../format/header/key-wrapping';
import { HEADER_FILE, ignoreStorageError } from '../format/vault-files';
import { checkVault, type CheckOptions } from '../maintenance/check-vault';
import { createPhaseContext, type TaskContext } from '../maintenance/task-context';
import type { BackupRecord, Item } from '../model/entities';
import { isVaultError } from '../model/vault-error';
import { getVaultCore } from '../runtime/core-registry';
import { unlockVault } from '../runtime/unlock-vault';
import type { Vault } from '../runtime/vault';
import { BackupError } from './backup-error';
import { findOwnRecord, finishRecord, saveRecord } from './backup-history';
import { NO_FINDINGS, type BackupResult } from './backup-result';

export interface Verification extends BackupResult {
  /** Thumbnails can be made again, so they do not fail a backup. */
  readonly damagedThumbnailItems: readonly Item[];
}

async function isCacheBypassed(storage: VaultStorage): Promise<boolean> {
  const header = await ignoreStorageError(
    storage.readFile(HEADER_FILE, { bypassCache: true }),
    'notFound',
    'ioError',
  );
  await header?.close();
  return header?.isCacheBypassed ?? true;
}

/**
 * Opens a backup of `vault` view-only: with `password`, or else with the key of `vault`. Writes
 * nothing, and counts no attempt. The caller closes it.
 */
export function openBackup(
  vault: Vault,
  storage: VaultStorage,
  password: string | null,
): Promise<Vault> {
  const { sodium, limits, indexSchema } = getVaultCore(vault).context;
  const unlockBackup = (credential: Credential): Promise<Vault> =>
    unlockVault({ storage, sodium, limits, indexSchema }, credential, { isReadOnly: true });
  if (password !== null) return unlockBackup({ password });
  return vault
    .runWithMasterKey((masterKey) => unlockBackup({ masterKey }))
    .catch((error: unknown) => {
      throw isVaultError(error, 'wrongPassword') ? new BackupError('backupOfOtherVault') : error;
    });
}

async function checkBackup(backup: Vault, options: CheckOptions): Promise<Verification> {
  await backup.waitUntilIdle();
  const { itemCount, isIndexLost, damagedFiles, damagedItems, damagedThumbnailItems } =
    await checkVault(backup, 'full', options);
  const fileError = damagedFiles.length > 0 ? 'damagedFile' : null;
  return {
    ...NO_FINDINGS,
    operation: 'backup',
    itemCount,
    folders: backup.getIndex().folders,
    structureError: isIndexLost ? 'damagedIndex' : fileError,
    damagedFiles,
    damagedItems,
    damagedThumbnailItems,
  };
}

/**
 * Decrypts all of an earlier backup, and updates its result in the history of `vault`. `backup` is
 * from `openBackup`, or is `vault` itself. Writes nothing to the backup.
 */
export async function verifyBackup(
  vault: Vault,
  backup: Vault,
  options: CheckOptions,
): Promise<BackupResult> {
  if (
    backup !== vault &&
    backup.getLoadState() !== 'damaged' &&
    !backup.getIndex().properties.isBackup
  ) {
    throw new BackupError('vaultIsNotBackup');
  }
  const result = await checkBackup(backup, options);
  const backupId = findOwnRecord(backup.getIndex())?.id;
  await vault.waitUntilIdle();
  // A record that the history lacks must stay absent: it would allow overwriting that backup.
  const record = vault.getIndex().backups.find(({ id }) => id === backupId);
  if (record) await saveRecord(vault, finishRecord(record, result));
  return { ...result, operation: 'verification' };
}

function encodeWrappedKey(vault: Vault): string {
  const { context, keyRecords } = getVaultCore(vault);
  const record = { ...keyRecords.getRecord(), sequence: 0, eraseThreshold: null };
  return context.sodium.encodeHex(encodeKeyRecord(context.sodium, record));
}

/**
 * Reopens the backup that `record` has just written, and decrypts all of it. Writes nothing.
 * `password` is null after a lock, which discards it. The backup is then opened with the session's
 * key, and must hold the very key record that the password was checked against.
 */
export async function verifyNewBackup(
  vault: Vault,
  storage: VaultStorage,
  record: BackupRecord,
  password: string | null,
  context: TaskContext,
): Promise<Verification> {
  const backup = await openBackup(vault, storage, password).catch((error: unknown) => {
    if (error instanceof BackupError) return null;
    if (isVaultError(error, 'wrongPassword', 'keyRecordsLost', 'noVault')) return null;
    throw error;
  });
  if (!backup) return createUnopenableResult(record);

  return runAndClose(backup, async () => {
    if (password === null && encodeWrappedKey(backup) !== encodeWrappedKey(vault))
      return createUnopenableResult(record);
    const result = await checkBackup(backup, createPhaseContext(context, 'verifyingBackup'));
    const isCurrent =
      backup.getIndex().properties.lastBackupId === record.id &&
      result.itemCount === record.itemCount;
    return {
      ...result,
      structureError: isCurrent ? result.structureError : 'damagedIndex',
      isCacheBypassed: await isCacheBypassed(storage),
    };
  });
}

export function createUnopenableResult({ itemCount }: BackupRecord): Verification {
  return {
    ...NO_FINDINGS,
    operation: 'backup',
    itemCount,
    folders: [],
    structureError: 'unopenable',
    damagedThumbnailItems: [],
  };
}
