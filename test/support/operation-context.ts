import type { OperationContext, OperationProgress } from '../../src/services/session/vault-session';

/** Aborts as soon as `shouldAbort` returns true for a progress report. */
export function createOperationContext(
  shouldAbort: (progress: OperationProgress) => unknown = () => false,
): OperationContext {
  const controller = new AbortController();
  return {
    signal: controller.signal,
    reportProgress(progress) {
      if (shouldAbort(progress) === true) controller.abort();
    },
  };
}
