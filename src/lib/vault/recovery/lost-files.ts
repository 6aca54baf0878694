import type { VaultStorage } from '../../../ports/vault-storage';
import { readByteRange, runAndClose } from '../../byte-io';
import { groupBy } from '../../group-by';
import { createScopedStorage } from '../../scoped-storage';
import { replaceStoredFile } from '../backup/copy-files';
import { getPartIds, publishBlobFiles } from '../format/blob/blob-files';
import { getPartBytes } from '../format/blob/blob-layout';
import { ChunkReader, type StoredBlob } from '../format/blob/chunk-reader';
import { createSeekableBlob } from '../format/blob/seekable-blob';
import type { Item } from '../model/entities';
import { createProgressHandler } from '../operations/read-items';
import type { VaultContext } from '../format/vault-context';
import type { VaultCore } from '../runtime/vault-core';
import { catchVaultError } from '../model/vault-error';
import { deleteOptionalFile, getBlobPath, ignoreStorageError } from '../format/vault-files';

// A file system check saves content that has lost its name under a number, rounded up to a
// cluster: Android in LOST.DIR, Windows in FOUND.000, exfatprogs in LOST+FOUND and dosfstools as
// FSCK0000.REC.
const LOST_DIRECTORY_PATTERN = /^(?:LOST\.DIR|FOUND\.\d+|LOST\+FOUND)$/i;
const LOST_FILE_PATTERN = /^FSCK\d+\.REC$/i;
/** No rounding, and every cluster size of FAT32 and exFAT. */
const CLUSTER_SIZES = [1, ...Array.from({ length: 17 }, (_, exponent) => 512 * 2 ** exponent)];

interface Candidate {
  readonly storage: VaultStorage;
  readonly path: string;
}

/** By size in bytes. */
export type LostFiles = ReadonlyMap<number, Candidate[]>;

/** `parents` are directories around the vault. Anything unreadable in them is left out. */
export async function listLostFiles(parents: readonly VaultStorage[]): Promise<LostFiles> {
  const files: (Candidate & { sizeBytes: number })[] = [];
  for (const storage of parents) {
    for (const entry of (await ignoreStorageError(storage.listFiles(''))) ?? []) {
      if (LOST_FILE_PATTERN.test(entry.name)) files.push({ ...entry, storage, path: entry.name });
      if (!LOST_DIRECTORY_PATTERN.test(entry.name)) continue;
      for (const file of (await ignoreStorageError(storage.listFiles(entry.name))) ?? []) {
        files.push({ ...file, storage, path: `${entry.name}/${file.name}` });
      }
    }
  }
  return groupBy(files, (file) => file.sizeBytes);
}

/** A context in which reading `path` gives the first `sizeBytes` of `candidate`. */
function substituteFile(
  context: VaultContext,
  path: string,
  sizeBytes: number,
  candidate: Candidate,
): VaultContext {
  const readFile: VaultStorage['readFile'] = async (filePath, options) => {
    if (filePath !== path) return context.storage.readFile(filePath, options);
    const file = await candidate.storage.readFile(candidate.path, options);
    return {
      sizeBytes,
      isCacheBypassed: file.isCacheBypassed,
      readRange: (offset, target) => file.readRange(offset, target.subarray(0, sizeBytes - offset)),
      close: () => file.close(),
    };
  };
  return { ...context, storage: { ...createScopedStorage(context.storage, ''), readFile } };
}

/** Null after an `ioError`. The earlier parts must be intact, since nonces follow from them. */
function isPartAuthentic(
  context: VaultContext,
  blob: StoredBlob,
  partIndex: number,
  onProgress: (byteCount: number) => void,
): Promise<boolean | null> {
  const { chunkBytes, partChunkCount } = context.limits;
  const endIndex = Math.min(blob.layout.chunkCount, (partIndex + 1) * partChunkCount);
  const range = { contentOffset: 0, sizeBytes: blob.layout.plaintextBytes };
  const plaintext = createSeekableBlob(new ChunkReader(context, blob), range);
  const reading = runAndClose(plaintext, async () => {
    for (let chunkIndex = partIndex * partChunkCount; chunkIndex < endIndex; chunkIndex++) {
      onProgress(0);
      await readByteRange(plaintext, chunkIndex * chunkBytes, 1);
    }
    return true;
  });
  return catchVaultError(ignoreStorageError(reading, 'ioError'), 'blobDamaged', false);
}

/**
 * Replaces each damaged file of `item` with its `.tmp` name, or with a copy of one of `lostFiles`,
 * whichever authenticates. Returns whether it replaced any. Call within the writer queue.
 */
export async function recoverItemFiles(
  core: VaultCore,
  item: Item,
  lostFiles: LostFiles,
  signal?: AbortSignal,
): Promise<boolean> {
  if (core.store.getItem(item.id)?.blobId !== item.blobId) return false;
  const { context } = core;
  const { storage, limits } = context;
  const blob = core.getStoredBlob(item);
  const { directoryPath, layout } = blob;
  const checkCancellation = createProgressHandler(core, { signal });

  async function recoverPart(
    blobId: string,
    partIndex: number,
    isUnreadable: boolean,
  ): Promise<boolean> {
    const path = getBlobPath(directoryPath, blobId, 'bin');
    const sizeBytes = getPartBytes(limits, layout, partIndex);
    const temporaryFile = { storage, path: getBlobPath(directoryPath, blobId, 'tmp') };
    const roundedSizes = new Set(CLUSTER_SIZES.map((size) => Math.ceil(sizeBytes / size) * size));
    const groups = [...roundedSizes].map((size) => lostFiles.get(size) ?? []);
    // Unless the two names are known to differ, deleting one may free the clusters of both.
    if (!isUnreadable) groups.unshift([temporaryFile]);
    for (const group of groups) {
      for (const [candidateIndex, candidate] of group.entries()) {
        const source = substituteFile(context, path, sizeBytes, candidate);
        if (!(await isPartAuthentic(source, blob, partIndex, checkCancellation))) continue;
        // No other blob needs to try this file.
        group.splice(candidateIndex, 1);
        if (candidate === temporaryFile) {
          await deleteOptionalFile(storage, path);
          await publishBlobFiles(context, directoryPath, [blobId]);
          await storage.syncDirectory(directoryPath);
        } else {
          const file = { directoryPath, blobId, sizeBytes };
          await replaceStoredFile(source, file, context, directoryPath, checkCancellation);
        }
        return true;
      }
    }
    return false;
  }

  let hasRecovered = false;
  for (const [partIndex, partId] of getPartIds(context, item.blobId, layout.partCount).entries()) {
    const isAuthentic = await isPartAuthentic(context, blob, partIndex, checkCancellation);
    if (isAuthentic) continue;
    if (!(await recoverPart(partId, partIndex, isAuthentic === null))) break;
    hasRecovered = true;
  }
  return hasRecovered;
}
