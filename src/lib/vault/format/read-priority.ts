import PQueue from 'p-queue';

/** One request keeps the drive busy while JavaScript handles the end of the other. */
const MAX_CONCURRENT_WRITES = 2;
/** A screen of thumbnails can span more packs than are read at once. */
const MAX_WAIT_ROUNDS = 2;

/**
 * Holds blob writes back while the user waits for a picture. A drive serves one request at a time,
 * so each step of a read would otherwise wait behind several requests of an import.
 */
export class ReadPriority {
  private readonly runningReads = new Set<Promise<unknown>>();
  private readonly writeQueue = new PQueue({ concurrency: MAX_CONCURRENT_WRITES });

  trackRead<Result>(read: Promise<Result>): Promise<Result> {
    this.runningReads.add(read);
    return read.finally(() => this.runningReads.delete(read));
  }

  /** The number of rounds is limited, so that scrolling cannot stop an import. */
  async waitForReads(): Promise<void> {
    for (let round = 0; round < MAX_WAIT_ROUNDS && this.runningReads.size > 0; round++) {
      await Promise.allSettled([...this.runningReads]);
    }
  }

  /** For a write or a sync, either of which occupies the drive for its whole duration. */
  runWrite(write: () => Promise<void>): Promise<void> {
    return this.writeQueue.add(() => this.waitForReads().then(write));
  }
}
