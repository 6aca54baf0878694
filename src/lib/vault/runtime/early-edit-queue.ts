import PQueue from 'p-queue';

/**
 * Lets edits overtake the listing of the blob directories in a session's first recovery, which
 * takes seconds. They overtake nothing else, and never run beside another write.
 */
export class EarlyEditQueue {
  private readonly queue = new PQueue({ concurrency: 1, autoStart: false });
  private isAccepting = true;
  private isClosed = false;

  /**
   * Resolves to false if the edit must be committed in the writer queue instead. Once `commitEdit`
   * has returned false, that holds for all later edits, which keeps their order.
   */
  async attemptCommit(commitEdit: () => Promise<boolean>): Promise<boolean> {
    if (!this.isAccepting) return false;
    return this.queue.add(async () => {
      const isCommitted = !this.isClosed && (await commitEdit());
      if (!isCommitted) this.isClosed = true;
      return isCommitted;
    });
  }

  /** Call when a task enters the writer queue that later edits must follow. */
  stopAccepting(): void {
    this.isAccepting = false;
  }

  /** Commits edits until `readDrive` ends. It must neither write nor use an editable field. */
  async runDuringRead<Result>(readDrive: () => Promise<Result>): Promise<Result> {
    // A drive serves one request at a time, so the edits that are waiting go first.
    await this.queue.start().onIdle();
    try {
      return await readDrive();
    } finally {
      await this.close();
    }
  }

  /** Resolves when no edit is running. */
  close(): Promise<void> {
    this.stopAccepting();
    this.isClosed = true;
    return this.queue.start().onIdle();
  }
}
