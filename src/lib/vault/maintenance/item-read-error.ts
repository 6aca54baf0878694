import { isStorageError } from '../../../ports/storage-error';
import { isVaultError } from '../model/vault-error';

/** Whether a failed read of an item concerns only that item, so that others are worth trying. */
export function isItemReadError(error: unknown): boolean {
  return isVaultError(error, 'blobDamaged') || isStorageError(error, 'ioError');
}

export function skipUnreadableItem(error: unknown): null {
  if (!isItemReadError(error)) throw error;
  return null;
}
