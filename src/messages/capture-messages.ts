import { formatCount } from './format';
import { quoteName } from './format-name';
import type { Item } from '../lib/vault';
import { isStorageError } from '../ports/storage-error';
import type { CaptureKind } from '../services/capture/capture';
import type { CaptureOutcome } from '../services/capture/capture-outcomes';
import { isUnfinishedVideo } from '../services/capture/describe-capture';
import type { OutcomeText } from './outcome-text';

const CAPTURE_NOUNS: Readonly<Record<CaptureKind, string>> = {
  photo: 'photo',
  video: 'video',
  audio: 'recording',
};

export function describeUnplayableCapture(kind: CaptureKind): string {
  return `The ${CAPTURE_NOUNS[kind]} was not finished and cannot be played. It is in your vault as a file.`;
}

export function describeDeferredCapture(kind: CaptureKind, cause: unknown): string {
  const reason = isStorageError(cause, 'driveFull')
    ? 'Drive full'
    : 'The drive could not be written';
  return `${reason}. The ${CAPTURE_NOUNS[kind]} is safe on this phone and moves to the vault at the next unlock.`;
}

export function describeCaptureFailure(kind: CaptureKind, error: unknown): string {
  return isStorageError(error, 'driveFull')
    ? 'This phone has no free space to record. Free some first.'
    : `No ${CAPTURE_NOUNS[kind]} was captured. Try again.`;
}

export function describeRecoveryFailure(error: unknown): string {
  const reason = isStorageError(error, 'driveFull') ? 'Drive full. ' : '';
  return `${reason}Some captures are still on this phone, waiting for the next unlock.`;
}

export function describeInterruptedItem(item: Item): { title: string; message: string } {
  const name = quoteName(item.name);
  if (item.kind === 'other') {
    return {
      title: `Unfinished ${isUnfinishedVideo(item) ? 'video' : 'recording'} kept`,
      message: `Recording was interrupted, and the file cannot be played. It is in your vault as ${name}; export it to try a repair tool.`,
    };
  }
  return {
    title: `${item.kind === 'video' ? 'Video' : 'Recording'} recovered`,
    message: `Recording was interrupted, so its last moments may be missing. It is in your vault as ${name}.`,
  };
}

/** Null for an outcome that is shown in a sheet. */
export function describeCaptureOutcome(outcome: CaptureOutcome): OutcomeText | null {
  switch (outcome.code) {
    case 'savedOnLock':
      return {
        tone: 'notice',
        title: outcome.isVideo ? 'Video saved' : 'Recording saved',
        message: `The vault locked. What you recorded was kept as ${quoteName(outcome.name)}.`,
      };
    case 'failedOnLock':
      return {
        tone: 'failure',
        title: `No ${CAPTURE_NOUNS[outcome.kind]} was saved`,
        message: 'The vault locked before it could be saved.',
      };
    case 'empty':
      return { tone: 'failure', title: 'Recording was interrupted before anything was recorded.' };
    case 'moved':
      return {
        tone: 'success',
        title: `${formatCount(outcome.captureCount, 'capture')} moved from this phone to the vault`,
      };
    case 'interrupted':
      return null;
  }
}
