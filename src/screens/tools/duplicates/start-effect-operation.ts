import { throwIfAborted } from '../../../lib/abort';
import type { Unsubscribe } from '../../../ports/unsubscribe';
import type { OperationTitle } from '../../../services/operations/operation-title';
import type { OperationContext, VaultSession } from '../../../services/session/vault-session';

/** Returns an effect's cleanup function, which aborts `task` without calling `onError`. */
export function startEffectOperation(
  session: VaultSession,
  title: OperationTitle | null,
  task: (context: OperationContext) => Promise<void>,
  onError: (error: unknown) => void,
): Unsubscribe {
  const controller = new AbortController();
  let isCleanedUp = false;
  session
    .runOperation({ title }, ({ signal, reportProgress }) => {
      throwIfAborted(signal);
      signal.addEventListener('abort', () => controller.abort());
      return task({ signal: controller.signal, reportProgress });
    })
    .catch((error: unknown) => {
      if (!isCleanedUp) onError(error);
    });
  return () => {
    isCleanedUp = true;
    controller.abort();
  };
}
