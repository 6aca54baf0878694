import type { Item } from '../lib/vault';
import { isStorageError } from '../ports/storage-error';
import type { CaptureKind, CaptureTarget } from '../services/capture/capture';
import type { CaptureOutcome } from '../services/capture/capture-outcomes';
import { isUnfinishedVideo } from '../services/capture/describe-capture';
import { quoteName } from './format-name';
import { joinSentences } from './list-messages';
import type { OutcomeText } from './outcome-text';
import { t } from './translate';

function getRecordingKind(item: Item): 'video' | 'audio' {
  return item.kind === 'video' || isUnfinishedVideo(item) ? 'video' : 'audio';
}

export function getCaptureNameWords(
  kind: CaptureKind,
): Pick<CaptureTarget, 'namePrefix' | 'unfinishedLabel'> {
  return { namePrefix: t(`defaultNames.${kind}`), unfinishedLabel: t('capture.unfinishedLabel') };
}

export function describeDeferredCapture(kind: CaptureKind, cause: unknown): string {
  const reason = isStorageError(cause, 'driveFull')
    ? t('capture.storage.driveFull')
    : t('capture.storage.driveFailed');
  return joinSentences([reason, t(`capture.deferred.${kind}`)]);
}

export function describeCaptureFailure(kind: CaptureKind, error: unknown): string {
  return isStorageError(error, 'driveFull')
    ? t('capture.storage.phoneFull')
    : t(`capture.failed.${kind}`);
}

export function describeRecoveryFailure(error: unknown): string {
  const reason = isStorageError(error, 'driveFull') && t('capture.storage.driveFull');
  return joinSentences([reason, t('capture.recovery.failed')]);
}

export function describeInterruptedItem(item: Item): { title: string; message: string } {
  const name = quoteName(item.name);
  const kind = getRecordingKind(item);
  if (item.kind === 'other') {
    return {
      title: t(`capture.unfinished.${kind}`),
      message: t('capture.recovery.unfinishedMessage', { name }),
    };
  }
  return {
    title: t(`capture.recovered.${kind}`),
    message: t('capture.recovery.recoveredMessage', { name }),
  };
}

/** Null for an outcome that is shown in a sheet. */
export function describeCaptureOutcome(outcome: CaptureOutcome): OutcomeText | null {
  switch (outcome.code) {
    case 'savedOnLock':
      return {
        tone: 'notice',
        title: outcome.isVideo ? t('capture.saved.video') : t('capture.saved.audio'),
        message: t('capture.lock.savedMessage', { name: quoteName(outcome.name) }),
      };
    case 'failedOnLock':
      return {
        tone: 'failure',
        title: t(`capture.failedOnLock.${outcome.kind}`),
        message: t('capture.lock.failedMessage'),
      };
    case 'empty':
      return { tone: 'failure', title: t('capture.recovery.empty') };
    case 'moved':
      return {
        tone: 'success',
        title: t('capture.recovery.moved', { count: outcome.captureCount }),
      };
    case 'interrupted':
      return null;
  }
}
