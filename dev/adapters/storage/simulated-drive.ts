import { runAndClose } from '../../../src/lib/byte-io';
import { StorageError } from '../../../src/ports/storage-error';
import type { VaultStorage, WritableFile } from '../../../src/ports/vault-storage';
import type { AccessState } from '../../../src/ports/volume-monitor';
import {
  type DriveState,
  getDeviceState,
  subscribeToDevice,
  updateDrive,
  type VolumeId,
} from '../../device/device-state';
import { createOpfsStorage } from './opfs-storage';

type AccessMode = 'read' | 'write';

export function getDriveAccessState(volumeId: VolumeId): AccessState {
  const drive = getDeviceState().drives[volumeId];
  if (!drive.isPlugged) return 'driveRemoved';
  if (!drive.isGranted) return 'accessRevoked';
  return drive.isReadOnly ? 'readOnly' : 'writable';
}

function waitForDeviceChange(): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = subscribeToDevice(() => {
      unsubscribe();
      resolve();
    });
  });
}

/** An OPFS directory that fails as its `DriveState` dictates. */
export function createSimulatedDrive(volumeId: VolumeId): VaultStorage {
  const storage = createOpfsStorage(volumeId);
  const getDrive = (): DriveState => getDeviceState().drives[volumeId];

  function assertAccess(mode: AccessMode, unplugCount: number): void {
    const isStale = getDrive().unplugCount !== unplugCount;
    const accessState = isStale ? 'driveRemoved' : getDriveAccessState(volumeId);
    if (accessState === 'writable' || (accessState === 'readOnly' && mode === 'read')) return;
    throw new StorageError(accessState, `cannot ${mode} volume ${volumeId}: ${accessState}`);
  }

  /** Checks again afterwards, so that an unplug also fails the operation that it interrupts. */
  async function runWithAccess<Result>(
    mode: AccessMode,
    task: () => Promise<Result>,
    unplugCount = getDrive().unplugCount,
  ): Promise<Result> {
    assertAccess(mode, unplugCount);
    return task().finally(() => assertAccess('read', unplugCount));
  }

  /** A negative `byteCount` releases space. */
  function allocateSpace(byteCount: number): void {
    const { freeBytes } = getDrive();
    if (freeBytes === null || byteCount === 0) return;
    if (byteCount > freeBytes) {
      throw new StorageError('driveFull', `byteCount ${byteCount} exceeds freeBytes ${freeBytes}`);
    }
    updateDrive(volumeId, { freeBytes: freeBytes - byteCount });
  }

  async function writeUntilUnplug(
    file: WritableFile,
    offset: number,
    bytes: Uint8Array,
  ): Promise<void> {
    const { bytesUntilUnplug } = getDrive();
    if (bytesUntilUnplug === null) return file.writeRange(offset, bytes);
    updateDrive(volumeId, { bytesUntilUnplug: Math.max(0, bytesUntilUnplug - bytes.length) });
    await file.writeRange(offset, bytes.subarray(0, bytesUntilUnplug));
    if (bytes.length > bytesUntilUnplug) {
      updateDrive(volumeId, { bytesUntilUnplug: null, isPlugged: false });
    }
  }

  async function openGuardedFile(
    mode: AccessMode,
    openFile: () => Promise<WritableFile>,
  ): Promise<WritableFile> {
    const { unplugCount } = getDrive();
    assertAccess(mode, unplugCount);
    const file = await openFile();
    let currentSizeBytes = file.sizeBytes;
    const resizeFile = (sizeBytes: number): void => {
      allocateSpace(sizeBytes - currentSizeBytes);
      currentSizeBytes = sizeBytes;
    };
    async function runTransfer<Result>(
      mode: AccessMode,
      task: () => Promise<Result>,
    ): Promise<Result> {
      const { latencyMs } = getDrive();
      if (latencyMs > 0) await new Promise((resolve) => setTimeout(resolve, latencyMs));
      while (getDrive().isStalled) await waitForDeviceChange();
      return runWithAccess(mode, task, unplugCount);
    }
    return {
      sizeBytes: file.sizeBytes,
      readRange: (offset, target) => runTransfer('read', () => file.readRange(offset, target)),
      writeRange: (offset, bytes) =>
        runTransfer('write', () => {
          resizeFile(Math.max(currentSizeBytes, offset + bytes.length));
          const { freeBytes, fakeBytes = 0 } = getDrive();
          const isDiscarded = freeBytes !== null && freeBytes < fakeBytes;
          return writeUntilUnplug(file, offset, isDiscarded ? new Uint8Array(bytes.length) : bytes);
        }),
      truncateFile: (sizeBytes) =>
        runTransfer('write', () => {
          resizeFile(sizeBytes);
          return file.truncateFile(sizeBytes);
        }),
      syncFile: () => runWithAccess('write', () => file.syncFile(), unplugCount),
      close: () => file.close(),
    };
  }

  const getFileSize = async (path: string): Promise<number> =>
    runAndClose(await storage.readFile(path), (file) => Promise.resolve(file.sizeBytes));

  return {
    listFiles: (path) => runWithAccess('read', () => storage.listFiles(path)),
    readFile: async (path) => ({
      ...(await openGuardedFile('read', () => storage.openFile(path))),
      isCacheBypassed: false,
    }),
    openFile: (path) => openGuardedFile('write', () => storage.openFile(path)),
    writeTempFile: (path) => openGuardedFile('write', () => storage.writeTempFile(path)),
    renameFile: (path, newName) => runWithAccess('write', () => storage.renameFile(path, newName)),
    deleteFile: (path) =>
      runWithAccess('write', async () => {
        // A directory cannot be opened, and releases no space.
        const isLimited = getDrive().freeBytes !== null;
        const sizeBytes = isLimited ? await getFileSize(path).catch(() => 0) : 0;
        await storage.deleteFile(path);
        allocateSpace(-sizeBytes);
      }),
    getFreeSpace: () =>
      runWithAccess('read', async () => getDrive().freeBytes ?? storage.getFreeSpace()),
    createDirectory: (path) => runWithAccess('write', () => storage.createDirectory(path)),
    syncDirectory: (path) => runWithAccess('read', () => storage.syncDirectory(path)),
  };
}
