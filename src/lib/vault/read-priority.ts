/**
 * Holds blob writes back while the user waits for a picture. A drive serves one request at a time,
 * so each step of a read would otherwise wait behind several chunks of an import.
 */
export class ReadPriority {
  private readonly runningReads = new Set<Promise<unknown>>();

  trackRead<Result>(read: Promise<Result>): Promise<Result> {
    this.runningReads.add(read);
    return read.finally(() => this.runningReads.delete(read));
  }

  /** Reads that start later are not awaited, so continuous scrolling cannot stop an import. */
  async waitForReads(): Promise<void> {
    await Promise.allSettled([...this.runningReads]);
  }
}
