import type { ByteStream } from './byte-io';

/** `deflate` is a raw stream (RFC 1951), as in a ZIP entry. */
export type CompressionMethod = 'stored' | 'deflate';

export class InflateError extends Error {
  override readonly name = 'InflateError';
}

/**
 * A read rejects with `InflateError` for malformed input, and passes on a rejection of the input.
 * Truncated input rejects or ends early. `close` never rejects, and leaves the input open.
 */
export interface DecompressedStream extends ByteStream {
  /** The CRC-32 of the bytes read so far, unsigned. */
  getCrc32(): number;
}

/** Native inflate and CRC-32. Without a JIT, JavaScript takes hours for a 50 GB archive. */
export interface Decompressor {
  /** Memory is bounded, whatever the input expands to. */
  openStream(input: Pick<ByteStream, 'readBytes'>, method: CompressionMethod): DecompressedStream;
}
