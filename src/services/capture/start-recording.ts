import { createErrorRecorder, getErrorCode, recordError } from '../../lib/error-log';
import type { TempFileStore } from '../../ports/temp-file-store';
import type { VaultSession } from '../session/vault-session';
import {
  createCapture,
  type Capture,
  type CapturePorts,
  type CaptureResult,
  type CaptureTarget,
} from './capture';
import { EmptyRecordingError } from './describe-capture';
import { saveBeforeLock, storeOrStageCapture } from './save-capture';

export interface ActiveRecording {
  /** Can be called at any time, and more than once. */
  readonly stopRecording: () => void;
  /** Settles when the recorder's file is retained. Only then may another recording start. */
  readonly delivery: Promise<unknown>;
  readonly result: Promise<CaptureResult>;
}

/** Resolves to the URI of what was recorded, even if the recorder fails or the phone is full. */
async function recordAndRetainFile(
  store: TempFileStore,
  capture: Capture,
  recordFile: () => Promise<string>,
): Promise<string> {
  const interruptedCapture: Capture = { ...capture, isInterrupted: true };
  const endRecording = await store.beginRecording(JSON.stringify(interruptedCapture));
  let uri: string | undefined;
  let failure: unknown;
  try {
    uri = await recordFile();
    uri = (await store.retainRecording(uri, JSON.stringify(capture))).uri;
  } catch (error) {
    failure = error;
    recordError('recordCapture', getErrorCode(error));
  }
  // If this fails, the next purge retains the file.
  uri = (await endRecording().catch(createErrorRecorder('endRecording')))?.uri ?? uri;
  if (uri === undefined) throw failure;
  return uri;
}

async function saveRecording(
  ports: CapturePorts,
  session: VaultSession,
  capture: Capture,
  uri: string,
): Promise<CaptureResult> {
  // If this fails, `recoverCaptures` deletes the file.
  const deleteFile = (): Promise<void> =>
    ports.tempFileStore.deleteRecording(uri).catch(createErrorRecorder('deleteRecording'));
  try {
    const result = await storeOrStageCapture(ports, session, { capture, source: { uri } });
    await deleteFile();
    return result;
  } catch (cause) {
    if (cause instanceof EmptyRecordingError) {
      await deleteFile();
      throw cause;
    }
    recordError('stageCapture', getErrorCode(cause));
    return { status: 'deferred', cause };
  }
}

/**
 * Records and then saves. A lock stops the recording and waits for the save. `recordFile` resolves
 * to its file's URI when it has stopped, because of `stopSignal` or for any other reason.
 */
export function startRecording(
  ports: CapturePorts,
  session: VaultSession,
  target: CaptureTarget & { readonly kind: 'video' | 'audio' },
  recordFile: (stopSignal: AbortSignal) => Promise<string>,
): ActiveRecording {
  const capture = createCapture(session.vault, target.kind, target);
  const controller = new AbortController();
  const stopRecording = (): void => controller.abort();
  const delivery = recordAndRetainFile(ports.tempFileStore, capture, () => {
    if (controller.signal.aborted) throw new EmptyRecordingError('stopped before recordFile');
    return recordFile(controller.signal);
  }).finally(session.addLockHandler(stopRecording));
  const result = saveBeforeLock(ports, session, capture, delivery, (uri) =>
    saveRecording(ports, session, capture, uri),
  );
  return { stopRecording, delivery, result };
}
