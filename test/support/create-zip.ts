import { crc32, deflateRawSync } from 'node:zlib';
import type { RandomAccessReader } from '../../src/ports/byte-io';

export interface ZipEntry {
  /** Bytes are written without the UTF-8 flag. */
  readonly name: string | Uint8Array;
  readonly content?: Uint8Array | string;
  /** 8, deflate, by default. With any other, the content is stored. */
  readonly method?: number;
  readonly flags?: number;
  /** These two replace the true values in the headers. */
  readonly sizeBytes?: number;
  readonly crc32?: number;
  /** Instead of content: this many zeros, which take no memory in `createVirtualZip`. */
  readonly holeBytes?: number;
}

/** 5 January 2021, 10:10:10, local time. */
export const ZIP_MODIFIED_AT = new Date(2021, 0, 5, 10, 10, 10);
const DOS_DATE_TIME = ((41 << 9) | (1 << 5) | 5) * 65_536 + ((10 << 11) | (10 << 5) | 5);
const UTF8_FLAG = 0x800;
const ZIP64_MARKER = 0xffff_ffff;

/** Little-endian fields. Each digit of `layout` is the byte count of one. */
function packFields(layout: string, ...values: number[]): Buffer {
  return Buffer.concat(
    values.map((value, fieldIndex) => {
      const field = Buffer.alloc(8);
      field.writeUIntLE(value, 0, 6);
      return field.subarray(0, Number(layout[fieldIndex]));
    }),
  );
}

/** The archive's bytes in order. A number is a run of zeros. */
function createSegments(entries: readonly ZipEntry[], isZip64: boolean): (Buffer | number)[] {
  const segments: (Buffer | number)[] = [];
  const records: Buffer[] = [];
  let offset = 0;
  for (const { content = '', method = 8, holeBytes, ...entry } of entries) {
    const name = Buffer.from(entry.name);
    const bytes = Buffer.from(content);
    const data = method === 8 && !holeBytes ? deflateRawSync(bytes) : bytes;
    const dataBytes = holeBytes ?? data.length;
    const sizeBytes = entry.sizeBytes ?? holeBytes ?? bytes.length;
    const flags = (entry.flags ?? 0) | (typeof entry.name === 'string' ? UTF8_FLAG : 0);
    const sizes = isZip64 ? [ZIP64_MARKER, ZIP64_MARKER] : [dataBytes, sizeBytes];
    const checksum = entry.crc32 ?? crc32(bytes);
    const fields = [45, flags, method, DOS_DATE_TIME, checksum, ...sizes, name.length];
    const localExtra = isZip64 ? packFields('2288', 1, 16, sizeBytes, dataBytes) : Buffer.of();
    const extra = isZip64 ? packFields('22888', 1, 24, sizeBytes, dataBytes, offset) : Buffer.of();
    const header = packFields('4222444422', 0x04034b50, ...fields, localExtra.length);
    segments.push(header, name, localExtra, holeBytes ?? data);
    const tail = [extra.length, 0, 0, 0, 0, isZip64 ? ZIP64_MARKER : offset];
    records.push(packFields('4222244442222244', 0x02014b50, 45, ...fields, ...tail), name, extra);
    offset += header.length + name.length + localExtra.length + dataBytes;
  }
  const directory = Buffer.concat(records);
  const totals = [entries.length, entries.length, directory.length, offset];
  const end = isZip64
    ? [
        packFields('4822448888', 0x06064b50, 44, 45, 45, 0, 0, ...totals),
        packFields('4484', 0x07064b50, 0, offset + directory.length, 1),
        packFields('42222442', 0x06054b50, 0, 0, 0xffff, 0xffff, ZIP64_MARKER, ZIP64_MARKER, 0),
      ]
    : [packFields('42222442', 0x06054b50, 0, 0, ...totals, 0)];
  return [...segments, Buffer.concat([directory, ...end])];
}

/** Written here, and not by the library that reads it, so that a header can be wrong on purpose. */
export function createZip(entries: readonly ZipEntry[], { isZip64 = false } = {}): Buffer {
  return Buffer.concat(
    createSegments(entries, isZip64).map((segment) =>
      typeof segment === 'number' ? Buffer.alloc(segment) : segment,
    ),
  );
}

/** A ZIP64 archive of any size. Its holes read as zeros. */
export function createVirtualZip(
  entries: readonly ZipEntry[],
): RandomAccessReader & { readBytes: number } {
  const extents: { offset: number; bytes: Buffer }[] = [];
  let sizeBytes = 0;
  for (const segment of createSegments(entries, true)) {
    if (typeof segment !== 'number') extents.push({ offset: sizeBytes, bytes: segment });
    sizeBytes += typeof segment === 'number' ? segment : segment.length;
  }
  extents.reverse();
  return {
    sizeBytes,
    readBytes: 0,
    readRange(offset, target) {
      const range = target.subarray(0, Math.max(0, sizeBytes - offset)).fill(0);
      for (const extent of extents) {
        const start = offset - extent.offset;
        if (start > extent.bytes.length) break;
        if (start + range.length <= 0) continue;
        const bytes = extent.bytes.subarray(Math.max(0, start), start + range.length);
        range.set(bytes, Math.max(0, -start));
      }
      this.readBytes += range.length;
      return Promise.resolve(range.length);
    },
    close: () => Promise.resolve(),
  };
}
