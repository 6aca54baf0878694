import { runAndClose } from '../../lib/byte-io';
import { ignoreExpectedError } from '../../lib/error-log';
import { getPathSegments, splitPath } from '../../lib/storage-path';
import { StorageError, isStorageError } from '../../ports/storage-error';
import type { ReadableFile, ReadFileOptions, VaultStorage } from '../../ports/vault-storage';
import { assertAccessible, type StorageHost } from './document-access';
import { DocumentDirectory } from './document-directory';
import { getVolumeId, isPrivateUri, isVolumeUri, predictDocumentUri } from './document-uri';
import { runStorageTask, toStorageError } from './native-errors';
import { openNativeFile, type NativeFile, type NativeFileOptions } from './native-file';
import { ReopeningFile } from './reopening-file';

/** A new directory entry can need two clusters, each usually 512 KiB at most. */
const FULL_DRIVE_BYTES = 1024 * 1024;

/**
 * Storage on a granted or private directory. It caches listings and subscribes to events for the
 * life of the process, so create one per `rootUri`.
 */
export function createAndroidVaultStorage(host: StorageHost, rootUri: string): VaultStorage {
  const { native, lifecycle } = host;
  const root = new DocumentDirectory(host, rootUri);
  const pathsByReader = new Map<ReopeningFile, string>();
  let lastOpenedUri: string | undefined;
  // The files may have been changed by a computer or by another app meanwhile.
  native.addListener('onVolumeChange', () => root.discardListings());
  lifecycle.subscribe((event) => {
    if (event === 'foreground') root.discardListings();
  });

  /** A provider reports a removed drive as a missing file, so the access state decides the code. */
  async function runTask<Result>(task: () => Promise<Result>, isWrite = false): Promise<Result> {
    try {
      return await task();
    } catch (cause) {
      const error = toStorageError(cause);
      const state = await runStorageTask(() => assertAccessible(host, rootUri));
      if (isWrite && state === 'readOnly') {
        throw new StorageError('readOnly', error.message, { cause });
      }
      throw error.code === 'accessRevoked'
        ? new StorageError('ioError', error.message, { cause })
        : error;
    }
  }

  function runWrite<Result>(task: () => Promise<Result>): Promise<Result> {
    return runTask(task, true);
  }

  /** A provider gives no reason when it cannot add a directory entry, so free space decides. */
  function runAllocation(task: () => Promise<void>): Promise<void> {
    return runWrite(task).catch(async (cause: unknown) => {
      const freeBytes = isStorageError(cause, 'ioError') ? await getFreeSpace() : null;
      if (freeBytes === null || freeBytes >= FULL_DRIVE_BYTES) throw cause;
      throw new StorageError('driveFull', `freeBytes is ${freeBytes}`, { cause });
    });
  }

  async function getDirectory(path: string): Promise<DocumentDirectory> {
    let directory = root;
    for (const name of getPathSegments(path)) directory = await directory.getSubdirectory(name);
    return directory;
  }

  /** Only a new listing, not a provider's error, distinguishes a missing from an unreadable file. */
  async function runOnEntry<Result>(
    path: string,
    task: (directory: DocumentDirectory, name: string, uri: string) => Promise<Result>,
  ): Promise<Result> {
    const { parentPath, name } = splitPath(path);
    const directory = await getDirectory(parentPath);
    const { uri } = await directory.getEntry(name);
    try {
      return await task(directory, name, uri);
    } catch (cause) {
      if (!isStorageError(toStorageError(cause), 'notFound', 'ioError')) throw cause;
      const isListed = (await directory.listEntries()).some((entry) => entry.name === name);
      throw new StorageError(isListed ? 'ioError' : 'notFound', `${path}: ${String(cause)}`, {
        cause,
      });
    }
  }

  async function openSeekableFile(uri: string, options: NativeFileOptions): Promise<NativeFile> {
    const file = await openNativeFile(native, uri, { ...options, runTask });
    lastOpenedUri = uri;
    if (file.isSeekable) return file;
    await file.close();
    throw new StorageError('ioError', 'document is not a seekable file');
  }

  function openListedFile(path: string, options: NativeFileOptions): Promise<NativeFile> {
    return runOnEntry(path, (_directory, _name, uri) => openSeekableFile(uri, options));
  }

  /** Tries the predicted URI first, so that a thumbnail does not wait for 4,096 files to list. */
  function openReadableFile(path: string, options: ReadFileOptions): Promise<NativeFile> {
    const uri = predictDocumentUri(rootUri, path);
    if (uri === null) return openListedFile(path, options);
    return openSeekableFile(uri, options).catch(() => openListedFile(path, options));
  }

  async function readFile(path: string, options: ReadFileOptions = {}): Promise<ReadableFile> {
    const openFile = (): Promise<NativeFile> => runTask(() => openReadableFile(path, options));
    const file = await openFile();
    if (getVolumeId(rootUri) === null) return file;
    const reader = new ReopeningFile(lifecycle, file, openFile, (): void => {
      pathsByReader.delete(reader);
    });
    pathsByReader.set(reader, path);
    return reader;
  }

  /** Call before `path` is renamed or deleted, after which its readers could not reopen it. */
  async function pinReaders(path: string): Promise<void> {
    for (const [reader, readerPath] of pathsByReader) {
      if (readerPath === path) await reader.pinDescriptor();
    }
  }

  async function queryFreeSpace(): Promise<number | null> {
    // Another provider's descriptors can belong to its cache, on a different file system.
    const isLocal = isPrivateUri(rootUri) || isVolumeUri(rootUri);
    for (const uri of isLocal ? [root.findKnownFile()?.uri, lastOpenedUri, rootUri] : []) {
      if (uri === undefined) continue;
      // A file may have been deleted, and a provider need not open a directory.
      const freeBytes = await openNativeFile(native, uri)
        .then((file) => runAndClose(file, () => file.getFreeSpace()))
        .catch(ignoreExpectedError);
      if (freeBytes !== undefined) return freeBytes;
    }
    await assertAccessible(host, rootUri);
    return null;
  }

  function getFreeSpace(): Promise<number | null> {
    return runStorageTask(queryFreeSpace);
  }

  return {
    listFiles: (path) =>
      runTask(async () => {
        const entries = await (await getDirectory(path)).listEntries();
        return entries.map(({ name, isDirectory, sizeBytes }) => ({
          name,
          isDirectory,
          sizeBytes: isDirectory ? 0 : (sizeBytes ?? 0),
        }));
      }),
    readFile,
    writeTempFile: (path) =>
      runWrite(async () => {
        const { parentPath, name } = splitPath(path);
        await (await getDirectory(parentPath)).createFile(name);
        return openListedFile(path, { isWritable: true });
      }),
    openFile: (path) => runWrite(() => openListedFile(path, { isWritable: true })),
    renameFile: (path, newName) =>
      runAllocation(async () => {
        await pinReaders(path);
        await runOnEntry(path, (directory, name) => directory.renameEntry(name, newName));
      }),
    deleteFile: (path) =>
      runWrite(async () => {
        await pinReaders(path);
        await runOnEntry(path, (directory, name) => directory.deleteEntry(name));
      }),
    getFreeSpace,
    createDirectory: (path) =>
      runAllocation(async () => {
        let directory = root;
        for (const name of getPathSegments(path)) {
          directory = await directory.ensureSubdirectory(name);
        }
      }),
    syncDirectory: (path) =>
      runTask(async () => {
        const { uri } = await getDirectory(path);
        if (isPrivateUri(uri)) await native.syncPrivatePath(uri);
      }),
  };
}
