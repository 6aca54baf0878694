import type { VaultStorage } from '../../../ports/vault-storage';
import { listBlobDirectories, type StoredFile } from '../backup/stored-files';
import type { BlobLocation } from '../format/blob/blob-files';
import { encodeJson } from '../format/bytes';
import type { SwapStore } from './swap-store';

/** A blob file on the destination. */
export interface InventoryFile extends StoredFile {
  /** Whether the content is under the `.tmp` name. */
  readonly isTemporary: boolean;
  /** Set once the file has read back equal to the source's. */
  readonly ciphertextHash: string | null;
  /** The `sequence` of the job that last read it back, or 0. Without a hash, that read failed. */
  readonly checkSequence: number;
}

/** By `getFileKey`. */
export type Inventory = Map<string, InventoryFile>;

/** By directory path. Tuples halve the size of the JSON. */
type EncodedInventory = Record<
  string,
  [
    blobId: string,
    sizeBytes: number,
    isTemporary: boolean,
    ciphertextHash: string | null,
    checkSequence: number,
  ][]
>;

export function getFileKey({ directoryPath, blobId }: BlobLocation): string {
  return `${directoryPath}/${blobId}`;
}

export function isDamagedFile({ ciphertextHash, checkSequence }: InventoryFile): boolean {
  return ciphertextHash === null && checkSequence > 0;
}

export function writeInventory(store: SwapStore, inventory: Inventory): Promise<string> {
  const directories: EncodedInventory = {};
  inventory.forEach((file) => {
    const { blobId, sizeBytes, isTemporary, ciphertextHash, checkSequence } = file;
    const rows = (directories[file.directoryPath] ??= []);
    rows.push([blobId, sizeBytes, isTemporary, ciphertextHash, checkSequence]);
  });
  return store.writeObject(encodeJson(directories));
}

/** Null if the phone has lost the object. */
export async function readInventory(store: SwapStore, objectId: string): Promise<Inventory | null> {
  const directories = await store.readJsonObject<EncodedInventory>(objectId);
  if (!directories) return null;
  const inventory: Inventory = new Map();
  for (const [directoryPath, rows] of Object.entries(directories)) {
    for (const [blobId, sizeBytes, isTemporary, ciphertextHash, checkSequence] of rows) {
      const file = { directoryPath, blobId, sizeBytes, isTemporary, ciphertextHash, checkSequence };
      inventory.set(getFileKey(file), file);
    }
  }
  return inventory;
}

/** The files that `storage` has now. One that has changed its size, or is unreadable, is damaged. */
export async function listInventory(
  storage: VaultStorage,
  previousInventory: Inventory | null,
): Promise<Inventory> {
  const inventory: Inventory = new Map();
  for (const [directoryPath, listing] of await listBlobDirectories(storage)) {
    listing.forEach(({ sizeBytes, isTemporary, isUnreadable }, blobId) => {
      const key = getFileKey({ directoryPath, blobId });
      const previousFile = previousInventory?.get(key);
      inventory.set(key, {
        directoryPath,
        blobId,
        sizeBytes,
        isTemporary,
        ciphertextHash: previousFile?.sizeBytes === sizeBytes ? previousFile.ciphertextHash : null,
        checkSequence: previousFile?.checkSequence || Number(isUnreadable),
      });
    });
  }
  return inventory;
}
