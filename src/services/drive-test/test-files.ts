import { throwIfAborted } from '../../lib/abort';
import { runAndClose } from '../../lib/byte-io';
import { isStorageError } from '../../ports/storage-error';
import type { VaultStorage } from '../../ports/vault-storage';
import { getTestFilePath } from './test-directory';
import { BLOCK_BYTES, type TestPattern } from './test-pattern';

export interface TestFile {
  readonly path: string;
  readonly firstBlockIndex: number;
  blockCount: number;
}

/** A drive that wraps around overwrites its own file system, which then fails in these ways. */
export function isDriveFault(error: unknown): boolean {
  return isStorageError(error, 'ioError', 'readOnly', 'notFound');
}

/** The files of one drive test, which hold consecutive blocks of its pattern. */
export class TestFiles {
  readonly files: TestFile[] = [];
  blockCount = 0;
  private readonly block = new Uint8Array(BLOCK_BYTES);

  constructor(
    private readonly storage: VaultStorage,
    private readonly pattern: TestPattern,
    private readonly signal: AbortSignal,
  ) {}

  /** Whatever was written before a failure is synced, and stays in `files`. */
  async appendFile(blockCount: number, onBlock: () => void): Promise<void> {
    const path = getTestFilePath(this.files.length);
    await runAndClose(await this.storage.writeTempFile(path), async (handle) => {
      const file: TestFile = { path, firstBlockIndex: this.blockCount, blockCount: 0 };
      this.files.push(file);
      try {
        while (file.blockCount < blockCount) {
          throwIfAborted(this.signal);
          this.pattern.fillBlock(this.block, this.blockCount);
          await handle.writeRange(file.blockCount * BLOCK_BYTES, this.block);
          file.blockCount++;
          this.blockCount++;
          onBlock();
        }
      } finally {
        if (!this.signal.aborted) await handle.syncFile();
      }
    });
  }

  /** Reads the blocks of `file` from `startIndex` to `endIndex`. An unreadable one is not intact. */
  async countIntactBlocks(
    file: TestFile,
    [startIndex, endIndex]: readonly [number, number],
    onBlock?: () => void,
  ): Promise<number> {
    const ignoreFault = (error: unknown): null => {
      if (isDriveFault(error)) return null;
      throw error;
    };
    const reader = await this.storage.readFile(file.path, { bypassCache: true }).catch(ignoreFault);
    let intactCount = 0;
    try {
      for (let index = startIndex; index < endIndex; index++) {
        throwIfAborted(this.signal);
        const byteCount = await reader
          ?.readRange(index * BLOCK_BYTES, this.block)
          .catch(ignoreFault);
        const isIntact =
          byteCount === BLOCK_BYTES &&
          this.pattern.isBlockIntact(this.block, file.firstBlockIndex + index);
        if (isIntact) intactCount++;
        onBlock?.();
      }
      return intactCount;
    } finally {
      await reader?.close();
    }
  }
}
