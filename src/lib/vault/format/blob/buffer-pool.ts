/** For the 16 files that the CLI imports at once. The pool grows only to its peak use. */
const MAX_IDLE_COUNT = 48;

/** Reuses chunk buffers, since allocating 3 MiB per file costs a tenth of encrypting a photo. */
export class BufferPool {
  private readonly bufferBytes: number;
  private readonly idleBuffers: Uint8Array[] = [];

  constructor(bufferBytes: number) {
    this.bufferBytes = bufferBytes;
  }

  /** The two ciphertext buffers alternate, so that I/O overlaps with the cipher. */
  async runWithBuffers<Result>(
    task: (plaintext: Uint8Array, ciphertexts: readonly Uint8Array[]) => Promise<Result>,
  ): Promise<Result> {
    const buffers = [0, 1, 2].map(() => this.idleBuffers.pop() ?? new Uint8Array(this.bufferBytes));
    try {
      return await task(buffers[0]!, buffers.slice(1));
    } finally {
      if (this.idleBuffers.length < MAX_IDLE_COUNT) this.idleBuffers.push(...buffers);
      else buffers.forEach((buffer) => buffer.fill(0));
    }
  }

  zeroBuffers(): void {
    this.idleBuffers.splice(0).forEach((buffer) => buffer.fill(0));
  }
}
