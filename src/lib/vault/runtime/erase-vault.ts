import type { VaultStorage, WritableFile } from '../../../ports/vault-storage';
import { runAndClose } from '../../byte-io';
import { getReplicaPaths, isReplicaEntry } from '../format/header/key-replica';
import { readHeader } from '../format/header/read-header';
import { encodeStatusBlock } from '../format/header/status-block';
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
  SLOT_FILES,
  writeZeros,
} from '../format/vault-files';

/** Called before anything is overwritten, to delete the fingerprint key. */
export type EraseListener = (vaultId: string) => Promise<void> | void;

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

/** Completes the erase of a vault in the `erasing` state. Does nothing in any other state. */
export async function resumeErase(
  environment: VaultEnvironment,
  onErase?: EraseListener,
): Promise<void> {
  const { storage, sodium } = environment;
  const header = await readHeader(environment);
  if (header.state !== 'erasing') return;
  await onErase?.(header.vaultId);

  const eraseBlock = encodeStatusBlock(sodium, { ...header, failedAttempts: 0 });
  const overwriteFile = async (
    path: string,
    write: (file: WritableFile) => Promise<void>,
  ): Promise<void> => {
    const file = await ignoreStorageError(storage.openFile(path), 'notFound');
    if (file) await runAndClose(file, () => write(file).then(() => file.syncFile()));
  };
  // Every key goes before the slots, which can take seconds to overwrite.
  const writeEraseBlock = (file: WritableFile): Promise<void> => file.writeRange(0, eraseBlock);
  for (const path of getReplicaPaths(header.vaultId)) {
    // A replica that cannot be written must not protect the other keys. It is deleted below.
    await ignoreStorageError(overwriteFile(path, writeEraseBlock), 'ioError', 'driveFull');
  }
  for (const path of KEY_RECORD_FILES) await overwriteFile(path, writeEraseBlock);
  for (const path of SLOT_FILES) {
    await overwriteFile(path, (file) => writeZeros(file, BLOCK_BYTES, file.sizeBytes));
  }
  await deleteBlobDirectory(storage, BLOBS_DIRECTORY);
  for (const path of [...SLOT_FILES, HEADER_FILE]) {
    await storage.syncDirectory('');
    await deleteOptionalFile(storage, path);
  }
  await storage.syncDirectory('');
}
