import type { PDFDocumentProxy } from 'pdfjs-dist';
import { throwIfAborted, waitUntilSettled } from '../abort';
import { createErrorRecorder } from '../error-log';
import { hasSliceEnded, yieldToEventLoop } from '../time-slices';
import { BundledCMapFactory } from './bundled-cmaps';
import { DocumentError } from './document-error';
import { installPdfPolyfills } from './pdf-polyfills';

const STEP_TIMEOUT_SEC = 60;

export interface PdfOptions {
  readonly signal: AbortSignal;
  readonly password?: string | null;
}

function throwDocumentError(cause: unknown): never {
  const isProtected = cause instanceof Error && cause.name === 'PasswordException';
  throw new DocumentError(isProtected ? 'protected' : 'malformed', { cause });
}

/** Awaits a call of pdf.js, but not past an abort or the timeout, and then yields if that is due. */
export async function awaitPdfStep<Value>(
  step: Promise<Value>,
  signal: AbortSignal,
): Promise<Value> {
  let interval: ReturnType<typeof setInterval> | undefined;
  const outcome = new Promise<Value>((resolve, reject) => {
    step.catch(throwDocumentError).then(resolve, reject);
    // Counts ticks, because a single timer would expire while Android suspends the app.
    let elapsedSec = 0;
    interval = setInterval(() => {
      if (++elapsedSec === STEP_TIMEOUT_SEC) reject(new DocumentError('timeout'));
    }, 1000);
  });
  await waitUntilSettled(outcome, signal);
  clearInterval(interval);
  if (hasSliceEnded()) await yieldToEventLoop(signal);
  throwIfAborted(signal);
  return outcome;
}

/** Opens a PDF on this thread, for as long as `task` runs. */
export async function runWithPdf<Result>(
  bytes: Uint8Array,
  { signal, password }: PdfOptions,
  task: (pdf: PDFDocumentProxy) => Promise<Result>,
): Promise<Result> {
  installPdfPolyfills();
  // Loaded on first use, so that it does not delay the start of the app or of a command.
  const { getDocument, VerbosityLevel } = await import('pdfjs-dist');

  const loadingTask = getDocument({
    data: bytes,
    password: password ?? undefined,
    BinaryDataFactory: BundledCMapFactory,
    disableFontFace: true,
    isEvalSupported: false,
    isImageDecoderSupported: false,
    isOffscreenCanvasSupported: false,
    useSystemFonts: true,
    useWasm: false,
    useWorkerFetch: false,
    verbosity: VerbosityLevel.ERRORS,
  });
  try {
    return await task(await awaitPdfStep(loadingTask.promise, signal));
  } finally {
    // Not awaited: it waits for the step that has timed out or was aborted.
    loadingTask.destroy().catch(createErrorRecorder('destroyPdf'));
  }
}
