/** Sequential input of possibly unknown length. */
export interface ByteStream {
  /** Reads up to `target.length` bytes and returns the count; 0 means end of stream. */
  readBytes(target: Uint8Array): Promise<number>;
  close(): Promise<void>;
}

export interface RandomAccessReader {
  /** Size when the reader was opened. */
  readonly sizeBytes: number;
  /**
   * Fills `target` from `offset` and returns the byte count, which is less than `target.length`
   * only at end of file. Calls may overlap.
   */
  readRange(offset: number, target: Uint8Array): Promise<number>;
  /** Idempotent, and never rejects. */
  close(): Promise<void>;
}
