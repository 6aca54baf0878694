import type { BlobLocation } from '../format/blob/blob-files';
import { createUuid } from '../format/crypto/uuid';
import type { IndexStore } from '../format/index/index-store';
import type { VaultContext } from '../format/vault-context';
import { BLOBS_DIRECTORY, getDirectoryPath } from '../format/vault-files';
import type { BlobAddress } from '../model/entities';
import { VaultError } from '../model/vault-error';

export interface AllocatedBlob extends BlobAddress, BlobLocation {}

/** Assigns new blobs a directory, and tracks those that are not in the index yet. */
export class BlobAllocator {
  private readonly pendingBlobIds = new Set<string>();
  /** Files in the directory that receives writes, as last listed plus those allocated since. */
  private directoryFileCount = 0;
  private hasAllocated = false;

  constructor(
    private readonly context: VaultContext,
    private readonly store: IndexStore,
    private readonly requestRecovery: () => void,
  ) {}

  /** Commits a new directory if the current one is full. Call within `runWrite`. */
  async allocateBlob(blobId: string): Promise<AllocatedBlob> {
    const { storage, limits } = this.context;
    if (this.directoryFileCount >= limits.directoryFileCount) await this.commitDirectory();
    const { properties } = this.store.index;
    const directoryIndex = properties.overflowDirectoryIds.length;
    const directoryPath = getDirectoryPath(properties, directoryIndex);
    // Also after an earlier commit, since a full drive may have refused to create the directory.
    if (this.directoryFileCount === 0 && directoryIndex > 0) {
      await storage.createDirectory(directoryPath);
      await storage.syncDirectory(BLOBS_DIRECTORY);
    }
    this.directoryFileCount++;
    this.recordAllocation();
    return { blobId, directoryIndex, directoryPath };
  }

  /** For a blob that is written outside the queue. Orphan cleanup skips it until it is released. */
  async allocatePendingBlob(blobId: string): Promise<AllocatedBlob> {
    if (this.store.getItem(blobId) || this.pendingBlobIds.has(blobId)) {
      throw new VaultError('invalidChange', `item id ${blobId} is in use`);
    }
    const allocation = await this.allocateBlob(blobId);
    this.pendingBlobIds.add(blobId);
    return allocation;
  }

  releasePendingBlob(blobId: string): void {
    this.pendingBlobIds.delete(blobId);
  }

  getPendingBlobIds(): ReadonlySet<string> {
    return this.pendingBlobIds;
  }

  /** Call after listing the directory that receives writes. */
  setDirectoryFileCount(fileCount: number): void {
    this.directoryFileCount = fileCount;
  }

  /** For blobs that were copied in without `allocateBlob`. */
  recordAllocation(): void {
    this.hasAllocated = true;
  }

  /** Whether this session has written blobs, whose renames a crash may still undo. */
  hasAllocatedBlobs(): boolean {
    return this.hasAllocated;
  }

  private async commitDirectory(): Promise<void> {
    const { overflowDirectoryIds } = this.store.index.properties;
    const patch = {
      overflowDirectoryIds: [...overflowDirectoryIds, createUuid(this.context.sodium)],
    };
    try {
      await this.store.commitChanges([{ type: 'updateProperties', patch }]);
    } catch (error) {
      this.requestRecovery();
      throw error;
    }
    this.directoryFileCount = 0;
  }
}
