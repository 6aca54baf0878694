import { runAndClose } from '../../lib/byte-io';
import { formatCount } from '../../lib/text/format';
import {
  HEADER_FILE,
  ignoreStorageError,
  isVaultError,
  unlockVault,
  type Credential,
  type Item,
  type Vault,
} from '../../lib/vault';
import type { BackupRecord } from '../../lib/vault/model/entities';
import { encodeKeyRecord } from '../../lib/vault/format/header/key-record';
import type { VaultStorage } from '../../ports/vault-storage';
import { checkVault } from '../check/check-vault';
import { UserFacingError } from '../../messages/error-message';
import type { OperationContext } from '../session/vault-session';
import { findOwnRecord, finishRecord, saveRecord } from './backup-history';
import { getVerifyError, type BackupResult } from './backup-result';
import { createPhaseContext } from './operation-phase';

const INDEX_PROBLEM = 'The list of items in the backup is damaged.';
const CACHE_NOTE =
  'The destination itself could not be re-read, so the check may have used a cache. To be sure of a drive, plug it in again and verify the backup.';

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

/** Writes nothing, and counts no attempt. Without `password`, it uses the key of `vault`. */
export function openBackup(
  vault: Vault,
  storage: VaultStorage,
  password: string | null,
): Promise<Vault> {
  const { sodium, limits } = vault.core.context;
  const unlockBackup = (credential: Credential): Promise<Vault> =>
    unlockVault({ storage, sodium, limits }, credential, { isReadOnly: true });
  return password === null
    ? vault.runWithMasterKey((masterKey) => unlockBackup({ masterKey }))
    : unlockBackup({ password });
}

async function checkBackup(backup: Vault, context: OperationContext): Promise<Verification> {
  await backup.waitUntilIdle();
  const report = await checkVault(backup, 'full', createPhaseContext(context, 'verifyingBackup'));
  const [damagedFile] = report.damagedFiles;
  const fileProblem = damagedFile ? `The file "${damagedFile}" in the backup is damaged.` : null;
  return {
    ...report,
    operation: 'backup',
    folders: backup.getIndex().folders,
    problem: report.isIndexLost ? INDEX_PROBLEM : fileProblem,
    notes: [],
  };
}

/** Verifies an earlier backup, and updates its result in the history of `vault`. */
export async function verifyPastBackup(
  vault: Vault,
  backup: Vault,
  context: OperationContext,
): Promise<BackupResult> {
  if (
    backup !== vault &&
    backup.getLoadState() !== 'damaged' &&
    !backup.getIndex().properties.isBackup
  ) {
    throw new UserFacingError('This is a vault, not a backup.');
  }
  const result = await checkBackup(backup, context);
  const backupId = findOwnRecord(backup.getIndex())?.id;
  // A record that the history lacks must stay absent: it would allow overwriting that backup.
  const record = vault.getIndex().backups.find(({ id }) => id === backupId);
  if (record) await saveRecord(vault, finishRecord(record, getVerifyError(result)));
  const isReplaceable = backup !== vault && getVerifyError(result) !== null;
  return isReplaceable
    ? { ...result, notes: ['Back up again to replace what is damaged.'] }
    : result;
}

function encodeWrappedKey({ core: { context, keyRecords } }: Vault): string {
  return context.sodium.encodeHex(
    encodeKeyRecord(context.sodium, {
      ...keyRecords.getRecord(),
      sequence: 0,
      eraseThreshold: null,
    }),
  );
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
  context: OperationContext,
): Promise<Verification> {
  const backup = await openBackup(vault, storage, password).catch((error: unknown) => {
    if (isVaultError(error, 'wrongPassword', 'keyRecordsLost', 'noVault')) return null;
    throw error;
  });
  if (!backup) return createUnopenableResult(record);

  return runAndClose(backup, async () => {
    if (password === null && encodeWrappedKey(backup) !== encodeWrappedKey(vault))
      return createUnopenableResult(record);
    const result = await checkBackup(backup, context);
    const isCurrent =
      backup.getIndex().properties.lastBackupId === record.id &&
      result.itemCount === record.itemCount;
    return {
      ...result,
      problem: isCurrent ? result.problem : INDEX_PROBLEM,
      notes: (await isCacheBypassed(storage)) ? [] : [CACHE_NOTE],
    };
  });
}

export function createUnopenableResult({ itemCount }: BackupRecord): Verification {
  return {
    operation: 'backup',
    itemCount,
    folders: [],
    problem: 'The backup does not open with your password. The destination may be faulty.',
    damagedItems: [],
    damagedThumbnailItems: [],
    notes: [],
  };
}

/** Tells damage in the vault, which no further backup can fix, from a faulty destination. */
export function describeFailureCauses(damagedCount: number, sourceDamageCount: number): string[] {
  const notes: string[] = [];
  if (sourceDamageCount > 0) {
    notes.push(
      `${formatCount(sourceDamageCount, 'item is', 'items are')} damaged in the vault itself. Keep your earlier backups, and use Check vault to repair from one.`,
    );
  }
  if (damagedCount > sourceDamageCount) {
    notes.push(
      'The destination did not keep what was written. Back up again, and replace the drive if this happens again.',
    );
  }
  return notes;
}
