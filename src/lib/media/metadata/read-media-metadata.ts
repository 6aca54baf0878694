import { createErrorRecorder } from '../../error-log';
import { normalizeDetails } from '../../vault';
import { chooseCaptureDate } from './choose-capture-date';
import { readContainerMetadata } from './container-metadata';
import { detectMediaType } from './detect-media-type';
import type {
  ContentReader,
  EmbeddedMetadata,
  MediaMetadata,
  SourceDetails,
} from './media-metadata';
import { parseContent } from './parse-content';
import { readPdfDate } from './pdf-date';
import { readPhotoMetadata } from './photo-metadata';

const UNKNOWN_CONTENT = {
  kind: 'other',
  mime: 'application/octet-stream',
  width: null,
  height: null,
  durationMs: null,
} as const;

async function readEmbeddedMetadata(
  reader: ContentReader,
  head: Uint8Array,
): Promise<EmbeddedMetadata> {
  const { kind, mime } = await detectMediaType(reader, head);
  if (kind === 'photo') {
    const reading = readPhotoMetadata(reader, head, mime);
    return { kind, mime, ...(await reading.catch(createErrorRecorder('readPhotoMetadata'))) };
  }
  if (kind === 'video' || kind === 'audio') {
    return { kind, mime, ...(await readContainerMetadata(reader, mime)) };
  }
  if (kind !== 'pdf') return { kind, mime };
  const creationDate = await readPdfDate(reader, head).catch(createErrorRecorder('readPdfDate'));
  return { kind, mime, creationDate };
}

/**
 * Describes content with ranged reads. `fileName` only supplies a date. Malformed content gives
 * null fields; the promise rejects only if `reader` does.
 */
export async function readMediaMetadata(
  reader: ContentReader,
  fileName: string,
  source: SourceDetails = {},
): Promise<MediaMetadata> {
  const embedded = (await parseContent(reader, readEmbeddedMetadata)) ?? {};
  const { originalDate, creationDate, ...metadata } = embedded;
  // A sidecar holds what the user has since corrected in the service that wrote it.
  const { caption, keywords, latitude, longitude } = normalizeDetails(source.sidecar ?? {});
  return {
    ...UNKNOWN_CONTENT,
    ...metadata,
    ...normalizeDetails({
      ...metadata,
      ...(latitude !== null && { latitude, longitude }),
      fileModifiedAt: source.fileModifiedAt,
      caption: caption ?? metadata.caption,
      keywords: keywords.concat(metadata.keywords ?? []),
    }),
    ...(source.sidecar?.isFavorite && { isFavorite: true }),
    capturedAt: chooseCaptureDate(embedded, fileName, source),
  };
}
