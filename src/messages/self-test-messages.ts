import { formatBytes, formatCount } from './format';
import type { Instruction } from '../services/self-test/check';
import { CHECK_UNITS, type CheckId } from '../services/self-test/check-list';
import type { CheckResult, SkipReason } from '../services/self-test/check-result';
import { SCRATCH_PREFIX } from '../services/self-test/scratch-directory';

export const CHECK_LABELS: Readonly<Record<CheckId, string>> = {
  random: 'Random numbers',
  hash: 'Checksums',
  aead: 'Key encryption',
  secretStream: 'File encryption',
  argon2id: 'Password key',
  argon2idTime: 'Time to check a password',
  argumentLengths: 'Refusing bad input',
  textEncoding: 'Text in any script',
  fileNames: 'Exact file names',
  directories: 'Creating folders',
  reads: 'Reading',
  writes: 'Writing',
  renames: 'Renaming',
  deletions: 'Deleting',
  documentIds: 'Opening files directly',
  freeSpace: 'Free space',
  cacheBypass: 'Reading past the cache',
  callLatency: 'Time per operation',
  writeSpeed: 'Write speed',
  readSpeed: 'Read speed',
  photo: 'Photos',
  video: 'Videos',
  audio: 'Audio',
  pdfPreview: 'PDF previews',
  pdfMounts: 'Opening 20 PDFs quickly',
  faceDetection: 'Finding faces',
  textRecognition: 'Recognising text',
  skiaTile: 'Enhance and scan',
  inflate: 'ZIP archives',
  cachePurge: 'Clearing temporary files',
  fingerprint: 'Fingerprint',
  camera: 'Camera',
  background: 'Leaving the app',
  unplug: 'Unplugging the drive',
};

const CHECK_HINTS: Partial<Record<CheckId, string>> = {
  fingerprint: 'Touch the sensor twice.',
  camera: 'Takes one photo and discards it.',
  background: 'Go to the home screen and come back.',
  unplug: 'Unplug the drive and plug it back in.',
};

export const INSTRUCTION_MESSAGES: Readonly<Record<Instruction, string>> = {
  leaveApp: 'Go to the home screen, wait two seconds, and open Keepstick again.',
  unplugDrive: 'Unplug the drive now.',
  replugDrive: 'Plug the drive back in.',
};

const SKIP_MESSAGES: Readonly<Record<SkipReason, string>> = {
  cacheNotBypassed:
    'Skipped. This phone reads new files from its cache, so the read speed may be too high.',
  cancelled: 'Skipped. The prompt was cancelled.',
  drawnFaceIgnored: 'Skipped. Face detection ran, but ignored the drawn face. Try it on a photo.',
  freeSpaceUnknown: 'Skipped. This storage does not report its free space.',
  noDrive: 'Skipped. This needs a USB drive.',
  noFingerprint: 'Skipped. No fingerprint is set up on this phone.',
  opaqueDocumentIds:
    'Skipped. This storage must list a folder first, so a large vault will be slower.',
  permissionDenied: 'Skipped. Camera access is turned off.',
  readOnly: 'Skipped. The drive is read-only.',
  vaultDirectory: 'Skipped. This folder is a vault. Choose another one to test.',
};

export const SCRATCH_FILES_MESSAGE = `Test files are still in a folder whose name starts with “${SCRATCH_PREFIX}”. Plug the drive in to delete them.`;

export function formatMeasurement(checkId: CheckId, result?: CheckResult): string | undefined {
  if (result?.status !== 'passed' || result.value === undefined) return undefined;
  const { value } = result;
  const unit = CHECK_UNITS[checkId];
  if (unit !== 'ms') return unit === 'bytes' ? formatBytes(value) : `${formatBytes(value)}/s`;
  return value >= 100 ? `${(value / 1000).toFixed(2)} s` : `${value.toFixed(1)} ms`;
}

export function describeCheckResult(checkId: CheckId, result?: CheckResult): string | undefined {
  if (result?.status === 'skipped') return SKIP_MESSAGES[result.reason];
  if (result?.status !== 'failed') return CHECK_HINTS[checkId];
  const { code, fileCount } = result;
  if (code === 'processKilled') return `Failed: ${code}. Keepstick was closed during this test.`;
  return fileCount ? `Failed: ${code} (${formatCount(fileCount, 'file')})` : `Failed: ${code}`;
}

export function describeFailureCount(failedCount: number): string {
  return failedCount === 0 ? 'No test failed' : `${formatCount(failedCount, 'test')} failed`;
}
