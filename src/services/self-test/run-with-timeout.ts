import { throwIfAborted, waitUntilSettled } from '../../lib/abort';
import type { AppLifecycle } from '../../ports/app-lifecycle';
import { createFailure } from './check-result';

/**
 * Rejects after `timeoutMs`, or when `stopSignal` is aborted, without waiting for `task`: a native
 * call that hangs cannot be cancelled. The task's own signal is aborted however it ends.
 */
export async function runWithTimeout<Result>(
  appLifecycle: AppLifecycle,
  { timeoutMs, stopSignal }: { readonly timeoutMs: number; readonly stopSignal?: AbortSignal },
  task: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  let cancelTimer: (() => void) | undefined;
  const result = new Promise<Result>((resolve, reject) => {
    cancelTimer = appLifecycle.startTimer(timeoutMs, () => reject(createFailure('timedOut')));
    task(controller.signal).then(resolve, reject);
  });
  await waitUntilSettled(result, stopSignal);
  cancelTimer?.();
  controller.abort();
  throwIfAborted(stopSignal);
  return result;
}
