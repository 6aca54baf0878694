// A fourth copy of the key record, among the blobs. The other three lie close together, around the
// status block that every unlock writes, so one lost flash block can take them all.
import type { DirectoryEntry, VaultStorage, WritableFile } from '../../../../ports/vault-storage';
import { runAndClose } from '../../../byte-io';
import { renameFileDurably } from '../../../durable-rename';
import { splitPath } from '../../../storage-path';
import { UUID_PATTERN } from '../crypto/uuid';
import type { VaultEnvironment } from '../vault-environment';
import {
  BLOBS_DIRECTORY,
  BLOCK_BYTES,
  deleteOptionalFile,
  ignoreStorageError,
  listOptionalDirectory,
  readFileStart,
} from '../vault-files';
import { decodeKeyRecord, encodeKeyRecord, type KeyRecord } from './key-record';
import { writeBlock, writeKeyRecord } from './write-header';

/** Orphan cleanup must not see the temporary name: after a torn rename, both share a cluster. */
export function getReplicaPaths(vaultId: string): readonly [path: string, temporaryPath: string] {
  return [`${BLOBS_DIRECTORY}/${vaultId}.key`, `${BLOBS_DIRECTORY}/${vaultId}.new`];
}

export function isReplicaEntry({ name, isDirectory }: DirectoryEntry): boolean {
  return !isDirectory && UUID_PATTERN.test(/^(.*)\.(?:key|new)$/.exec(name)?.[1] ?? '');
}

async function zeroBlock(file: WritableFile): Promise<void> {
  await file.writeRange(0, new Uint8Array(BLOCK_BYTES));
  await file.syncFile();
}

/** Neither name may exist. */
export async function createReplica(
  environment: VaultEnvironment,
  record: KeyRecord,
): Promise<void> {
  const { storage } = environment;
  const [path, temporaryPath] = getReplicaPaths(record.vaultId);
  // Writing in place is safe only if the file has its cluster before its name. The key follows the
  // rename, because fsck moves a torn file to where no password change reaches it.
  await runAndClose(await storage.writeTempFile(temporaryPath), zeroBlock);
  await renameFileDurably(storage, temporaryPath, splitPath(path).name);
  await storage.syncDirectory(BLOBS_DIRECTORY);
  await writeKeyRecord(environment, record, [path]);
}

export async function deleteReplica(storage: VaultStorage, vaultId: string): Promise<void> {
  for (const path of getReplicaPaths(vaultId)) {
    // A deleted file keeps its content.
    const overwrite = storage.openFile(path).then((file) => runAndClose(file, zeroBlock));
    await ignoreStorageError(overwrite, 'notFound', 'ioError', 'driveFull');
    if (await deleteOptionalFile(storage, path)) await storage.syncDirectory(BLOBS_DIRECTORY);
  }
}

/**
 * Makes an existing replica equal to `record`, and deletes an unfinished one. Returns whether there
 * is a replica.
 */
export async function updateReplica(
  environment: VaultEnvironment,
  record: KeyRecord,
): Promise<boolean> {
  const { storage, sodium } = environment;
  const [path, temporaryPath] = getReplicaPaths(record.vaultId);
  const expectedBlock = encodeKeyRecord(sodium, record);
  const block = await readFileStart(storage, path, BLOCK_BYTES);
  // Android lists the whole directory to confirm that a file is missing, so that lookup is spared.
  if (block && sodium.encodeHex(block) === sodium.encodeHex(expectedBlock)) return true;
  const temporaryBlock = await readFileStart(storage, temporaryPath, BLOCK_BYTES);
  if (!block?.length) {
    if (block ?? temporaryBlock) await deleteReplica(storage, record.vaultId);
    return false;
  }
  if (temporaryBlock?.length) await writeBlock(environment, temporaryPath, 0, expectedBlock);
  await writeBlock(environment, path, 0, expectedBlock);
  return true;
}

/** For a vault with no other key record. `vaultId` is that of its status block, if that is valid. */
export async function findReplica(
  { storage, sodium }: VaultEnvironment,
  vaultId: string | undefined,
): Promise<KeyRecord | null> {
  for (const { name } of (await listOptionalDirectory(storage, BLOBS_DIRECTORY)).filter(
    isReplicaEntry,
  )) {
    const path = `${BLOBS_DIRECTORY}/${name}`;
    const block = await readFileStart(storage, path, BLOCK_BYTES);
    const record = block && decodeKeyRecord(sodium, block);
    if (record && path === getReplicaPaths(vaultId ?? record.vaultId)[0]) return record;
  }
  return null;
}
