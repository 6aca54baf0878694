import { readByteRange } from '../../lib/byte-io';
import { readMediaMetadata } from '../../lib/media/metadata/read-media-metadata';
import type { ItemMetadata, NewItem } from '../../lib/vault';
import type { RandomAccessReader } from '../../ports/byte-io';
import { getCaptureName, type Capture, type CaptureKind } from './capture';

const EXTENSIONS: Readonly<Record<string, string>> = {
  'image/jpeg': '.jpg',
  'video/mp4': '.mp4',
  'video/webm': '.webm',
  'audio/aac': '.aac',
  'audio/mp4': '.m4a',
  'audio/webm': '.webm',
};

/** Android's player recognizes ADTS by four frames, which last 93 ms. */
const MIN_DURATIONS_MS: Record<CaptureKind, number> = { photo: 0, video: 1, audio: 100 };

/** A muxer pads its header with zeros, 400 kB in CameraX, to reserve space for the index. */
const MAX_PADDED_HEADER_BYTES = 1024 * 1024;
const MAX_NONZERO_HEADER_BYTES = 4096;

/** The recorder stopped before it had written anything that could be played or repaired. */
export class EmptyRecordingError extends Error {
  override readonly name = 'EmptyRecordingError';
}

async function hasSamples(reader: RandomAccessReader): Promise<boolean> {
  if (reader.sizeBytes > MAX_PADDED_HEADER_BYTES) return true;
  const bytes = await readByteRange(reader, 0, reader.sizeBytes);
  return bytes.filter(Boolean).length > MAX_NONZERO_HEADER_BYTES;
}

/** A recording that has samples but no index to play them by is described as a plain file. */
export async function describeCapture(
  capture: Capture,
  reader: RandomAccessReader,
): Promise<NewItem['metadata']> {
  const { kind, capturedAt, tracedItemId, unfinishedLabel = 'unfinished' } = capture;
  const name = getCaptureName(capture);
  const detected = await readMediaMetadata(reader, name);
  const isPlayable = (detected.durationMs ?? 0) >= MIN_DURATIONS_MS[kind];
  if (!isPlayable && !(await hasSamples(reader))) {
    throw new EmptyRecordingError(`recording of ${reader.sizeBytes} bytes has no samples`);
  }
  return {
    ...detected,
    kind: isPlayable ? kind : 'other',
    name: name + (isPlayable ? '' : ` (${unfinishedLabel})`) + (EXTENSIONS[detected.mime] ?? ''),
    capturedAt,
    derivedFromId: tracedItemId,
    derivation: tracedItemId === null ? null : 'trace',
    isDocument: kind === 'photo' && capture.isDocument === true,
  };
}

/** Only `describeCapture` gives a video the kind `other`. */
export function isUnfinishedVideo({ kind, mime }: Pick<ItemMetadata, 'kind' | 'mime'>): boolean {
  return kind === 'other' && mime.startsWith('video/');
}
