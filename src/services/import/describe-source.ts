import { createMemoryReader, createReaderStream } from '../../lib/byte-io';
import { createErrorRecorder } from '../../lib/error-log';
import { formatFileTime } from '../../lib/media/metadata/capture-date';
import type { MediaMetadata, SourceDetails } from '../../lib/media/metadata/media-metadata';
import { readMediaMetadata } from '../../lib/media/metadata/read-media-metadata';
import { readRawPreview } from '../../lib/media/raw-preview';
import type { ByteStream } from '../../ports/byte-io';
import type { MediaSource } from '../../ports/media-decoder';
import type { SourceFile, SourceReader } from '../../ports/source-files';
import { runUntilAborted, type OpenSource } from './open-source';

const INITIAL_PREFIX_BYTES = 512 * 1024;
/** Holds most photos whole. */
export const MAX_PREFIX_BYTES = 8 * 1024 * 1024;

interface SourceDescription {
  readonly metadata: MediaMetadata;
  readonly hasPartialMetadata: boolean;
  /** The whole content, including any bytes that were consumed to describe it. */
  readonly content: ByteStream;
  /** Null if the preview can only be made later, from the stored item. */
  readonly previewSource: MediaSource | null;
}

async function readPrefix(stream: ByteStream): Promise<Uint8Array> {
  let buffer = new Uint8Array(INITIAL_PREFIX_BYTES);
  let length = 0;
  while (length < MAX_PREFIX_BYTES) {
    if (length === buffer.length) {
      const largerBuffer = new Uint8Array(length * 4);
      largerBuffer.set(buffer);
      buffer = largerBuffer;
    }
    const byteCount = await stream.readBytes(buffer.subarray(length));
    if (byteCount === 0) break;
    length += byteCount;
  }
  return buffer.subarray(0, length);
}

/** A file whose time cannot be read is imported without it. */
export async function getFileModifiedAt(
  sourceReader: SourceReader,
  { uri, modifiedAtMs }: SourceFile,
  isSeekable: boolean,
  signal: AbortSignal | undefined,
): Promise<string | null> {
  if (modifiedAtMs !== undefined) return formatFileTime(modifiedAtMs);
  return formatFileTime(
    await runUntilAborted(signal, () =>
      sourceReader.getModifiedTime(uri, isSeekable).catch(createErrorRecorder('getSourceTime')),
    ),
  );
}

export async function describeSource(
  source: OpenSource,
  { uri, name }: SourceFile,
  details: SourceDetails,
): Promise<SourceDescription> {
  if (source.reader) {
    const metadata = await readMediaMetadata(source.reader, name, details);
    const bytes =
      (await readRawPreview(source.reader, metadata.mime)) ??
      (metadata.kind === 'photo' ? await source.readContent?.() : null);
    const fileSource = source.readContent ? null : { uri };
    const previewSource = bytes ? { bytes } : fileSource;
    return { metadata, hasPartialMetadata: false, content: source, previewSource };
  }

  // A pipe may be readable only once.
  const prefix = await readPrefix(source);
  const isComplete = prefix.length < MAX_PREFIX_BYTES;
  const metadata = await readMediaMetadata(createMemoryReader(prefix), name, details);
  const isWholePhoto = isComplete && metadata.kind === 'photo';
  const bytes = (await readRawPreview(createMemoryReader(prefix), metadata.mime)) ?? prefix;
  const prefixStream = createReaderStream(createMemoryReader(prefix));
  return {
    metadata,
    hasPartialMetadata: !isComplete,
    content: {
      readBytes: async (target) =>
        (await prefixStream.readBytes(target)) || (isComplete ? 0 : source.readBytes(target)),
      close: () => source.close(),
    },
    previewSource: isWholePhoto ? { bytes } : null,
  };
}
