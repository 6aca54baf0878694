import PQueue from 'p-queue';
import type { ByteStream, RandomAccessReader } from '../../ports/byte-io';
import type { Decompressor } from '../../ports/decompressor';
import { throwIfAborted } from '../abort';
import { ArchiveError } from './archive-error';
import { openEntryStream, readDataOffset } from './entry-stream';
import type { EntryLocation } from './list-entries';

/** Holds most photos whole. An import on a phone has four entries open at a time. */
const BUFFER_BYTES = 10 * 1024 * 1024;
/** Of a larger entry. It covers a parser's steps back within the metadata of a video. */
const WINDOW_BYTES = 4 * 1024 * 1024;
const STEP_BYTES = 1024 * 1024;
/** A sidecar takes no large buffer. */
const MIN_POOLED_BYTES = 64 * 1024;

interface EntryContext {
  readonly decompressor: Decompressor;
  readonly signal: AbortSignal;
  /** Buffers of closed readers. One per entry would be allocated faster than it is collected. */
  readonly bufferPool: Uint8Array[];
}

export interface EntryReader extends RandomAccessReader {
  /** The whole content, valid until `close`. Null if it is too large to hold. */
  readContent(): Promise<Uint8Array | null>;
}

export function isEntryReader(reader: RandomAccessReader): reader is EntryReader {
  return 'readContent' in reader;
}

/**
 * Makes an entry seekable without a temporary file. Its latest bytes stay in a ring buffer; a read
 * beyond them inflates up to its offset, and one before them starts again. Reading from start to
 * end checks the CRC-32. Closing the reader closes `archive`.
 */
export async function openEntryReader(
  { decompressor, signal, bufferPool }: EntryContext,
  archive: RandomAccessReader,
  location: EntryLocation,
): Promise<EntryReader> {
  const { sizeBytes, crc32, method } = location;
  if (sizeBytes === 0 && crc32 !== 0) {
    throw new ArchiveError('entryDamaged', `empty content has CRC-32 ${crc32}`);
  }
  const dataOffset = await readDataOffset(archive, location);
  const isPooled = sizeBytes >= MIN_POOLED_BYTES;
  const buffer = isPooled
    ? (bufferPool.pop() ?? new Uint8Array(BUFFER_BYTES))
    : new Uint8Array(sizeBytes);
  const ring = buffer.subarray(0, sizeBytes <= BUFFER_BYTES ? sizeBytes : WINDOW_BYTES);
  const queue = new PQueue({ concurrency: 1 });
  let stream: ByteStream | null = null;
  /** The count of bytes that `stream` has returned. */
  let endOffset = 0;
  /** How far reads have covered the content without a gap. Only a read past it may skip the check. */
  let contiguousBytes = 0;
  let isClosed = false;

  async function resetStream(): Promise<void> {
    await stream?.close();
    stream = null;
    endOffset = 0;
  }

  /** Afterwards, `ring` holds the byte at `offset`. */
  async function advanceTo(offset: number): Promise<void> {
    if (offset < endOffset - ring.length) await resetStream();
    while (endOffset <= offset) {
      throwIfAborted(signal);
      if (isClosed) throw new Error('entry reader is closed');
      stream ??= openEntryStream(decompressor, archive, location, dataOffset);
      const ringOffset = endOffset % ring.length;
      try {
        endOffset += await stream.readBytes(ring.subarray(ringOffset, ringOffset + STEP_BYTES));
      } catch (error) {
        await resetStream();
        throw error;
      }
    }
  }

  async function readRange(offset: number, target: Uint8Array): Promise<number> {
    const length = Math.max(0, Math.min(target.length, sizeBytes - offset));
    if (offset <= contiguousBytes) contiguousBytes = Math.max(contiguousBytes, offset + length);
    else if (method === 'stored' && sizeBytes > ring.length) {
      return archive.readRange(dataOffset + offset, target.subarray(0, length));
    }
    for (let position = offset; position < offset + length;) {
      await advanceTo(position);
      const ringOffset = position % ring.length;
      const byteCount = Math.min(endOffset, offset + length) - position;
      const bytes = ring.subarray(ringOffset, ringOffset + byteCount);
      target.set(bytes, position - offset);
      position += bytes.length;
    }
    return length;
  }

  return {
    sizeBytes,
    readRange: (offset, target) => queue.add(() => readRange(offset, target)),
    async readContent() {
      if (sizeBytes > ring.length) return null;
      if (sizeBytes > 0) await queue.add(() => advanceTo(sizeBytes - 1));
      return ring;
    },
    async close() {
      if (isClosed) return;
      isClosed = true;
      await queue.add(resetStream);
      if (isPooled) bufferPool.push(buffer);
      await archive.close();
    },
  };
}
