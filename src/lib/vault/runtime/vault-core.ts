import PQueue from 'p-queue';
import type { Unsubscribe } from '../../../ports/unsubscribe';
import { throwIfAborted, waitUntilSettled } from '../../abort';
import { createErrorRecorder, ignoreExpectedError } from '../../error-log';
import { getBlobLayout } from '../format/blob/blob-layout';
import type { StoredBlob } from '../format/blob/chunk-reader';
import { createUuid } from '../format/crypto/uuid';
import type { StoredItem, VaultIndex } from '../model/entities';
import type { IndexEdit } from '../model/index-change';
import type { KeyRecordState } from '../format/header/read-header';
import { IndexStore } from '../format/index/index-store';
import type { VaultContext } from '../format/vault-context';
import { isVaultError, VaultError } from '../model/vault-error';
import { getDirectoryPath, ignoreStorageError } from '../format/vault-files';
import { BlobAllocator } from './blob-allocator';
import { EarlyEditQueue } from './early-edit-queue';
import { KeyRecordStore } from './key-record-store';

/** `newerVersion`: a later release has set a `minWriterVersion` above this one's. */
export type ViewOnlyReason = 'backup' | 'newerVersion' | 'readOnly';

interface OpenReader {
  close(): Promise<void>;
}

export interface WriteOptions {
  /** The operation makes further commits, so the removal of deleted names waits for its end. */
  readonly isOperationRunning?: boolean;
  /** Permits writing to a backup, and skips orphan cleanup, which the backup writer does itself. */
  readonly isBackupWrite?: boolean;
}

interface CoreOptions extends KeyRecordState {
  readonly isReadOnly: boolean;
  /** Restores the invariants after a crash or a failed write. Runs in the writer queue. */
  readonly recoverVault: (core: VaultCore) => Promise<void>;
}

/** The state of an unlocked vault, its single writer queue, and the tasks that a lock awaits. */
export class VaultCore {
  readonly context: VaultContext;
  readonly store: IndexStore;
  readonly keyRecords: KeyRecordStore;
  readonly allocator: BlobAllocator;
  readonly earlyEdits = new EarlyEditQueue();
  readonly isReadOnly: boolean;

  private readonly recoverVault: CoreOptions['recoverVault'];
  private readonly writerQueue = new PQueue({ concurrency: 1 });
  private readonly runningTasks = new Set<Promise<unknown>>();
  private readonly closeController = new AbortController();
  private loading: Promise<void> = Promise.resolve();
  private readonly openReaders = new Set<OpenReader>();
  private isRecovered = false;
  private snapshotCount = 0;

  constructor(context: VaultContext, { isReadOnly, recoverVault, ...keyRecordState }: CoreOptions) {
    this.context = context;
    this.store = new IndexStore(context);
    this.keyRecords = new KeyRecordStore(context, keyRecordState);
    this.allocator = new BlobAllocator(context, this.store, () => this.requestRecovery());
    this.isReadOnly = isReadOnly;
    this.recoverVault = recoverVault;
  }

  /** Resolves at the first, possibly provisional, state of the index. Loading continues. */
  async startLoading({ isIoErrorDamage = false } = {}): Promise<void> {
    await new Promise<void>((resolve) => {
      const unsubscribe = this.store.subscribe(() => {
        unsubscribe();
        resolve();
      });
      const options = {
        signal: this.closeController.signal,
        isReadOnly: this.isReadOnly,
        isIoErrorDamage,
      };
      this.loading = this.enqueueTask(() => this.store.loadSlots(options));
      this.loading.catch(createErrorRecorder('loadIndex'));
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
    await this.enqueueWrite(() => Promise.resolve()).catch((error: unknown) => {
      if (!isVaultError(error, 'viewOnly')) createErrorRecorder('recoverVault')(error);
    });
    await this.writerQueue.onIdle();
  }

  getViewOnlyReason(): ViewOnlyReason | null {
    if (this.store.index.properties.isBackup) return 'backup';
    if (!this.store.isWritable) return 'newerVersion';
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
    this.earlyEdits.stopAccepting();
    return this.enqueueTask(task);
  }

  /** Runs `task` in the writer queue, on a completely loaded and recovered vault. */
  runWrite<Result>(task: () => Promise<Result>, options?: WriteOptions): Promise<Result> {
    this.earlyEdits.stopAccepting();
    return this.enqueueWrite(task, options);
  }

  /** Like `runWrite`, except that it may precede the orphan cleanup of an unlock. */
  async commitEdits(createEdits: (index: VaultIndex) => readonly IndexEdit[]): Promise<void> {
    this.throwIfCancelled();
    const { store } = this;
    let edits: readonly IndexEdit[] | undefined;
    const getEdits = (): readonly IndexEdit[] => (edits ??= createEdits(store.index));
    const attempt = this.earlyEdits.attemptCommit(() => store.commitInPlace(getEdits()));
    const write = this.enqueueWrite(async () => {
      if (!(await attempt)) await store.commitChanges(getEdits());
    });
    // If the edit is committed early, the next write reports a recovery that fails after it.
    write.catch(ignoreExpectedError);
    if (!(await attempt) || getEdits().length === 0) await write;
  }

  /** Whether the blob directories may hold files that the index does not account for. */
  isRecoveryDue(): boolean {
    return !this.isRecovered;
  }

  /** Makes the next write start with a recovery. */
  requestRecovery(): void {
    this.isRecovered = false;
  }

  /** Runs the steps that make the drive consistent. A request made meanwhile stays due. */
  runRecovery(steps: () => Promise<void>): Promise<void> {
    this.isRecovered = true;
    return this.requestRecoveryOnFailure(steps);
  }

  /** For a step that can leave orphans behind when it fails. */
  async requestRecoveryOnFailure<Result>(step: () => Promise<Result>): Promise<Result> {
    try {
      return await step();
    } catch (error) {
      this.requestRecovery();
      throw error;
    }
  }

  /** Keeps the files of the current index on the drive, while it is being copied. */
  retainFiles(): Unsubscribe {
    this.snapshotCount++;
    return () => void this.snapshotCount--;
  }

  areFilesRetained(): boolean {
    return this.snapshotCount > 0;
  }

  /** Closes `reader` with the vault, unless the returned function is called first. */
  trackReader(reader: OpenReader): Unsubscribe {
    this.openReaders.add(reader);
    return () => void this.openReaders.delete(reader);
  }

  async close(): Promise<void> {
    this.closeController.abort();
    await Promise.allSettled([...this.runningTasks]);
    await Promise.allSettled([...this.openReaders].map((reader) => reader.close()));
    this.context.keys.zeroKeys();
    this.context.bufferPool.zeroBuffers();
    this.store.discardIndex();
  }

  private enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
    return this.runTask(() => this.writerQueue.add(task));
  }

  private enqueueWrite<Result>(
    task: () => Promise<Result>,
    options: WriteOptions = {},
  ): Promise<Result> {
    return this.enqueueTask(async () => {
      await this.prepareWrite(options).finally(() => this.earlyEdits.close());
      const result = await task();
      this.scheduleCompaction(
        options.isOperationRunning ?? this.allocator.getPendingBlobIds().size > 0,
      );
      return result;
    });
  }

  private async prepareWrite({ isBackupWrite }: WriteOptions): Promise<void> {
    await this.waitUntilLoaded();
    const isPermitted = isBackupWrite && !this.isReadOnly && this.store.isWritable;
    if (!isPermitted) this.throwIfViewOnly();
    if (isBackupWrite) await this.keyRecords.restoreRecords();
    else if (!this.isRecovered) {
      // A full drive must still accept the deletion that frees it.
      await ignoreStorageError(this.recoverVault(this), 'driveFull');
    }
  }

  /** Queued behind the commit, so that the caller and the screen do not wait for it. */
  private scheduleCompaction(isOperationRunning: boolean): void {
    if (!this.store.isCompactionDue(isOperationRunning)) return;
    // A failed compaction loses nothing and stays due.
    this.runExclusive(async () => {
      this.throwIfCancelled();
      if (!this.store.isCompactionDue(isOperationRunning)) return;
      await this.store.compactSlots(isOperationRunning);
    }).catch(createErrorRecorder('compactIndex'));
  }
}
