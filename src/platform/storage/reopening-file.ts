import { runAndClose } from '../../lib/byte-io';
import { ignoreExpectedError } from '../../lib/error-log';
import type { AppLifecycle } from '../../ports/app-lifecycle';
import { StorageError, isStorageError } from '../../ports/storage-error';
import type { ReadableFile } from '../../ports/vault-storage';

export const IDLE_TIMEOUT_MS = 100;

/**
 * A file on a drive that holds a descriptor only while it is being read, because Android signals
 * every process with an open file on a volume before it unmounts it.
 */
export class ReopeningFile implements ReadableFile {
  readonly sizeBytes: number;
  readonly isCacheBypassed: boolean;
  private descriptor: Promise<ReadableFile> | null;
  private closing: Promise<void> = Promise.resolve();
  private cancelTimer: (() => void) | undefined;
  private activeReadCount = 0;
  private totalReadCount = 0;
  private isPinned = false;
  private isClosed = false;

  constructor(
    private readonly lifecycle: AppLifecycle,
    file: ReadableFile,
    private readonly openFile: () => Promise<ReadableFile>,
    private readonly onClose?: () => void,
  ) {
    this.sizeBytes = file.sizeBytes;
    this.isCacheBypassed = file.isCacheBypassed;
    this.descriptor = Promise.resolve(file);
    this.resetTimer();
  }

  readonly readRange = async (offset: number, target: Uint8Array): Promise<number> => {
    const wasBusy = this.activeReadCount++ > 0;
    const readNumber = ++this.totalReadCount;
    const descriptor = (this.descriptor ??= this.reopenFile());
    this.resetTimer();
    try {
      return await (await descriptor).readRange(offset, target);
    } catch (error) {
      // EIO closes the descriptor natively, which also fails the overlapping reads of good sectors.
      const hasOverlapped = wasBusy || readNumber !== this.totalReadCount;
      if (descriptor === this.descriptor) await this.closeDescriptor();
      if (!hasOverlapped || !isStorageError(error, 'ioError')) throw error;
      return await runAndClose(await this.reopenFile(), (file) => file.readRange(offset, target));
    } finally {
      this.activeReadCount--;
      this.resetTimer();
    }
  };

  readonly close = (): Promise<void> => {
    this.isClosed = true;
    this.resetTimer();
    this.onClose?.();
    return this.closeDescriptor();
  };

  /** Holds the descriptor until `close`, so that the file stays readable without its name. */
  async pinDescriptor(): Promise<void> {
    this.isPinned = true;
    this.resetTimer();
    // The next read reports a failure.
    await (this.descriptor ??= this.reopenFile()).catch(ignoreExpectedError);
  }

  private async reopenFile(): Promise<ReadableFile> {
    if (this.isClosed) throw new StorageError('ioError', 'file is closed');
    const file = await this.openFile();
    if (file.isCacheBypassed || !this.isCacheBypassed) return file;
    await file.close();
    throw new StorageError('ioError', 'bypassCache is not in effect on the reopened file');
  }

  /** Also waits for an earlier descriptor that is still closing. */
  private closeDescriptor(): Promise<void> {
    const { descriptor } = this;
    this.descriptor = null;
    this.closing = this.closing.then(() =>
      descriptor?.then((file) => file.close(), ignoreExpectedError),
    );
    return this.closing;
  }

  private resetTimer(): void {
    this.cancelTimer?.();
    const isIdle = this.activeReadCount === 0 && !this.isPinned && !this.isClosed;
    this.cancelTimer = isIdle
      ? this.lifecycle.startTimer(IDLE_TIMEOUT_MS, () => void this.closeDescriptor())
      : undefined;
  }
}
