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
} from 'mediabunny';
import { readByteRange } from '../../byte-io';
import { createErrorRecorder } from '../../error-log';
import { formatUtcDateTime } from '../../vault';
import { readAdtsDurationSec } from './adts-duration';
import { parseCaptureDate } from './capture-date';
import type { ContentReader, MediaMetadata } from './media-metadata';

const FORMATS = [MP4, QTFF, MATROSKA, WEBM, WAVE, OGG, FLAC, MP3, ADTS, MPEG_TS];
/** Tags that hold the local time of a recording. A song's release year is not among them. */
const LOCAL_DATE_TAGS = ['com.apple.quicktime.creationdate', 'date'];
const QUICKTIME_EPOCH_MS = Date.UTC(1904, 0, 1);

// Its warnings describe the user's files, and logs outlive the lock.
Logging.level = LogLevel.Silent;

async function readCaptureDate(input: Input): Promise<string | null> {
  const { raw, creationTime } = await input.getMetadataTags();
  for (const tagName of LOCAL_DATE_TAGS) {
    const value = raw?.[tagName];
    const text = value instanceof Uint8Array ? new TextDecoder().decode(value) : value;
    const localDate = typeof text === 'string' ? parseCaptureDate(text) : null;
    if (localDate) return localDate;
  }
  const timeMs = creationTime?.getTime();
  if (!timeMs) return null;
  // Some recorders count from 1970 instead of 1904, which reads as a date before 1970.
  return formatUtcDateTime(new Date(timeMs < 0 ? timeMs - QUICKTIME_EPOCH_MS : timeMs));
}

async function readDurationMs(input: Input, reader: ContentReader): Promise<number | null> {
  const seconds =
    (await input.getFormat()) === ADTS
      ? await readAdtsDurationSec(reader)
      : (await input.getDurationFromMetadata()) || (await input.computeDuration());
  return seconds > 0 && Number.isFinite(seconds) ? Math.round(seconds * 1000) : null;
}

async function readTrackMetadata(input: Input, mime: string): Promise<Partial<MediaMetadata>> {
  // An audio file's video track is its cover or its chapter pictures.
  if (mime.startsWith('audio/')) return {};
  const track = await input.getPrimaryVideoTrack();
  if (track)
    return { width: await track.getDisplayWidth(), height: await track.getDisplayHeight() };
  // Voice recorders write MP4, 3GP and WebM files with the same signature as a video's.
  const hasAudio = (await input.getAudioTracks()).length > 0;
  return hasAudio ? { kind: 'audio', mime: mime.replace('video/', 'audio/') } : {};
}

/** Reads a video or audio container. Each field is read even if another is malformed. */
export async function readContainerMetadata(
  reader: ContentReader,
  mime: string,
): Promise<Partial<MediaMetadata>> {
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
    return {
      ...(await readTrackMetadata(input, mime).catch(createErrorRecorder('readTrackMetadata'))),
      capturedAt:
        (await readCaptureDate(input).catch(createErrorRecorder('readCaptureDate'))) ?? null,
      durationMs:
        (await readDurationMs(input, reader).catch(createErrorRecorder('readDuration'))) ?? null,
    };
  } finally {
    input.dispose();
  }
}
