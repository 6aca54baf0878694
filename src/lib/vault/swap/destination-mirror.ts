import { StorageError } from '../../../ports/storage-error';
import type { DirectoryEntry, VaultStorage } from '../../../ports/vault-storage';
import { createMemoryReader } from '../../byte-io';
import { splitPath } from '../../storage-path';
import { concatBytes } from '../format/bytes';
import { encodeKeyRecord, type KeyRecord } from '../format/header/key-record';
import { encodeStatusBlock } from '../format/header/status-block';
import { BLOBS_DIRECTORY, BLOCK_BYTES, HEADER_FILE, SLOT_FILES } from '../format/vault-files';
import { readInventory, type Inventory } from './inventory';
import type { DestinationSnapshot } from './swap-state';
import type { SwapStore } from './swap-store';

/** Stands for the absent destination, so that the ordinary checks and planning can run on it. */
interface DestinationMirror {
  /** Read-only. It lists every blob file, but none of them can be read. */
  readonly storage: VaultStorage;
  readonly inventory: Inventory;
}

function createMirrorStorage(
  metadataFiles: ReadonlyMap<string, Uint8Array>,
  inventory: Inventory,
): VaultStorage {
  const directories = new Map<string, DirectoryEntry[]>([[BLOBS_DIRECTORY, []]]);
  inventory.forEach(({ directoryPath, blobId, sizeBytes, isTemporary }) => {
    if (!directories.has(directoryPath)) {
      const { name } = splitPath(directoryPath);
      directories.get(BLOBS_DIRECTORY)!.push({ name, isDirectory: true, sizeBytes: 0 });
      directories.set(directoryPath, []);
    }
    const name = `${blobId}.${isTemporary ? 'tmp' : 'bin'}`;
    directories.get(directoryPath)!.push({ name, isDirectory: false, sizeBytes });
  });
  const rejectWrite = (path: string): Promise<never> =>
    Promise.reject(new StorageError('readOnly', `${path} is in a mirror`));
  return {
    listFiles: (path) => Promise.resolve(directories.get(path) ?? []),
    readFile(path) {
      const bytes = metadataFiles.get(path);
      return bytes
        ? Promise.resolve({ ...createMemoryReader(bytes), isCacheBypassed: false })
        : Promise.reject(new StorageError('notFound', `${path} is not mirrored`));
    },
    getFreeSpace: () => Promise.resolve(null),
    writeTempFile: rejectWrite,
    openFile: rejectWrite,
    renameFile: rejectWrite,
    deleteFile: rejectWrite,
    createDirectory: rejectWrite,
    syncDirectory: rejectWrite,
  };
}

export function createEmptyMirror(): DestinationMirror {
  return { storage: createMirrorStorage(new Map(), new Map()), inventory: new Map() };
}

/**
 * Null if the phone has lost a part of `snapshot`. A snapshot holds no key record, so the slots
 * get `keyRecord`.
 */
export async function openMirror(
  store: SwapStore,
  snapshot: DestinationSnapshot,
  keyRecord: KeyRecord,
): Promise<DestinationMirror | null> {
  const { sodium } = store.environment;
  const keyBlock = encodeKeyRecord(sodium, keyRecord);
  const files = new Map<string, Uint8Array>();
  if (!snapshot.vault) {
    const status = { state: 'creating', failedAttempts: 0, vaultId: keyRecord.vaultId } as const;
    files.set(
      HEADER_FILE,
      concatBytes([new Uint8Array(BLOCK_BYTES), encodeStatusBlock(sodium, status)]),
    );
  }
  const slotsByObjectId = new Map<string, Uint8Array>();
  for (const [slotIndex, objectId] of (snapshot.vault?.slotObjectIds ?? []).entries()) {
    if (!slotsByObjectId.has(objectId)) {
      const body = await store.readObject(objectId);
      if (!body) return null;
      // A body lacks its trailing zeros, of which some can belong to the last record.
      slotsByObjectId.set(objectId, concatBytes([keyBlock, body, new Uint8Array(BLOCK_BYTES)]));
    }
    files.set(SLOT_FILES[slotIndex]!, slotsByObjectId.get(objectId)!);
  }
  const inventory = await readInventory(store, snapshot.inventoryObjectId);
  return inventory && { storage: createMirrorStorage(files, inventory), inventory };
}
