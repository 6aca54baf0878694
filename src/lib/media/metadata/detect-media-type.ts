import { getBOMEncoding } from '@exodus/bytes/encoding-lite.js';
import { latin1toString } from '@exodus/bytes/single-byte.js';
import { fileTypeFromTokenizer } from 'file-type/core';
import { AbstractTokenizer, EndOfStreamError, type IReadChunkOptions } from 'strtok3/core';
import type { ItemKind } from '../../vault';
import { createErrorRecorder } from '../../error-log';
import type { ContentReader, MediaMetadata } from './media-metadata';

/** Telling ZIP-based formats apart could otherwise scan a whole archive. */
const MAX_READ_BYTES = 4 * 1024 * 1024;
const SIGNATURE_RANGE_BYTES = 1024;
/** Variants that file-type misses: a PDF after a preamble, and some cameras' RAW headers. */
const EXTRA_SIGNATURES = Object.entries({
  'application/pdf': /(?:^(?:\xef\xbb\xbf)?|\s)%PDF-\d\.\d\s*(?:%|\d+ \d+ obj)/,
  'image/x-olympus-orf': /^(?:IIR[OS].|MMOR\0)\0\0/,
  'image/x-panasonic-rw2': /^IIU\0/,
});

/** Icons, textures and editors' project files, which do not belong among photos. */
const NON_PHOTO_MIMES = [
  'image/icns',
  'image/ktx',
  'image/vnd.adobe.photoshop',
  'image/vnd.dwg',
  'image/x-icon',
  'image/x-xcf',
];

/** The names under which Android and browsers identify these formats. */
const MIME_ALIASES: Readonly<Record<string, string>> = {
  'application/ogg': 'audio/ogg',
  'audio/ogg; codecs=opus': 'audio/ogg',
  'audio/x-m4a': 'audio/mp4',
  'image/apng': 'image/png',
  'video/matroska': 'video/x-matroska',
  'video/vnd.avi': 'video/x-msvideo',
  'video/x-m4v': 'video/mp4',
};

class ReaderTokenizer extends AbstractTokenizer {
  readonly fileInfo: { size: number };
  private readonly reader: ContentReader;
  private remainingBytes = MAX_READ_BYTES;

  constructor(reader: ContentReader) {
    super();
    this.reader = reader;
    this.fileInfo = { size: reader.sizeBytes };
  }

  supportsRandomAccess(): boolean {
    return true;
  }

  setPosition(position: number): void {
    this.position = position;
  }

  async peekBuffer(target: Uint8Array, options?: IReadChunkOptions): Promise<number> {
    const { position, length, mayBeLess } = this.normalizeOptions(target, options);
    this.remainingBytes -= length;
    if (this.remainingBytes < 0) throw new EndOfStreamError();
    const byteCount = await this.reader.readRange(position, target.subarray(0, length));
    if (byteCount < length && !mayBeLess) throw new EndOfStreamError();
    return byteCount;
  }

  async readBuffer(target: Uint8Array, options?: IReadChunkOptions): Promise<number> {
    const byteCount = await this.peekBuffer(target, options);
    this.position = (options?.position ?? this.position) + byteCount;
    return byteCount;
  }
}

function getKind(mime: string): ItemKind {
  if (mime === 'application/pdf') return 'pdf';
  if (mime.startsWith('video/')) return 'video';
  if (mime.startsWith('audio/')) return 'audio';
  return mime.startsWith('image/') && !NON_PHOTO_MIMES.includes(mime) ? 'photo' : 'other';
}

async function detectMime(reader: ContentReader, head: Uint8Array): Promise<string> {
  // file-type takes a little-endian byte order mark for the start of an MPEG audio frame.
  if (getBOMEncoding(head)?.startsWith('utf-16')) return 'text/plain';
  const mime = (
    await fileTypeFromTokenizer(new ReaderTokenizer(reader)).catch(
      createErrorRecorder('detectMediaType'),
    )
  )?.mime;
  if (mime && !/^(?:image|video|audio)\//.test(mime)) return mime;

  const prefix = head.subarray(0, SIGNATURE_RANGE_BYTES);
  const prefixText = mime ? '' : latin1toString(prefix);
  const extraMime = EXTRA_SIGNATURES.find(([, pattern]) => pattern.test(prefixText))?.[0];
  if (extraMime) return extraMime;
  // Some media signatures are two or three letters, which a note can start with: "BMW", "GIFT".
  const isText =
    prefix.length > 0 && prefix.every((byte) => byte >= 32 || (byte >= 9 && byte <= 13));
  return isText ? 'text/plain' : (mime ?? 'application/octet-stream');
}

/** `head` is the start of the content. */
export async function detectMediaType(
  reader: ContentReader,
  head: Uint8Array,
): Promise<Pick<MediaMetadata, 'kind' | 'mime'>> {
  const detectedMime = await detectMime(reader, head);
  const mime = MIME_ALIASES[detectedMime] ?? detectedMime;
  return { kind: getKind(mime), mime };
}
