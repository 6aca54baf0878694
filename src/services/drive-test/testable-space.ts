import { joinPath } from '../../lib/storage-path';
import type { VaultStorage } from '../../ports/vault-storage';
import type { StorageLocation, VolumeMonitor } from '../../ports/volume-monitor';
import { deleteTestDirectory, getTestFilePath, TEST_DIRECTORY } from './test-directory';
import { BLOCK_BYTES } from './test-pattern';

/** What Windows, macOS and Android write to a drive that was only plugged in. */
const SYSTEM_NAMES = new Set([
  'System Volume Information',
  '.Spotlight-V100',
  '.fseventsd',
  '.thumbnails',
  '.nomedia',
]);

async function hasUserFiles(storage: VaultStorage, directoryPath: string): Promise<boolean> {
  const entries = (await storage.listFiles(directoryPath)).filter(
    ({ name }) => !SYSTEM_NAMES.has(name),
  );
  if (entries.some(({ isDirectory }) => !isDirectory)) return true;
  for (const { name } of entries) {
    if (await hasUserFiles(storage, joinPath(directoryPath, name))) return true;
  }
  return false;
}

/** Android reports free space through a descriptor, and its provider need not open a directory. */
async function probeFreeSpace(storage: VaultStorage): Promise<number | null> {
  await storage.createDirectory(TEST_DIRECTORY);
  try {
    await (await storage.writeTempFile(getTestFilePath(0))).close();
    return await storage.getFreeSpace();
  } finally {
    await deleteTestDirectory(storage);
  }
}

/** A grant below the root does not show what else the drive holds. */
export function isDriveRoot(volumeMonitor: VolumeMonitor, location: StorageLocation): boolean {
  return location.volumeId !== null && volumeMonitor.getVolumePath(location)?.directoryPath === '';
}

/**
 * The bytes that a test may write to the drive whose root is `storage`. It is 0 unless the drive
 * is empty, because filling a counterfeit one overwrites its files.
 */
export async function getTestableBytes(storage: VaultStorage): Promise<number> {
  if (await hasUserFiles(storage, '')) return 0;
  const freeBytes = (await storage.getFreeSpace()) ?? (await probeFreeSpace(storage)) ?? 0;
  return freeBytes - (freeBytes % BLOCK_BYTES);
}
