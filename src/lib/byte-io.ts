import type { ByteStream, RandomAccessReader } from '../ports/byte-io';

/** The result is shorter than `length` only at end of file. */
export async function readByteRange(
  reader: Pick<RandomAccessReader, 'readRange'>,
  offset: number,
  length: number,
): Promise<Uint8Array> {
  const bytes = new Uint8Array(length);
  return bytes.subarray(0, await reader.readRange(offset, bytes));
}

export function createMemoryReader(bytes: Uint8Array): RandomAccessReader {
  return {
    sizeBytes: bytes.length,
    readRange(offset, target) {
      const range = bytes.subarray(offset, offset + target.length);
      target.set(range);
      return Promise.resolve(range.length);
    },
    close: () => Promise.resolve(),
  };
}

/** Closing the stream closes `reader`. */
export function createReaderStream(reader: RandomAccessReader): ByteStream {
  let offset = 0;
  return {
    async readBytes(target) {
      const byteCount = await reader.readRange(offset, target);
      offset += byteCount;
      return byteCount;
    },
    close: () => reader.close(),
  };
}

/** Runs `task` with `resource`, and closes the resource however the task ends. */
export async function runAndClose<Resource extends { close(): Promise<void> }, Result>(
  resource: Resource,
  task: (resource: Resource) => Promise<Result>,
): Promise<Result> {
  try {
    return await task(resource);
  } finally {
    await resource.close();
  }
}
