// Reading, writing and hashing the files of a vault without its keys.
import { KEY_BYTES, type SodiumApi } from '../../../ports/sodium-api';
import type { ReadFileOptions, VaultStorage, WritableFile } from '../../../ports/vault-storage';
import { runAndClose } from '../../byte-io';
import type { ProgressHandler } from '../backup/copy-files';
import type { StoredFile } from '../backup/stored-files';
import { openBlobFile } from '../format/blob/blob-files';
import { createContentHasher } from '../format/crypto/content-hasher';
import { KeyRing } from '../format/crypto/key-ring';
import { createVaultContext, type VaultContext } from '../format/vault-context';
import type { VaultEnvironment } from '../format/vault-environment';
import { ignoreStorageError } from '../format/vault-files';
import { skipUnreadableItem } from '../maintenance/item-read-error';

/** Bounds the copy that a native call makes. */
const CHUNK_BYTES = 1024 * 1024;

/** Any use of its keys throws `locked`. */
export function createLockedContext(environment: VaultEnvironment, vaultId: string): VaultContext {
  const keys = new KeyRing(environment.sodium, new Uint8Array(KEY_BYTES));
  keys.zeroKeys();
  return createVaultContext(environment, vaultId, keys);
}

export function hashBytes(sodium: SodiumApi, bytes: Uint8Array): string {
  const hasher = createContentHasher(sodium);
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
    hasher.updateHash(bytes.subarray(offset, offset + CHUNK_BYTES));
  }
  return hasher.finalizeHash();
}

/** Null if the file is missing. */
export async function readWholeFile(
  storage: VaultStorage,
  path: string,
  options?: ReadFileOptions,
): Promise<Uint8Array | null> {
  const file = await ignoreStorageError(storage.readFile(path, options), 'notFound');
  if (!file) return null;
  return runAndClose(file, async () => {
    const bytes = new Uint8Array(file.sizeBytes);
    for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
      await file.readRange(offset, bytes.subarray(offset, offset + CHUNK_BYTES));
    }
    return bytes;
  });
}

export async function writeInChunks(
  file: WritableFile,
  startOffset: number,
  bytes: Uint8Array,
): Promise<void> {
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
    await file.writeRange(startOffset + offset, bytes.subarray(offset, offset + CHUNK_BYTES));
  }
}

/** Hashes a blob file as the device has it. Null if it is missing or unreadable. */
export function hashCiphertext(
  context: VaultContext,
  location: StoredFile,
  onProgress: ProgressHandler,
): Promise<string | null> {
  const hashFile = async (buffer: Uint8Array): Promise<string> =>
    runAndClose(await openBlobFile(context, location, location.sizeBytes, true), async (file) => {
      const hasher = createContentHasher(context.sodium);
      const target = buffer.subarray(0, context.limits.chunkBytes);
      for (let offset = 0; offset < file.sizeBytes; offset += target.length) {
        const byteCount = await file.readRange(offset, target);
        hasher.updateHash(target.subarray(0, byteCount));
        onProgress(byteCount);
      }
      return hasher.finalizeHash();
    });
  return context.bufferPool.runWithBuffers(hashFile).catch(skipUnreadableItem);
}

/** A failure is confirmed by a second read, so that a passing fault does not count as damage. */
export async function hasCiphertextHash(
  context: VaultContext,
  file: StoredFile & { readonly ciphertextHash: string | null },
  onProgress: ProgressHandler,
): Promise<boolean> {
  const isMatch = async (): Promise<boolean> => {
    const actualHash = await hashCiphertext(context, file, onProgress);
    return actualHash !== null && actualHash === file.ciphertextHash;
  };
  if (await isMatch()) return true;
  // Rejects if the read failed because the drive is being removed.
  await context.storage.listFiles('');
  return isMatch();
}
