import { createMemoryReader, readByteRange } from '../../byte-io';
import { createErrorRecorder } from '../../error-log';
import { readContainerMetadata } from './container-metadata';
import { detectMediaType } from './detect-media-type';
import { parseFileNameDate } from './file-name-date';
import type { ContentReader, MediaMetadata } from './media-metadata';
import { readPhotoMetadata } from './photo-metadata';

const HEAD_BYTES = 128 * 1024;

async function parseContent(reader: ContentReader, head: Uint8Array): Promise<MediaMetadata> {
  const { kind, mime } = await detectMediaType(reader, head);
  const metadata = { kind, mime, capturedAt: null, width: null, height: null, durationMs: null };
  if (kind === 'photo') {
    return {
      ...metadata,
      ...(await readPhotoMetadata(reader, head, mime).catch(
        createErrorRecorder('readPhotoMetadata'),
      )),
    };
  }
  if (kind === 'video' || kind === 'audio') {
    return { ...metadata, ...(await readContainerMetadata(reader, mime)) };
  }
  return metadata;
}

/**
 * Describes content with ranged reads. `fileName` only supplies a date that the content lacks.
 * Malformed content gives null fields; the promise rejects only if `reader` does.
 */
export async function readMediaMetadata(
  reader: ContentReader,
  fileName: string,
): Promise<MediaMetadata> {
  const { sizeBytes } = reader;
  const head = await readByteRange(reader, 0, Math.min(sizeBytes, HEAD_BYTES));
  const headReader = createMemoryReader(head);
  // The parsers report a failed read as malformed content, so failures are recorded here.
  const readErrors: unknown[] = [];

  async function readRange(offset: number, target: Uint8Array): Promise<number> {
    if (!(offset >= 0 && offset < sizeBytes)) return 0;
    const isInHead = Math.min(offset + target.length, sizeBytes) <= head.length;
    try {
      return await (isInHead ? headReader : reader).readRange(offset, target);
    } catch (error) {
      readErrors.push(error);
      throw error;
    }
  }

  const metadata = await parseContent({ sizeBytes, readRange }, head);
  if (readErrors.length > 0) throw readErrors[0];
  return { ...metadata, capturedAt: metadata.capturedAt ?? parseFileNameDate(fileName) };
}
