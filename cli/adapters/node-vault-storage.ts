import { existsSync, lstatSync, renameSync, statSync } from 'node:fs';
import * as fs from 'node:fs/promises';
import { dirname, join, resolve, sep } from 'node:path';
import { ignoreExpectedError } from '../../src/lib/error-log';
import { StorageError } from '../../src/ports/storage-error';
import type { DirectoryEntry, VaultStorage, WritableFile } from '../../src/ports/vault-storage';
import { createDirectFileOpener } from './node-direct-file';
import { openNodeFile, toStorageError, type FileOperationRunner } from './node-file';

/** Windows, and some FUSE and network file systems, cannot sync a directory. */
const UNSUPPORTED_SYNC_CODES = ['EINVAL', 'EISDIR', 'ENOSYS', 'ENOTSUP', 'EPERM'];

function checkSegment(segment: string): string {
  if (segment === '..' || segment.includes('/') || segment.includes(sep)) {
    throw new StorageError('ioError', `path segment ${JSON.stringify(segment)} is not a file name`);
  }
  return segment;
}

async function syncDirectory(path: string): Promise<void> {
  try {
    const handle = await fs.open(path, 'r');
    await handle.sync().finally(() => handle.close());
  } catch (error) {
    if (!UNSUPPORTED_SYNC_CODES.includes((error as NodeJS.ErrnoException).code ?? '')) throw error;
  }
}

/** Null if the entry has been deleted since the listing. One unreadable file does not fail it. */
function describeEntry(directory: string, name: string): DirectoryEntry | null {
  try {
    // For thousands of entries, the thread pool would cost several times the system calls.
    const stats = lstatSync(join(directory, name), { throwIfNoEntry: false });
    if (!stats) return null;
    const isDirectory = stats.isDirectory();
    return { name, isDirectory, sizeBytes: isDirectory ? 0 : stats.size };
  } catch (error) {
    if (toStorageError(error).code !== 'ioError') throw error;
    return { name, isDirectory: false, sizeBytes: 0 };
  }
}

/** `directory` need not exist before `createDirectory('')`. */
export function createNodeVaultStorage(directory: string): VaultStorage {
  const root = resolve(directory);
  let deviceId = existsSync(root) ? statSync(root).dev : null;

  const resolvePath = (path: string): string => join(root, ...path.split('/').map(checkSegment));

  /** An unmounted drive leaves either no root, or a mount point on another device. */
  async function throwIfRemoved(): Promise<void> {
    if (deviceId === null) return;
    const stats = await fs.stat(root).catch(ignoreExpectedError);
    if (stats?.dev !== deviceId) throw new StorageError('driveRemoved', `${root} is not mounted`);
  }

  const runOperation: FileOperationRunner = async (operation) => {
    try {
      return await operation();
    } catch (error) {
      await throwIfRemoved();
      throw toStorageError(error);
    }
  };

  const openDirectFile = createDirectFileOpener(runOperation);
  const openFile = (path: string, flags: string): WritableFile =>
    openNodeFile(resolvePath(path), flags, runOperation);

  return {
    listFiles: (directoryPath) =>
      runOperation(async () => {
        const path = resolvePath(directoryPath);
        const entries = (await fs.readdir(path)).flatMap((name) => describeEntry(path, name) ?? []);
        await throwIfRemoved();
        return entries;
      }),
    readFile: (path, options) =>
      runOperation(async () => {
        const directFile = options?.bypassCache ? await openDirectFile(resolvePath(path)) : null;
        return directFile ?? { ...openFile(path, 'r'), isCacheBypassed: false };
      }),
    writeTempFile: (path) => runOperation(() => openFile(path, 'wx+')),
    openFile: (path) => runOperation(() => openFile(path, 'r+')),
    renameFile: (path, newName) =>
      runOperation(() => {
        const oldPath = resolvePath(path);
        const newPath = join(dirname(oldPath), checkSegment(newName));
        // Node has no RENAME_NOREPLACE, and FAT has no hard links.
        if (lstatSync(newPath, { throwIfNoEntry: false }))
          throw new StorageError('alreadyExists', `${newPath} exists`);
        renameSync(oldPath, newPath);
      }),
    deleteFile: (path) =>
      runOperation(async () => {
        const absolutePath = resolvePath(path);
        const stats = await fs.lstat(absolutePath);
        await (stats.isDirectory() ? fs.rmdir(absolutePath) : fs.unlink(absolutePath));
      }),
    async getFreeSpace() {
      await throwIfRemoved();
      const stats = await fs.statfs(root).catch(ignoreExpectedError);
      // A file system that does not implement statfs reports zero blocks.
      return stats?.blocks ? stats.bavail * stats.bsize : null;
    },
    createDirectory: (directoryPath) =>
      runOperation(async () => {
        await throwIfRemoved();
        const createdPath = await fs.mkdir(resolvePath(directoryPath), { recursive: true });
        // No caller can sync the directories above the root.
        for (let path = root; createdPath && path.startsWith(createdPath); path = dirname(path)) {
          await syncDirectory(dirname(path));
        }
        deviceId ??= (await fs.stat(root)).dev;
      }),
    syncDirectory: (directoryPath) => runOperation(() => syncDirectory(resolvePath(directoryPath))),
  };
}
