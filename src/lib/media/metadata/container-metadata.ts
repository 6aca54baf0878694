import {
  ADTS,
  CustomSource,
  FLAC,
  Input,
  Logging,
  LogLevel,
  MATROSKA,
  MP3,
  MP4,
  MPEG_TS,
  OGG,
  QTFF,
  WAVE,
  WEBM,
  type MetadataTags,
} from 'mediabunny';
import { readByteRange } from '../../byte-io';
import { createErrorRecorder } from '../../error-log';
import { formatUtcDateTime } from '../../vault';
import { readAdtsDurationSec } from './adts-duration';
import { parseCaptureDate } from './capture-date';
import type { ContentReader, EmbeddedMetadata } from './media-metadata';

const FORMATS = [MP4, QTFF, MATROSKA, WEBM, WAVE, OGG, FLAC, MP3, ADTS, MPEG_TS];
/** Tags that hold the local time of a recording. A song's release year is not among them. */
const LOCAL_DATE_TAGS = ['com.apple.quicktime.creationdate', 'date'];
const QUICKTIME_EPOCH_MS = Date.UTC(1904, 0, 1);
/** `+53.4050-002.9915/` */
const ISO_6709_PATTERN = /^([+-]\d{1,2}(?:\.\d+)?)([+-]\d{1,3}(?:\.\d+)?)(?!\d)/;

// Its warnings describe the user's files, and logs outlive the lock.
Logging.level = LogLevel.Silent;

/** The text of each of `tagNames` that the container has. */
function listTagTexts({ raw }: MetadataTags, ...tagNames: string[]): string[] {
  return tagNames.flatMap((tagName) => {
    const value = raw?.[tagName];
    const text = value instanceof Uint8Array ? new TextDecoder().decode(value) : value;
    return typeof text === 'string' ? text : [];
  });
}

function getRecordingDate(tags: MetadataTags): string | null {
  const localDates = listTagTexts(tags, ...LOCAL_DATE_TAGS).flatMap(
    (text) => parseCaptureDate(text) ?? [],
  );
  const timeMs = tags.creationTime?.getTime();
  if (localDates[0] || !timeMs) return localDates[0] ?? null;
  // Some recorders count from 1970 instead of 1904, which reads as a date before 1970.
  return parseCaptureDate(
    formatUtcDateTime(new Date(timeMs < 0 ? timeMs - QUICKTIME_EPOCH_MS : timeMs)),
  );
}

/** 3GPP's box has a header, a language, a name, a role, and two 16.16 fixed-point numbers. */
function parseLocationBox(box: Uint8Array): EmbeddedMetadata {
  const offset = box.indexOf(0, 6) + 2;
  if (offset < 2 || offset + 8 > box.length) return {};
  const view = new DataView(box.buffer, box.byteOffset + offset);
  return { longitude: view.getInt32(0) / 2 ** 16, latitude: view.getInt32(4) / 2 ** 16 };
}

function getLocation(tags: MetadataTags): EmbeddedMetadata {
  const [text = ''] = listTagTexts(
    tags,
    'com.apple.quicktime.location.ISO6709',
    '©xyz',
    'location',
  );
  const match = ISO_6709_PATTERN.exec(text);
  if (match) return { latitude: Number(match[1]), longitude: Number(match[2]) };
  return tags.raw?.loci instanceof Uint8Array ? parseLocationBox(tags.raw.loci) : {};
}

async function readTags(input: Input): Promise<EmbeddedMetadata> {
  const tags = await input.getMetadataTags();
  return {
    ...getLocation(tags),
    originalDate: getRecordingDate(tags),
    caption: tags.description,
    keywords: listTagTexts(tags, 'com.apple.quicktime.keywords', 'keyw').flatMap((text) =>
      text.split(','),
    ),
    contentIdentifier: listTagTexts(tags, 'com.apple.quicktime.content.identifier')[0],
  };
}

async function readDurationMs(input: Input, reader: ContentReader): Promise<number | null> {
  const seconds =
    (await input.getFormat()) === ADTS
      ? await readAdtsDurationSec(reader)
      : (await input.getDurationFromMetadata()) || (await input.computeDuration());
  return seconds > 0 && Number.isFinite(seconds) ? Math.round(seconds * 1000) : null;
}

async function readTrackMetadata(input: Input, mime: string): Promise<EmbeddedMetadata> {
  // An audio file's video track is its cover or its chapter pictures.
  if (mime.startsWith('audio/')) return {};
  const track = await input.getPrimaryVideoTrack();
  if (track)
    return { width: await track.getDisplayWidth(), height: await track.getDisplayHeight() };
  // Voice recorders write MP4, 3GP and WebM files with the same signature as a video's.
  const hasAudio = (await input.getAudioTracks()).length > 0;
  return hasAudio ? { kind: 'audio', mime: mime.replace('video/', 'audio/') } : {};
}

async function runWithInput<Result>(
  reader: ContentReader,
  task: (input: Input) => Promise<Result>,
): Promise<Result> {
  const source = new CustomSource({
    getSize: () => reader.sizeBytes,
    read: (start, end) => readByteRange(reader, start, end - start),
    prefetchProfile: 'fileSystem',
    maxCacheSize: 2 * 1024 * 1024,
    // A failed prefetch is of no consequence until its range is requested.
    handleUnhandledError: createErrorRecorder('prefetchContainer'),
  });
  const input = new Input({ source, formats: FORMATS });
  try {
    return await task(input);
  } finally {
    input.dispose();
  }
}

/** Reads a video or audio container. Each field is read even if another is malformed. */
export function readContainerMetadata(
  reader: ContentReader,
  mime: string,
): Promise<EmbeddedMetadata> {
  return runWithInput(reader, async (input) => ({
    ...(await readTrackMetadata(input, mime).catch(createErrorRecorder('readTrackMetadata'))),
    ...(await readTags(input).catch(createErrorRecorder('readContainerTags'))),
    durationMs:
      (await readDurationMs(input, reader).catch(createErrorRecorder('readDuration'))) ?? null,
  }));
}

export async function readContainerCamera(
  reader: ContentReader,
): Promise<{ make?: string; model?: string }> {
  const tags = await runWithInput(reader, (input) => input.getMetadataTags());
  return {
    make: listTagTexts(tags, 'com.apple.quicktime.make', 'com.android.manufacturer', '©mak')[0],
    model: listTagTexts(tags, 'com.apple.quicktime.model', 'com.android.model', '©mod')[0],
  };
}
