import type { VaultStorage } from '../../../ports/vault-storage';
import { runAndClose } from '../../byte-io';
import { encodeKeyRecord } from '../format/header/key-record';
import type { Credential } from '../format/header/key-wrapping';
import { HEADER_FILE, ignoreStorageError } from '../format/vault-files';
import { checkVault, type CheckMode, type CheckOptions } from '../maintenance/check-vault';
import { createPhaseContext, type TaskContext } from '../maintenance/task-context';
import type { BackupRecord, DestinationAddress, DestinationRecord, Item } from '../model/entities';
import { isVaultError } from '../model/vault-error';
import { getVaultCore } from '../runtime/core-registry';
import { unlockVault } from '../runtime/unlock-vault';
import type { Vault } from '../runtime/vault';
import { BackupError } from './backup-error';
import { finishRecord } from './backup-history';
import { getVerifyError, NO_FINDINGS, type BackupResult } from './backup-result';
import {
  recordFailure,
  recordVerification,
  type DestinationKey,
  type VerificationEvidence,
} from './destination-records';

export async function isCacheBypassed(storage: VaultStorage): Promise<boolean> {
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

async function checkBackup(
  backup: Vault,
  mode: CheckMode,
  options: CheckOptions,
): Promise<BackupResult> {
  await backup.waitUntilIdle();
  const { itemCount, isIndexLost, damagedFiles, damagedItems } = await checkVault(
    backup,
    mode,
    options,
  );
  const fileError = damagedFiles.length > 0 ? 'damagedFile' : null;
  return {
    ...NO_FINDINGS,
    operation: 'backup',
    itemCount,
    folders: backup.getIndex().folders,
    structureError: isIndexLost ? 'damagedIndex' : fileError,
    damagedFiles,
    damagedItems,
  };
}

/** What `result` proves about the backup whose items `getItem` returns. */
export function toEvidence(
  result: BackupResult,
  { getItem }: { readonly getItem: (itemId: string) => Item | undefined },
): Pick<VerificationEvidence, 'itemCount' | 'verifyError' | 'holdsItem'> {
  const damagedIds = new Set(result.damagedItems.map(({ id }) => id));
  return {
    itemCount: result.itemCount,
    verifyError: getVerifyError(result),
    holdsItem: ({ id, contentHash }) =>
      result.structureError === null &&
      getItem(id)?.contentHash === contentHash &&
      !damagedIds.has(id),
  };
}

/**
 * Decrypts all of an earlier backup, and records the result in `vault`. `backup` is from
 * `openBackup`, or is `vault` itself. Writes nothing to the backup.
 */
export async function verifyBackup(
  vault: Vault,
  backup: Vault,
  options: CheckOptions,
  address?: DestinationAddress,
): Promise<BackupResult> {
  if (
    backup !== vault &&
    backup.getLoadState() !== 'damaged' &&
    !backup.getIndex().properties.isBackup
  ) {
    if (address) await recordFailure(vault, address, 'promoted');
    throw new BackupError('vaultIsNotBackup');
  }
  const result = await checkBackup(backup, 'full', options);
  const backupId = backup.getIndex().properties.lastBackupId;
  await vault.waitUntilIdle();
  if (backupId === null) {
    if (address) await recordFailure(vault, address, 'damagedIndex');
  } else if (vault.getLoadState() === 'loaded') {
    // A record that the history lacks must stay absent: it would allow overwriting that backup.
    const record = vault.getIndex().backups.find(({ id }) => id === backupId);
    await recordVerification(vault, {
      ...toEvidence(result, backup),
      address,
      backupId,
      previousBackupId: backupId,
      historyRecord: record && finishRecord(record, result),
    });
  }
  return { ...result, operation: 'verification' };
}

function encodeWrappedKey(vault: Vault): string {
  const { context, keyRecords } = getVaultCore(vault);
  const record = { ...keyRecords.getRecord(), sequence: 0, eraseThreshold: null };
  return context.sodium.encodeHex(encodeKeyRecord(context.sodium, record));
}

/** A backup that `record` has just written. */
export interface NewBackup extends DestinationKey {
  readonly record: BackupRecord;
  /** Null after a lock, which discards it. */
  readonly password: string | null;
}

/** `backup` is null if it did not open. */
export async function recordNewBackup(
  vault: Vault,
  { record, address, previousBackupId }: NewBackup,
  backup: Vault | null,
  result: BackupResult,
  pendingCheck: DestinationRecord['pendingCheck'] = null,
): Promise<void> {
  await recordVerification(vault, {
    ...toEvidence(result, backup ?? { getItem: () => undefined }),
    address,
    backupId: record.id,
    previousBackupId,
    historyRecord: finishRecord(record, result),
    pendingCheck,
  });
}

/**
 * Reopens a new backup in `storage`, checks it, and passes it to `completeVerification`, which
 * records the result. Without a password it is opened with the session's key, and must hold the very
 * key record that the password was checked against. `storage` is null for a file that is no archive.
 */
export async function verifyNewBackup(
  vault: Vault,
  storage: VaultStorage | null,
  newBackup: NewBackup,
  mode: CheckMode,
  context: TaskContext,
  completeVerification: (backup: Vault, result: BackupResult) => Promise<BackupResult>,
): Promise<BackupResult> {
  const { record, password } = newBackup;
  async function recordUnopenable(): Promise<BackupResult> {
    const result: BackupResult = {
      ...NO_FINDINGS,
      operation: 'backup',
      itemCount: record.itemCount,
      folders: [],
      structureError: 'unopenable',
    };
    await recordNewBackup(vault, newBackup, null, result);
    return result;
  }

  if (!storage) return recordUnopenable();
  const backup = await openBackup(vault, storage, password).catch((error: unknown) => {
    if (error instanceof BackupError) return null;
    if (isVaultError(error, 'wrongPassword', 'keyRecordsLost', 'noVault')) return null;
    throw error;
  });
  if (!backup) return recordUnopenable();

  return runAndClose(backup, async () => {
    if (password === null && encodeWrappedKey(backup) !== encodeWrappedKey(vault))
      return recordUnopenable();
    const result = await checkBackup(backup, mode, createPhaseContext(context, 'verifyingBackup'));
    const isCurrent =
      backup.getIndex().properties.lastBackupId === record.id &&
      result.itemCount === record.itemCount;
    return completeVerification(backup, {
      ...result,
      structureError: isCurrent ? result.structureError : 'damagedIndex',
      isCacheBypassed: await isCacheBypassed(storage),
    });
  });
}
