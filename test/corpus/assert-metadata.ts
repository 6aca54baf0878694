import assert from 'node:assert/strict';
import type { MediaMetadata } from '../../src/lib/media/metadata/media-metadata';
import type { CorpusFile } from './corpus';

const DURATION_TOLERANCE_MS = 100;

export function assertMetadata(actual: MediaMetadata, file: CorpusFile): void {
  assert.equal(actual.kind, file.kind);
  assert.equal(actual.mime, file.mime.replace('x-wav', 'wav'));
  // A PDF's creation date is not a capture date.
  if (file.kind !== 'pdf') {
    const localDate =
      file.captureLocalTime && file.captureLocalTime + (file.captureUtcOffset ?? '');
    assert.equal(actual.capturedAt, localDate ?? file.captureUtcTime);
  }
  // sharp and exifreader report the size of a DNG's preview.
  if (file.mime !== 'image/x-adobe-dng') {
    assert.deepEqual([actual.width, actual.height], [file.displayWidth, file.displayHeight]);
  }
  const isDurationClose =
    Math.abs((actual.durationMs ?? NaN) - (file.durationMs ?? NaN)) <= DURATION_TOLERANCE_MS;
  if (!isDurationClose) assert.equal(actual.durationMs, file.durationMs);
}
