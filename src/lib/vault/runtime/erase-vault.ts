import { StorageError } from '../../../ports/storage-error';
import type { VaultStorage, WritableFile } from '../../../ports/vault-storage';
import { runAndClose } from '../../byte-io';
import { getReplicaPaths, isReplicaEntry } from '../format/header/key-replica';
import { readHeader } from '../format/header/read-header';
import { decodeStatusBlock, encodeStatusBlock } from '../format/header/status-block';
import type { VaultEnvironment } from '../format/vault-environment';
import {
  BLOBS_DIRECTORY,
  BLOCK_BYTES,
  deleteOptionalFile,
  HEADER_FILE,
  ignoreStorageError,
  isOverflowDirectory,
  KEY_RECORD_FILES,
  parseBlobEntry,
  readFileStart,
  SLOT_FILES,
  writeZeros,
} from '../format/vault-files';
import { VaultError } from '../model/vault-error';

export const ERASE_REASONS = ['failedAttempts', 'deletion'] as const;
export type EraseReason = (typeof ERASE_REASONS)[number];

/** The `failedAttempts` of the blocks that a deletion writes, so that any phone can report it. */
const DELETION_MARKER = 0xffff_ffff;

/** Called once the state is `erasing` and before the erase continues, to delete the phone's data. */
export type EraseListener = (vaultId: string, reason: EraseReason) => Promise<void> | void;

/** Leaves foreign files, and the directories that hold them. Returns whether nothing remains. */
export async function deleteBlobDirectory(
  storage: VaultStorage,
  directoryPath: string,
): Promise<boolean> {
  const entries = await ignoreStorageError(storage.listFiles(directoryPath), 'notFound');
  if (!entries) return true;
  let isEmpty = true;
  for (const entry of entries) {
    const path = `${directoryPath}/${entry.name}`;
    if (parseBlobEntry(entry) || isReplicaEntry(entry)) await deleteOptionalFile(storage, path);
    else if (!isOverflowDirectory(entry) || !(await deleteBlobDirectory(storage, path))) {
      isEmpty = false;
    }
  }
  await storage.syncDirectory(directoryPath);
  if (isEmpty) await storage.deleteFile(directoryPath);
  return isEmpty;
}

/** Deletes the captures of `vaultId` that await its drive. */
export async function deleteStagedItems(
  stagingStorage: VaultStorage,
  vaultId: string,
): Promise<void> {
  await deleteBlobDirectory(stagingStorage, vaultId);
}

async function overwriteFile(
  storage: VaultStorage,
  path: string,
  write: (file: WritableFile) => Promise<void>,
): Promise<void> {
  const file = await ignoreStorageError(storage.openFile(path), 'notFound');
  if (file) await runAndClose(file, () => write(file).then(() => file.syncFile()));
}

/** Puts an `erasing` status block in place of each key record, starting with `firstPaths`. */
async function overwriteKeyRecords(
  { storage, sodium }: VaultEnvironment,
  vaultId: string,
  reason: EraseReason,
  firstPaths: readonly string[] = [],
): Promise<void> {
  const failedAttempts = reason === 'deletion' ? DELETION_MARKER : 0;
  const block = encodeStatusBlock(sodium, { state: 'erasing', vaultId, failedAttempts });
  const replicaPaths = getReplicaPaths(vaultId);
  for (const path of new Set([...firstPaths, ...replicaPaths, ...KEY_RECORD_FILES])) {
    const write = overwriteFile(storage, path, (file) => file.writeRange(0, block));
    // A replica that cannot be written must not protect the other keys. It is deleted with the blobs.
    await (replicaPaths.includes(path) ? ignoreStorageError(write, 'ioError', 'driveFull') : write);
  }
}

/** For a vault in the `erasing` state. */
export async function readEraseReason({ storage, sodium }: VaultEnvironment): Promise<EraseReason> {
  for (const path of KEY_RECORD_FILES) {
    const bytes = await readFileStart(storage, path, 2 * BLOCK_BYTES);
    if (!bytes) continue;
    // Only a wrong password writes `erasing` to the header's own status block.
    const status = path === HEADER_FILE && decodeStatusBlock(sodium, bytes.subarray(BLOCK_BYTES));
    if (status && status.state === 'erasing') break;
    const firstBlock = decodeStatusBlock(sodium, bytes.subarray(0, BLOCK_BYTES));
    if (firstBlock?.failedAttempts === DELETION_MARKER) return 'deletion';
  }
  return 'failedAttempts';
}

/** Completes the erase of a vault in the `erasing` state. Does nothing in any other state. */
export async function resumeErase(
  environment: VaultEnvironment,
  onErase?: EraseListener,
): Promise<void> {
  const { storage } = environment;
  const header = await readHeader(environment);
  if (header.state !== 'erasing') return;
  const reason = await readEraseReason(environment);
  await onErase?.(header.vaultId, reason);

  // Every key goes before the slots, which can take seconds to overwrite.
  await overwriteKeyRecords(environment, header.vaultId, reason);
  for (const path of SLOT_FILES) {
    await overwriteFile(storage, path, (file) => writeZeros(file, BLOCK_BYTES, file.sizeBytes));
  }
  await deleteBlobDirectory(storage, BLOBS_DIRECTORY);
  for (const path of [...SLOT_FILES, HEADER_FILE]) {
    await storage.syncDirectory('');
    await deleteOptionalFile(storage, path);
  }
  await storage.syncDirectory('');
}

/**
 * Deletes the closed vault `vaultId`, whose password the caller has verified. It takes effect when
 * the last key record is overwritten: until then the vault opens whole, and afterwards its state is
 * `erasing`, whatever its `eraseThreshold` was.
 */
export async function deleteVault(
  environment: VaultEnvironment,
  vaultId: string,
  onErase?: EraseListener,
): Promise<void> {
  const header = await readHeader(environment);
  if (header.state !== 'ready' || header.keyRecord.vaultId !== vaultId) {
    throw new VaultError('noVault', `directory does not hold vaultId ${vaultId}`);
  }
  // Outdated records first, so that an interruption never leaves an earlier password in force.
  await overwriteKeyRecords(environment, vaultId, 'deletion', header.outdatedFiles);
  await resumeErase(environment, onErase);
  // A worn-out drive can acknowledge writes and discard them.
  const { state } = await readHeader(environment);
  if (state !== 'absent') throw new StorageError('ioError', `state is ${state} after the deletion`);
}
