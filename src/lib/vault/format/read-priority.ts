import PQueue from 'p-queue';

/** One write keeps the drive busy while JavaScript handles the end of the other. */
const MAX_CONCURRENT_WRITES = 2;

/**
 * Holds blob writes back while the user waits for a picture. A drive serves one request at a time,
 * so each step of a read would otherwise wait behind several chunks of an import.
 */
export class ReadPriority {
  private readonly runningReads = new Set<Promise<unknown>>();
  private readonly writeQueue = new PQueue({ concurrency: MAX_CONCURRENT_WRITES });

  trackRead<Result>(read: Promise<Result>): Promise<Result> {
    this.runningReads.add(read);
    return read.finally(() => this.runningReads.delete(read));
  }

  /** Reads that start during the wait are not awaited, so scrolling cannot stop an import. */
  runWrite(write: () => Promise<void>): Promise<void> {
    return this.writeQueue.add(() => Promise.allSettled([...this.runningReads]).then(write));
  }
}
