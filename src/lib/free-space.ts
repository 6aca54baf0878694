import { StorageError } from '../ports/storage-error';
import type { VaultStorage } from '../ports/vault-storage';

/** A `driveFull` that was predicted before anything was written. */
export class InsufficientSpaceError extends StorageError {
  constructor(
    readonly requiredBytes: number,
    readonly freeBytes: number,
  ) {
    super('driveFull', `requiredBytes ${requiredBytes} exceeds freeBytes ${freeBytes}`);
  }
}

/** Passes when the free space is unknown; a write then reports a full drive itself. */
export async function checkFreeSpace(storage: VaultStorage, requiredBytes: number): Promise<void> {
  const freeBytes = await storage.getFreeSpace();
  if (freeBytes !== null && freeBytes < requiredBytes) {
    throw new InsufficientSpaceError(requiredBytes, freeBytes);
  }
}
