import type { FileProgress } from '../../progress-tracker';

type TaskPhase =
  | 'checkingOlderFiles'
  | 'checkingThumbnails'
  | 'checkingVault'
  | 'replacingDamagedItems'
  | 'verifyingBackup'
  | 'verifyingCopy';

/** What a backup, a restore, a check or a repair receives from its caller. */
export interface TaskContext {
  readonly signal: AbortSignal;
  /** `phase` is set for each step after the task's first. */
  readonly reportProgress: (progress: FileProgress & { readonly phase?: TaskPhase }) => void;
}

export function createPhaseContext(
  { signal, reportProgress }: TaskContext,
  phase: TaskPhase,
): TaskContext {
  return { signal, reportProgress: (progress) => reportProgress({ phase, ...progress }) };
}
