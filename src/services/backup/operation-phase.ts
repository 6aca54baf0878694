import type { OperationPhase } from '../operations/operation-title';
import type { OperationContext } from '../session/vault-session';

/** A context whose progress is shown under `phase`. */
export function createPhaseContext(
  { signal, reportProgress }: OperationContext,
  phase: OperationPhase,
): OperationContext {
  return { signal, reportProgress: (progress) => reportProgress({ phase, ...progress }) };
}
