import type { OperationContext } from '../session/vault-session';

/** A context whose progress is shown under `title`. */
export function createPhaseContext(
  { signal, reportProgress }: OperationContext,
  title: string,
): OperationContext {
  return { signal, reportProgress: (progress) => reportProgress({ title, ...progress }) };
}
