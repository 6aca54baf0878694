import assert from 'node:assert/strict';
import type { MediaMetadata } from '../../src/lib/media/metadata/media-metadata';
import type { CorpusFile } from './corpus';

const DURATION_TOLERANCE_MS = 100;

export function assertMetadata(actual: MediaMetadata, file: CorpusFile): void {
  assert.equal(actual.kind, file.kind);
  assert.equal(actual.mime, file.mime.replace('x-wav', 'wav'));
  const localDate = file.captureLocalTime && file.captureLocalTime + (file.captureUtcOffset ?? '');
  // The date of a PDF with a password is encrypted.
  const embeddedDate = file.password ? null : (localDate ?? file.captureUtcTime);
  // Whether an undated file takes its modification time depends on the age of this copy.
  const isFileTime = embeddedDate === null && actual.capturedAt === actual.fileModifiedAt;
  if (!isFileTime) assert.equal(actual.capturedAt, embeddedDate);
  assert.deepEqual([actual.width, actual.height], [file.displayWidth, file.displayHeight]);
  const isDurationClose =
    Math.abs((actual.durationMs ?? NaN) - (file.durationMs ?? NaN)) <= DURATION_TOLERANCE_MS;
  if (!isDurationClose) assert.equal(actual.durationMs, file.durationMs);
}
