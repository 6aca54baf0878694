class AbortError extends Error {
  override readonly name = 'AbortError';
}

/** React Native's `AbortSignal` has no `throwIfAborted`. */
export function throwIfAborted(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new AbortError('signal was aborted');
}

/** Also resolves, without waiting for `promise`, once `signal` is aborted. */
export function waitUntilSettled(
  promise: Promise<unknown>,
  signal: AbortSignal | undefined,
): Promise<void> {
  return new Promise((resolve) => {
    const stopWaiting = (): void => {
      signal?.removeEventListener('abort', stopWaiting);
      resolve();
    };
    if (signal?.aborted) resolve();
    else signal?.addEventListener('abort', stopWaiting);
    promise.then(stopWaiting, stopWaiting);
  });
}

export function isAbortError(error: unknown): boolean {
  return error instanceof AbortError;
}
