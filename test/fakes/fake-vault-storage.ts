import { StorageError, type StorageErrorCode } from '../../src/ports/storage-error';
import type { ReadFileOptions, VaultStorage } from '../../src/ports/vault-storage';
import { FakeFile, type Chooser } from './fake-file';
import { FakeFileTree, getParentPath } from './fake-file-tree';

const CLUSTER_BYTES = 4096;

export interface StorageCall {
  readonly name: string;
  readonly path: string;
  readonly isWrite: boolean;
  readonly byteCount: number;
}

export interface InjectedFault {
  readonly code: StorageErrorCode;
  /** The call takes effect before it fails; a write takes effect for half of its bytes. */
  readonly isApplied?: boolean;
}

/** An in-memory drive with a page cache, FAT's limits, and injectable faults. */
export class FakeVaultStorage implements VaultStorage {
  isRemoved = false;
  /** Calls never settle. */
  isUnresponsive = false;
  isReadOnly = false;
  /** Rejects growth; overwriting and deleting still work. */
  isFull = false;
  capacityBytes = Infinity;
  isFreeSpaceKnown = true;
  maxFileBytes = Infinity;
  maxDirectoryEntryCount = Infinity;
  /** False behaves as SAF does. */
  canSyncDirectories = true;
  canSyncFiles = true;
  /** False ignores the sync of a file that was renamed, as if the writer had omitted it. */
  canSyncRenames = true;
  canBypassCache = true;
  /** Once `writtenBytes` exceeds this, writes are acknowledged and reach the page cache only. */
  discardAfterBytes = Infinity;
  /** Called before every call; a returned fault fails it. */
  onCall: ((call: StorageCall) => InjectedFault | void) | null = null;

  writtenBytes = 0;
  readBytes = 0;
  openHandleCount = 0;
  private tree = new FakeFileTree();

  constructor(settings: Partial<FakeVaultStorage> = {}) {
    Object.assign(this, settings);
  }

  /** Live views of every file by path: changing their bytes corrupts the drive. */
  getFiles() {
    return new Map([...this.tree.getFiles()].map(([path, file]) => [path, file.getBytes()]));
  }

  getLostFileCount() {
    return this.tree.lostFiles.length;
  }

  /** The directory around this one after fsck, which rounds lost files up to a cluster. */
  createParentAfterFsck() {
    const parent = new FakeVaultStorage();
    this.tree.lostFiles.forEach((file, fileIndex) => {
      const clusters = new Uint8Array(Math.ceil(file.sizeBytes / CLUSTER_BYTES) * CLUSTER_BYTES);
      clusters.set(file.getBytes());
      parent.setFile(`LOST.DIR/${fileIndex}`, clusters);
    });
    return parent;
  }

  /** Replaces a file, or with null removes a file or directory, bypassing the vault. */
  setFile(path: string, bytes: Uint8Array | null) {
    if (bytes) this.tree.setNode(path, new FakeFile(new Uint8Array(bytes)));
    else this.tree.deleteNode(path);
  }

  /** The drive after a power loss now. By default everything unsynced is lost. */
  createCrashCopy(choose: Chooser = () => 0, isOrdered = false) {
    const { capacityBytes, maxFileBytes, maxDirectoryEntryCount } = this;
    const { canSyncDirectories, canSyncFiles, isFreeSpaceKnown } = this;
    const copy = new FakeVaultStorage({ capacityBytes, maxFileBytes, maxDirectoryEntryCount });
    Object.assign(copy, { canSyncDirectories, canSyncFiles, isFreeSpaceKnown });
    copy.tree = this.tree.createCrashCopy(choose, isOrdered);
    return copy;
  }

  /** The drive after a clean unmount now. */
  createCopy() {
    return this.createCrashCopy((count) => count - 1);
  }

  /** Unplugs the drive. Open handles stay invalid after `reinsertDrive`. */
  removeDrive(choose: Chooser = () => 0) {
    this.isRemoved = true;
    this.tree = this.tree.createCrashCopy(choose, false);
  }

  reinsertDrive() {
    this.isRemoved = false;
  }

  listFiles(directoryPath: string) {
    return this.runCall('listFiles', directoryPath, false, () =>
      [...this.getDirectory(directoryPath)].map(([path, node]) => ({
        name: path.slice(path.lastIndexOf('/') + 1),
        isDirectory: node === null,
        sizeBytes: node?.sizeBytes ?? 0,
      })),
    );
  }

  readFile(path: string, options?: ReadFileOptions) {
    const isCacheBypassed = this.canBypassCache && options?.bypassCache === true;
    return this.runCall('readFile', path, false, () => this.createHandle(path, isCacheBypassed));
  }

  writeTempFile(path: string) {
    return this.runCall('writeTempFile', path, true, () => {
      this.createNode(path, new FakeFile());
    }).then(() => this.createHandle(path));
  }

  openFile(path: string) {
    return this.runCall('openFile', path, true, () => {}).then(() => this.createHandle(path));
  }

  renameFile(path: string, newName: string) {
    return this.runCall('renameFile', path, true, () => {
      const node = this.getFile(path);
      const newPath = path.slice(0, path.lastIndexOf('/') + 1) + newName;
      if (this.tree.getNode(newPath) !== undefined)
        throw new StorageError('alreadyExists', newPath);
      this.tree.applyChange({ node, oldPath: path, newPath });
    });
  }

  deleteFile(path: string) {
    return this.runCall('deleteFile', path, true, () => {
      const node = this.tree.getNode(path);
      if (node === undefined) throw new StorageError('notFound', path);
      if (this.tree.directories.get(path)?.size) throw new StorageError('ioError', path);
      this.tree.applyChange({ node, oldPath: path });
    });
  }

  getFreeSpace() {
    return this.runCall('getFreeSpace', '', false, () =>
      this.isFreeSpaceKnown ? Math.min(this.getFreeBytes(), 2 ** 40) : null,
    );
  }

  createDirectory(directoryPath: string) {
    const createMissing = (path: string) => {
      if (this.tree.directories.has(path)) return;
      createMissing(getParentPath(path));
      this.createNode(path, null);
    };
    return this.runCall('createDirectory', directoryPath, true, () => createMissing(directoryPath));
  }

  syncDirectory(directoryPath: string) {
    return this.runCall('syncDirectory', directoryPath, false, () => {
      if (this.canSyncDirectories) this.tree.syncDirectory(directoryPath);
    });
  }

  private async runCall<Result>(
    name: string,
    path: string,
    isWrite: boolean,
    applyCall: (isPartial: boolean) => Result,
    byteCount = 0,
    tree = this.tree,
  ) {
    const fault = this.onCall?.({ name, path, isWrite, byteCount });
    if (this.isUnresponsive) await new Promise(() => {});
    if (this.isRemoved || tree !== this.tree) throw new StorageError('driveRemoved', path);
    if (isWrite && this.isReadOnly) throw new StorageError('readOnly', path);
    if (!fault) return applyCall(false);
    if (fault.isApplied && isWrite) applyCall(true);
    throw new StorageError(fault.code, `injected fault in ${name} of ${path}`);
  }

  private getFreeBytes() {
    if (this.isFull) return 0;
    let freeBytes = this.capacityBytes;
    if (freeBytes < Infinity) this.tree.getFiles().forEach((file) => (freeBytes -= file.sizeBytes));
    return Math.max(0, freeBytes);
  }

  private getDirectory(directoryPath: string) {
    const nodes = this.tree.directories.get(directoryPath);
    if (!nodes) throw new StorageError('notFound', directoryPath);
    return nodes;
  }

  private getFile(path: string) {
    if (this.isRemoved) throw new StorageError('driveRemoved', path);
    const file = this.tree.getNode(path);
    if (!file) throw new StorageError('notFound', path);
    return file;
  }

  private createNode(path: string, node: FakeFile | null) {
    const siblings = this.getDirectory(getParentPath(path));
    if (siblings.has(path)) throw new StorageError('alreadyExists', path);
    // FAT32 reports a full directory as ENOSPC.
    if (siblings.size >= this.maxDirectoryEntryCount || this.getFreeBytes() === 0) {
      throw new StorageError('driveFull', path);
    }
    this.tree.applyChange({ node, newPath: path });
  }

  private writeToFile(path: string, file: FakeFile, offset: number, bytes: Uint8Array) {
    if (offset > file.sizeBytes) {
      throw new RangeError(`offset ${offset} exceeds sizeBytes ${file.sizeBytes} of ${path}`);
    }
    if (offset + bytes.length > this.maxFileBytes) throw new StorageError('fileTooLarge', path);
    const acceptedBytes = bytes.subarray(0, file.sizeBytes - offset + this.getFreeBytes());
    this.writtenBytes += acceptedBytes.length;
    if (this.writtenBytes > this.discardAfterBytes) file.deviceBytes ??= file.getBytes().slice();
    file.writeBytes(offset, acceptedBytes);
    if (acceptedBytes.length < bytes.length) throw new StorageError('driveFull', path);
  }

  private createHandle(path: string, isCacheBypassed = false) {
    const { tree } = this;
    const file = this.getFile(path);
    let isOpen = true;
    this.openHandleCount++;
    const runFileCall = <Result>(
      name: string,
      applyCall: (isPartial: boolean) => Result,
      byteCount = 0,
    ) =>
      isOpen
        ? this.runCall(name, path, name !== 'readRange', applyCall, byteCount, tree)
        : Promise.reject(new StorageError('ioError', `handle of ${path} is closed`));
    return {
      sizeBytes: file.sizeBytes,
      isCacheBypassed,
      isRenamable: true,
      readRange: (offset: number, target: Uint8Array) =>
        runFileCall(
          'readRange',
          () => {
            const bytes = isCacheBypassed ? file.getDeviceBytes() : file.getBytes();
            const range = bytes.subarray(offset, offset + target.length);
            target.set(range);
            this.readBytes += range.length;
            return range.length;
          },
          target.length,
        ),
      writeRange: (offset: number, bytes: Uint8Array) =>
        runFileCall(
          'writeRange',
          (isPartial) =>
            this.writeToFile(
              path,
              file,
              offset,
              isPartial ? bytes.subarray(0, bytes.length >>> 1) : bytes,
            ),
          bytes.length,
        ),
      truncateFile: (sizeBytes: number) =>
        runFileCall('truncateFile', () => file.truncateBytes(sizeBytes)),
      syncFile: () =>
        runFileCall('syncFile', () => {
          if (!this.canSyncFiles || (!this.canSyncRenames && tree.unfilledFiles.has(file))) return;
          file.syncBytes();
          tree.syncEntry(tree.unfilledFiles.get(file) ?? path);
        }),
      close: async () => {
        if (isOpen) this.openHandleCount--;
        isOpen = false;
      },
    };
  }
}
