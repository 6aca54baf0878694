import { throwIfAborted, waitUntilSettled } from '../../lib/abort';
import { isEntryReader, type EntryReader } from '../../lib/archive/entry-reader';
import { createReaderStream } from '../../lib/byte-io';
import { createErrorRecorder } from '../../lib/error-log';
import { createContentHasher, type Item, type TransferOptions } from '../../lib/vault';
import type { ByteStream, RandomAccessReader } from '../../ports/byte-io';
import type { SodiumApi } from '../../ports/sodium-api';
import type { SourceReader } from '../../ports/source-files';
import { throwSourceError } from './source-error';

const READ_BYTES = 1024 * 1024;

/** Reads reject with `SourceError`, and `close` never rejects. */
export interface OpenSource extends ByteStream {
  /** Null if the source is not seekable. */
  readonly reader: RandomAccessReader | null;
  /** Only for an entry of an archive, whose URI no decoder can open. */
  readonly readContent?: EntryReader['readContent'];
}

/** Another app can stall a call indefinitely, and a lock must not wait for it. */
export async function runUntilAborted<Result>(
  signal: AbortSignal | undefined,
  task: () => Promise<Result>,
  discardResult?: (result: Result) => unknown,
): Promise<Result> {
  throwIfAborted(signal);
  const promise = task();
  await waitUntilSettled(promise, signal);
  if (signal?.aborted) promise.then(discardResult).catch(createErrorRecorder('closeSource'));
  throwIfAborted(signal);
  return promise.catch(throwSourceError);
}

export async function openSource(
  sourceReader: SourceReader,
  uri: string,
  signal: AbortSignal | undefined,
): Promise<OpenSource> {
  const closeFile = (file: Pick<ByteStream, 'close'> | null): unknown => file?.close();
  const file = await runUntilAborted(signal, () => sourceReader.openRandomAccess(uri), closeFile);
  if (file) {
    const reader: RandomAccessReader = {
      sizeBytes: file.sizeBytes,
      async readRange(offset, target) {
        // Finding the duration of an unindexed recording reads all of it.
        throwIfAborted(signal);
        return file.readRange(offset, target).catch(throwSourceError);
      },
      close: () => file.close(),
    };
    const readContent = isEntryReader(file)
      ? () => file.readContent().catch(throwSourceError)
      : undefined;
    return { ...createReaderStream(reader), reader, readContent };
  }

  const stream = await runUntilAborted(signal, () => sourceReader.openStream(uri), closeFile);
  // An abandoned read may still complete, so it never receives the caller's buffer.
  const buffer = new Uint8Array(READ_BYTES);
  return {
    reader: null,
    async readBytes(target) {
      const range = buffer.subarray(0, target.length);
      const byteCount = await runUntilAborted(signal, () => stream.readBytes(range));
      target.set(buffer.subarray(0, byteCount));
      return byteCount;
    },
    close() {
      stream.close().catch(createErrorRecorder('closeSource'));
      return Promise.resolve();
    },
  };
}

export type ContentDigest = Pick<Item, 'contentHash' | 'sizeBytes'>;

/** Reads `source` to its end. */
export async function digestSource(
  sodium: SodiumApi,
  source: OpenSource,
  { signal, onProgress }: TransferOptions,
): Promise<ContentDigest> {
  const hasher = createContentHasher(sodium);
  const buffer = new Uint8Array(Math.min(READ_BYTES, source.reader?.sizeBytes || READ_BYTES));
  let sizeBytes = 0;
  for (let byteCount; (byteCount = await source.readBytes(buffer)) > 0; sizeBytes += byteCount) {
    throwIfAborted(signal);
    hasher.updateHash(buffer.subarray(0, byteCount));
    onProgress?.(byteCount);
  }
  return { contentHash: hasher.finalizeHash(), sizeBytes };
}
