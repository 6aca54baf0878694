import PQueue from 'p-queue';
import { throwIfAborted, waitUntilSettled } from '../../abort';
import type { BlobLocation } from '../format/blob/blob-files';
import { getBlobLayout } from '../format/blob/blob-layout';
import type { StoredBlob } from '../format/blob/chunk-reader';
import { createUuid } from '../format/crypto/uuid';
import type { BlobAddress, StoredItem } from '../model/entities';
import type { KeyRecord } from '../format/header/key-record';
import { IndexStore } from '../format/index/index-store';
import type { VaultContext } from '../format/vault-context';
import { VaultError } from '../model/vault-error';
import { BLOBS_DIRECTORY, getDirectoryPath, ignoreStorageError } from '../format/vault-files';

export interface AllocatedBlob extends BlobAddress, BlobLocation {}

export interface WriteOptions {
  /** The operation makes further commits, so only a large backlog of deltas is compacted. */
  readonly isOperationRunning?: boolean;
  /** Permits writing to a backup, and skips orphan cleanup, which the backup writer does itself. */
  readonly isBackupWrite?: boolean;
}

interface CoreOptions {
  readonly keyRecord: KeyRecord;
  readonly isReadOnly: boolean;
  /** Restores the invariants after a crash or a failed write. Runs in the writer queue. */
  readonly recoverVault: (core: VaultCore) => Promise<void>;
}

/** The state of an unlocked vault, its single writer queue, and the tasks that a lock awaits. */
export class VaultCore {
  readonly context: VaultContext;
  readonly store: IndexStore;
  readonly isReadOnly: boolean;
  /** Blobs that are being written or await their commit. Orphan cleanup leaves them alone. */
  readonly pendingBlobIds = new Set<string>();
  /** Blobs that are being written to the staging storage. */
  readonly stagingBlobIds = new Set<string>();
  readonly openReaders = new Set<{ close(): Promise<void> }>();
  keyRecord: KeyRecord;
  /** Files whose key record is missing, damaged or older than `keyRecord`. */
  outdatedKeyRecordFiles: readonly string[] = [];
  isRecoveryDue = true;
  hasAllocatedBlobs = false;
  /** Running copies of an earlier index. Tombstoned files are kept until there is none. */
  snapshotCount = 0;
  /** Files in the directory that receives writes, as last listed plus those allocated since. */
  directoryFileCount = 0;

  private readonly recoverVault: CoreOptions['recoverVault'];
  private readonly writerQueue = new PQueue({ concurrency: 1 });
  private readonly runningTasks = new Set<Promise<unknown>>();
  private readonly closeController = new AbortController();
  private loading: Promise<void> = Promise.resolve();

  constructor(context: VaultContext, { keyRecord, isReadOnly, recoverVault }: CoreOptions) {
    this.context = context;
    this.store = new IndexStore(context);
    this.keyRecord = keyRecord;
    this.isReadOnly = isReadOnly;
    this.recoverVault = recoverVault;
  }

  /** Resolves at the first, possibly provisional, state of the index. Loading continues. */
  async startLoading(): Promise<void> {
    await new Promise<void>((resolve) => {
      const unsubscribe = this.store.subscribe(() => {
        unsubscribe();
        resolve();
      });
      const options = { signal: this.closeController.signal, isReadOnly: this.isReadOnly };
      this.loading = this.runExclusive(() => this.store.loadSlots(options));
      this.loading.catch(() => {});
    });
    if (this.store.loadState === 'failed') await this.loading;
  }

  async waitUntilLoaded(): Promise<void> {
    if (this.store.loadState === 'loaded') return;
    await this.loading;
    this.throwIfCancelled();
  }

  async waitUntilIdle(): Promise<void> {
    // An empty write runs a due recovery. If that fails, the next real write reports it.
    await this.runWrite(() => Promise.resolve()).catch(() => {});
    await this.writerQueue.onIdle();
  }

  getViewOnlyReason(): 'readOnly' | 'backup' | null {
    if (this.store.index.properties.isBackup) return 'backup';
    return this.isReadOnly ? 'readOnly' : null;
  }

  throwIfViewOnly(): void {
    const reason = this.getViewOnlyReason();
    if (reason) throw new VaultError('viewOnly', `vault is view-only: ${reason}`);
  }

  createId(): string {
    return createUuid(this.context.sodium);
  }

  getDirectoryPath(directoryIndex: number): string {
    return getDirectoryPath(this.store.index.properties, directoryIndex);
  }

  getStoredBlob(item: StoredItem): StoredBlob {
    return {
      directoryPath: this.getDirectoryPath(item.blobDirectoryIndex),
      blobId: item.blobId,
      layout: getBlobLayout(this.context.limits, item),
    };
  }

  throwIfCancelled(signal?: AbortSignal): void {
    throwIfAborted(signal);
    if (this.closeController.signal.aborted) throw new VaultError('locked', 'vault is closed');
  }

  /** Keeps the keys alive until `task` ends. A long task calls `throwIfCancelled` regularly. */
  async runTask<Result>(task: () => Promise<Result>): Promise<Result> {
    this.throwIfCancelled();
    const runningTask = task();
    this.runningTasks.add(runningTask);
    try {
      return await runningTask;
    } finally {
      this.runningTasks.delete(runningTask);
    }
  }

  /** Awaits a caller's source, decoder or output, which can stall and must not block `close`. */
  async waitForCaller<Result>(value: Promise<Result> | Result): Promise<Result> {
    await waitUntilSettled(Promise.resolve(value), this.closeController.signal);
    this.throwIfCancelled();
    return value;
  }

  /** Runs `task` in the writer queue, whatever state the vault is in. */
  runExclusive<Result>(task: () => Promise<Result>): Promise<Result> {
    return this.runTask(() => this.writerQueue.add(task));
  }

  /** Runs `task` in the writer queue, on a completely loaded and recovered vault. */
  runWrite<Result>(task: () => Promise<Result>, options: WriteOptions = {}): Promise<Result> {
    return this.runExclusive(async () => {
      await this.waitUntilLoaded();
      if (this.isReadOnly || !options.isBackupWrite) this.throwIfViewOnly();
      if (this.isRecoveryDue && !options.isBackupWrite) {
        // A full drive must still accept the deletion that frees it.
        await ignoreStorageError(this.recoverVault(this), 'driveFull');
      }
      const result = await task();
      this.scheduleCompaction(options.isOperationRunning ?? this.pendingBlobIds.size > 0);
      return result;
    });
  }

  /** Assigns `blobId` a directory, committing a new one if needed. Call within `runWrite`. */
  async allocateBlob(blobId: string): Promise<AllocatedBlob> {
    const { storage, limits } = this.context;
    let { overflowDirectoryIds } = this.store.index.properties;
    if (this.directoryFileCount >= limits.directoryFileCount) {
      overflowDirectoryIds = [...overflowDirectoryIds, this.createId()];
      await this.requestRecoveryOnFailure(() =>
        this.store.commitChanges([{ type: 'updateProperties', patch: { overflowDirectoryIds } }]),
      );
      this.directoryFileCount = 0;
    }
    const directoryIndex = overflowDirectoryIds.length;
    const directoryPath = this.getDirectoryPath(directoryIndex);
    // Also after an earlier commit, since a full drive may have refused to create the directory.
    if (this.directoryFileCount === 0 && directoryIndex > 0) {
      await storage.createDirectory(directoryPath);
      await storage.syncDirectory(BLOBS_DIRECTORY);
    }
    this.directoryFileCount++;
    this.hasAllocatedBlobs = true;
    return { blobId, directoryIndex, directoryPath };
  }

  /** For a step that can leave orphans behind when it fails. */
  async requestRecoveryOnFailure<Result>(step: () => Promise<Result>): Promise<Result> {
    try {
      return await step();
    } catch (error) {
      this.isRecoveryDue = true;
      throw error;
    }
  }

  async close(): Promise<void> {
    this.closeController.abort();
    await Promise.allSettled([...this.runningTasks]);
    await Promise.allSettled([...this.openReaders].map((reader) => reader.close()));
    this.context.keys.zeroKeys();
    this.context.bufferPool.zeroBuffers();
    this.store.discardIndex();
  }

  /** Queued behind the commit, so that the caller and the screen do not wait for it. */
  private scheduleCompaction(isOperationRunning: boolean): void {
    if (!this.store.isCompactionDue(isOperationRunning)) return;
    // A failed compaction loses nothing and stays due.
    this.runExclusive(async () => {
      this.throwIfCancelled();
      if (this.store.isCompactionDue(isOperationRunning)) await this.store.compactSlots();
    }).catch(() => {});
  }
}
