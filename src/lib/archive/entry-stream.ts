import type { ByteStream, RandomAccessReader } from '../../ports/byte-io';
import { InflateError, type Decompressor } from '../../ports/decompressor';
import { readByteRange } from '../byte-io';
import { ArchiveError } from './archive-error';
import type { EntryLocation } from './list-entries';

// The local file header: APPNOTE 4.3.7.
const HEADER_BYTES = 30;
const HEADER_SIGNATURE = 0x04034b50;
const NAME_LENGTH_OFFSET = 26;
const EXTRA_LENGTH_OFFSET = 28;

/** The offset of an entry's data. Its header's extra field can differ from the directory's. */
export async function readDataOffset(
  archive: RandomAccessReader,
  { headerOffset }: EntryLocation,
): Promise<number> {
  const header = await readByteRange(archive, headerOffset, HEADER_BYTES);
  const view = new DataView(header.buffer);
  if (header.length < HEADER_BYTES || view.getUint32(0, true) !== HEADER_SIGNATURE) {
    throw new ArchiveError('entryDamaged', `no local header at headerOffset ${headerOffset}`);
  }
  const nameBytes = view.getUint16(NAME_LENGTH_OFFSET, true);
  return headerOffset + HEADER_BYTES + nameBytes + view.getUint16(EXTRA_LENGTH_OFFSET, true);
}

/**
 * An entry's content, and never more than its stated size. The read that would return the last byte
 * rejects with `entryDamaged` unless the size and the CRC-32 match.
 */
export function openEntryStream(
  decompressor: Decompressor,
  archive: RandomAccessReader,
  { compressedBytes, sizeBytes, crc32, method }: EntryLocation,
  dataOffset: number,
): ByteStream {
  let inputOffset = 0;
  let outputOffset = 0;
  const input = {
    async readBytes(target: Uint8Array): Promise<number> {
      const range = target.subarray(0, compressedBytes - inputOffset);
      const byteCount = range.length && (await archive.readRange(dataOffset + inputOffset, range));
      inputOffset += byteCount;
      return byteCount;
    },
  };
  const stream = decompressor.openStream(input, method);

  const readOutput = (target: Uint8Array): Promise<number> =>
    stream.readBytes(target).catch((cause: unknown) => {
      if (!(cause instanceof InflateError)) throw cause;
      throw new ArchiveError('entryDamaged', 'deflate stream is malformed', { cause });
    });

  return {
    async readBytes(target) {
      const range = target.subarray(0, sizeBytes - outputOffset);
      if (range.length === 0) return 0;
      const byteCount = await readOutput(range);
      outputOffset += byteCount;
      const isAtEnd = outputOffset === sizeBytes;
      if (byteCount === 0 || (isAtEnd && (await readOutput(new Uint8Array(1))) > 0)) {
        throw new ArchiveError('entryDamaged', `content does not have sizeBytes ${sizeBytes}`);
      }
      if (isAtEnd && stream.getCrc32() !== crc32) {
        throw new ArchiveError('entryDamaged', `CRC-32 is ${stream.getCrc32()}, expected ${crc32}`);
      }
      return byteCount;
    },
    close: () => stream.close(),
  };
}
