import { throwIfAborted } from '../../lib/abort';
import { createErrorRecorder, getErrorCode, recordError } from '../../lib/error-log';
import type { AppLifecycle } from '../../ports/app-lifecycle';
import type { Unsubscribe } from '../../ports/unsubscribe';
import { reportOutcome } from '../operations/resumable-operations';
import type { VaultSession } from '../session/vault-session';
import {
  createCapture,
  type Capture,
  type CapturePorts,
  type CaptureResult,
  type CaptureTarget,
} from './capture';
import { captureOutcome, reportResultOnLock } from './capture-outcomes';
import { isCaptureStored, stageCapture, storeCapture, type CaptureContent } from './store-capture';

/** A camera or microphone that never answers must not keep the keys in memory. */
const DELIVERY_TIMEOUT_MS = 60_000;

/** Far below the time for which a lock waits, so that staging a photo still has the keys. */
const STORE_TIMEOUT_MS = 20_000;

/** Neither the drive nor the phone took the photo. It is held, and retried once more on lock. */
export class UnsavedCaptureError extends Error {
  override readonly name = 'UnsavedCaptureError';
  readonly retrySave: () => Promise<CaptureResult>;

  constructor(cause: unknown, retrySave: () => Promise<CaptureResult>) {
    super('capture could be neither stored nor staged', { cause });
    this.retrySave = retrySave;
  }
}

/** Resolves to false if `delivery` is still pending after `DELIVERY_TIMEOUT_MS`. */
export function waitForDelivery(
  lifecycle: AppLifecycle,
  delivery: Promise<unknown>,
): Promise<boolean> {
  return new Promise((resolve) => {
    const cancelTimer = lifecycle.startTimer(DELIVERY_TIMEOUT_MS, () => resolve(false));
    void Promise.allSettled([delivery]).then(() => {
      cancelTimer();
      resolve(true);
    });
  });
}

/** Saves what `delivery` resolves to. A lock waits for the save instead of aborting it. */
export function saveBeforeLock<Content>(
  { appLifecycle }: CapturePorts,
  session: VaultSession,
  capture: Capture,
  delivery: Promise<Content>,
  saveContent: (content: Content) => Promise<CaptureResult>,
): Promise<CaptureResult> {
  const result = delivery.then((content) => saveContent(content).finally(session.beginActivity()));
  const removeLockHandler = session.addLockHandler(async () => {
    if (await waitForDelivery(appLifecycle, delivery)) {
      await reportResultOnLock(session, capture, result);
    } else if (capture.kind === 'photo') {
      // A recording's file is recovered and reported at the next unlock.
      await reportOutcome(session, captureOutcome, { code: 'failedOnLock', kind: 'photo' });
    }
  });
  return result.finally(removeLockHandler);
}

/** Runs `saveContent`, and keeps it available for a retry if it fails. */
async function saveWithRetry(
  session: VaultSession,
  capture: Capture,
  saveContent: (capture: Capture) => Promise<CaptureResult>,
): Promise<CaptureResult> {
  const { vault, signal } = session;
  const saveAgain = async (): Promise<CaptureResult> =>
    (await isCaptureStored(vault, capture).catch(createErrorRecorder('verifyCapture')))
      ? { status: 'stored', itemId: capture.itemId }
      : saveWithRetry(session, { ...capture, itemId: vault.createId() }, saveContent);
  try {
    return await saveContent(capture);
  } catch (cause) {
    if (signal.aborted) throw cause;
    let retry: Promise<CaptureResult> | undefined;
    const retrySave = (): Promise<CaptureResult> =>
      (retry ??= saveAgain().finally(removeLockHandler));
    const removeLockHandler = session.addLockHandler(() =>
      reportResultOnLock(session, capture, retrySave()),
    );
    throw new UnsavedCaptureError(cause, retrySave);
  }
}

/** Rejects if `storing` is still pending `STORE_TIMEOUT_MS` into a lock. */
function applyLockTimeout(
  lifecycle: AppLifecycle,
  session: VaultSession,
  storing: Promise<void>,
): Promise<void> {
  return new Promise((resolve, reject) => {
    let cancelTimer: Unsubscribe | undefined;
    const removeLockHandler = session.addLockHandler(() => {
      cancelTimer = lifecycle.startTimer(STORE_TIMEOUT_MS, () =>
        reject(new Error(`storeCapture is pending ${STORE_TIMEOUT_MS} ms after the lock`)),
      );
    });
    storing
      .finally(() => {
        removeLockHandler();
        cancelTimer?.();
      })
      .then(resolve, reject);
  });
}

export async function storeOrStageCapture(
  ports: CapturePorts,
  session: VaultSession,
  content: CaptureContent,
): Promise<CaptureResult> {
  const { vault } = session;
  try {
    const storing = storeCapture(ports, vault, content);
    // A photo exists only in memory, and the writer queue can be busy for longer than a lock waits.
    const isInMemory = 'bytes' in content.source;
    await (isInMemory ? applyLockTimeout(ports.appLifecycle, session, storing) : storing);
    return { status: 'stored', itemId: content.capture.itemId };
  } catch (cause) {
    recordError('storeCapture', getErrorCode(cause));
    await stageCapture(ports, vault, content);
    return { status: 'deferred', cause };
  }
}

/** Takes a photo and saves it. A lock that starts meanwhile waits for both. */
export async function capturePhoto(
  ports: CapturePorts,
  session: VaultSession,
  target: CaptureTarget,
  takePhoto: () => Promise<Uint8Array>,
): Promise<CaptureResult> {
  throwIfAborted(session.signal);
  const firstAttempt = createCapture(session.vault, 'photo', target);
  return saveBeforeLock(ports, session, firstAttempt, takePhoto(), (bytes) =>
    saveWithRetry(session, firstAttempt, (capture) =>
      storeOrStageCapture(ports, session, { capture, source: { bytes } }),
    ),
  );
}
