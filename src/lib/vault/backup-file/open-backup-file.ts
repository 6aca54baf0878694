import type { SodiumApi } from '../../../ports/sodium-api';
import { isStorageError, StorageError } from '../../../ports/storage-error';
import type { DirectoryEntry, ReadableFile, VaultStorage } from '../../../ports/vault-storage';
import { splitPath } from '../../storage-path';
import { VaultError } from '../model/vault-error';
import { findEntries } from './find-entries';
import { joinParts, type BackupFilePart } from './part-reader';
import { getEntryBytes, TAR_BLOCK_BYTES, TAR_END_BYTES, type LocatedEntry } from './tar-blocks';

/** The only entry names that are used. Captures the path within the vault. */
const ENTRY_NAME_PATTERN =
  /^(?:\.\/)?(?:vault\/)?(header|index-[01]|blobs\/(?:[0-9a-f-]{36}\/)?[0-9a-f-]{36}\.(?:bin|tmp))$/;

export interface BackupFile {
  /** Read-only, and rooted at the directory that holds `header`. */
  readonly storage: VaultStorage;
  /** The file ends early, or lacks a part. */
  readonly isIncomplete: boolean;
  /** More follows the end of the archive, such as the zeros of writes that were never synced. */
  readonly hasTrailingBytes: boolean;
  readonly close: () => Promise<void>;
}

interface ArchivedFile extends DirectoryEntry {
  readonly offset: number;
}

function createArchiveStorage(
  archive: ReadableFile,
  entries: readonly LocatedEntry[],
): VaultStorage {
  const directories = new Map<string, Map<string, ArchivedFile>>();
  function addFile(path: string, isDirectory: boolean, offset = 0, sizeBytes = 0): void {
    const { parentPath: directoryPath, name } = splitPath(path);
    if (!directories.has(directoryPath)) {
      directories.set(directoryPath, new Map());
      if (directoryPath) addFile(directoryPath, true);
    }
    directories.get(directoryPath)!.set(name, { name, isDirectory, sizeBytes, offset });
  }
  for (const { name, sizeBytes, headerOffset } of entries) {
    const path = ENTRY_NAME_PATTERN.exec(name)?.[1];
    const offset = headerOffset + TAR_BLOCK_BYTES;
    if (path && offset < archive.sizeBytes)
      addFile(path, false, offset, Math.min(sizeBytes, archive.sizeBytes - offset));
  }
  if (directories.size === 0) throw new VaultError('noVault', 'file has no tar entry of a vault');

  const rejectMissing = (path: string): Promise<never> =>
    Promise.reject(new StorageError('notFound', `${path} is not in the backup file`));
  const rejectWrite = (): Promise<never> =>
    Promise.reject(new StorageError('readOnly', 'a backup file is read-only'));

  return {
    listFiles(path) {
      const files = directories.get(path);
      return files ? Promise.resolve([...files.values()]) : rejectMissing(path);
    },
    readFile(path) {
      const { parentPath: directoryPath, name } = splitPath(path);
      const file = directories.get(directoryPath)?.get(name);
      if (!file || file.isDirectory) return rejectMissing(path);
      return Promise.resolve({
        sizeBytes: file.sizeBytes,
        isCacheBypassed: archive.isCacheBypassed,
        readRange: (offset, target) =>
          archive.readRange(
            file.offset + offset,
            target.subarray(0, Math.max(0, file.sizeBytes - offset)),
          ),
        close: () => Promise.resolve(),
      });
    },
    writeTempFile: rejectWrite,
    openFile: rejectWrite,
    renameFile: rejectWrite,
    deleteFile: rejectWrite,
    createDirectory: rejectWrite,
    getFreeSpace: () => Promise.resolve(0),
    syncDirectory: () => Promise.resolve(),
  };
}

/** An unreadable range is passed over as a damaged one is, unless no entry can be read at all. */
async function findReadableEntries(
  sodium: SodiumApi,
  archive: ReadableFile,
  signal: AbortSignal | undefined,
): Promise<LocatedEntry[]> {
  let ioError: StorageError | undefined;
  const readRange: ReadableFile['readRange'] = (offset, target) =>
    archive.readRange(offset, target).catch((error: unknown) => {
      if (!isStorageError(error, 'ioError')) throw error;
      ioError = error;
      return target.fill(0).length;
    });
  const entries = await findEntries(sodium, { ...archive, readRange }, signal);
  if (ioError && entries.length === 0) throw ioError;
  return entries;
}

/** Opens a backup file in place. Rejects with `noVault` if `parts` are not one. */
export async function openBackupFile(
  sodium: SodiumApi,
  parts: readonly BackupFilePart[],
  signal?: AbortSignal,
): Promise<BackupFile> {
  const archive = await joinParts(parts);
  try {
    const entries = await findReadableEntries(sodium, archive, signal);
    const storage = createArchiveStorage(archive, entries);
    const lastEntry = entries[entries.length - 1]!;
    const expectedBytes = lastEntry.headerOffset + getEntryBytes(lastEntry) + TAR_END_BYTES;
    return {
      storage,
      isIncomplete: archive.hasGap || archive.sizeBytes < expectedBytes,
      hasTrailingBytes: archive.sizeBytes > expectedBytes,
      close: () => archive.close(),
    };
  } catch (error) {
    await archive.close();
    throw error;
  }
}

/** The parts with `names` in the root of `storage`, read past the page cache where possible. */
export function getStoredParts(storage: VaultStorage, names: readonly string[]): BackupFilePart[] {
  return names.map((name) => ({
    name,
    openPart: () => storage.readFile(name, { bypassCache: true }),
  }));
}
