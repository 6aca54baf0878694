import { isStorageError, type StorageErrorCode } from '../../../ports/storage-error';
import type { DirectoryEntry, VaultStorage, WritableFile } from '../../../ports/vault-storage';
import { readByteRange, runAndClose } from '../../byte-io';
import { UUID_PATTERN } from './crypto/uuid';
import type { VaultProperties } from '../model/entities';
import { VaultError } from '../model/vault-error';

export const HEADER_FILE = 'header';
export const SLOT_FILES = ['index-0', 'index-1'] as const;
export type SlotFile = (typeof SLOT_FILES)[number];
export const KEY_RECORD_FILES = [HEADER_FILE, ...SLOT_FILES] as const;
export const BLOBS_DIRECTORY = 'blobs';
export const BLOCK_BYTES = 4096;

export type BlobExtension = 'bin' | 'tmp';

/** Ids come from the index, and must not be able to form a path outside the vault. */
function checkPathId(id: string | undefined): string {
  if (id === undefined || !UUID_PATTERN.test(id)) {
    throw new VaultError('blobDamaged', 'blob or directory id is not a UUID');
  }
  return id;
}

export function getDirectoryPath(
  properties: Pick<VaultProperties, 'overflowDirectoryIds'>,
  directoryIndex: number,
): string {
  if (directoryIndex === 0) return BLOBS_DIRECTORY;
  return `${BLOBS_DIRECTORY}/${checkPathId(properties.overflowDirectoryIds[directoryIndex - 1])}`;
}

export function getBlobPath(directoryPath: string, id: string, extension: BlobExtension): string {
  return `${directoryPath}/${checkPathId(id)}.${extension}`;
}

/** Null for an entry that the vault does not own. */
export function parseBlobEntry(
  entry: DirectoryEntry,
): { id: string; extension: BlobExtension } | null {
  const id = entry.name.slice(0, -'.bin'.length);
  const extension = entry.name.slice(id.length + 1);
  const isBlob = !entry.isDirectory && entry.name[id.length] === '.' && UUID_PATTERN.test(id);
  return isBlob && (extension === 'bin' || extension === 'tmp') ? { id, extension } : null;
}

export function isOverflowDirectory(entry: DirectoryEntry): boolean {
  return entry.isDirectory && UUID_PATTERN.test(entry.name);
}

/** Resolves to null if `operation` rejects with one of `codes`, or with any if none is given. */
export async function ignoreStorageError<Result>(
  operation: Promise<Result>,
  ...codes: StorageErrorCode[]
): Promise<Result | null> {
  try {
    return await operation;
  } catch (error) {
    if (isStorageError(error, ...codes)) return null;
    throw error;
  }
}

/** A missing directory is empty; any other failure rejects. */
export async function listOptionalDirectory(
  storage: VaultStorage,
  directoryPath: string,
): Promise<DirectoryEntry[]> {
  return (await ignoreStorageError(storage.listFiles(directoryPath), 'notFound')) ?? [];
}

/** Unlike a listing, this tells an empty file from an unreadable one. */
export async function readFileSize(storage: VaultStorage, path: string): Promise<number> {
  const file = await storage.readFile(path);
  await file.close();
  return file.sizeBytes;
}

/** At most `byteCount` bytes, or null if the file is missing. */
export async function readFileStart(
  storage: VaultStorage,
  path: string,
  byteCount: number,
): Promise<Uint8Array | null> {
  const file = await ignoreStorageError(storage.readFile(path), 'notFound');
  return file && runAndClose(file, () => readByteRange(file, 0, byteCount));
}

/** Returns whether the file existed. */
export async function deleteOptionalFile(storage: VaultStorage, path: string): Promise<boolean> {
  const deletion = storage.deleteFile(path).then(() => true);
  return (await ignoreStorageError(deletion, 'notFound')) ?? false;
}

export async function openOrCreateFile(storage: VaultStorage, path: string): Promise<WritableFile> {
  return (
    (await ignoreStorageError(storage.openFile(path), 'notFound')) ?? storage.writeTempFile(path)
  );
}

const MAX_ZERO_WRITE_BYTES = 1024 * 1024;

export async function writeZeros(
  file: WritableFile,
  startOffset: number,
  endOffset: number,
): Promise<void> {
  for (let offset = startOffset; offset < endOffset; offset += MAX_ZERO_WRITE_BYTES) {
    await file.writeRange(
      offset,
      new Uint8Array(Math.min(MAX_ZERO_WRITE_BYTES, endOffset - offset)),
    );
  }
}
