import type { ZodType } from 'zod';
import type { Platform } from '../../ports/platform';
import type { OperationContext, VaultSession } from '../session/vault-session';
import type { OperationTitle } from './operation-title';

/** A kind of result that waits until it is dismissed. An outcome is JSON: codes and counts. */
export interface OutcomeDefinition<Outcome = unknown> {
  /** Unique in the app. It is stored, so it never changes. */
  readonly type: string;
  readonly outcomeSchema: ZodType<Outcome>;
  /** A new record dismisses the earlier ones of this type that have ended. */
  readonly isSingleton?: boolean;
}

export interface OperationState<Input = unknown, Checkpoint = unknown> {
  readonly id: string;
  readonly session: VaultSession;
  readonly platform: Platform;
  readonly input: Input;
  /** Those of every run, oldest first. `saveCheckpoint` appends to this array. */
  readonly checkpoints: readonly Checkpoint[];
}

export interface ResumableContext<Input, Checkpoint>
  extends OperationState<Input, Checkpoint>, OperationContext {
  /**
   * Appends one step of progress, also after an abort. It never rejects: if the phone is full, the
   * checkpoint survives a lock but not the process.
   */
  readonly saveCheckpoint: (checkpoint: Checkpoint) => Promise<void>;
}

export type GuardCode = 'repeatedCrash' | 'repeatedDriveFault';

export interface OperationStop {
  /** `cancelled`, a `GuardCode`, or the code of `error`. */
  readonly code: string;
  /** Null for a guard. */
  readonly error: unknown;
}

export interface OperationEnding<Outcome = unknown> {
  readonly outcome: Outcome;
  readonly canContinue: boolean;
}

/** Long work that outlives a session. Input and checkpoints are JSON, and never hold a password. */
export interface OperationDefinition<
  Input = unknown,
  Checkpoint = unknown,
  Outcome = unknown,
> extends OutcomeDefinition<Outcome> {
  readonly inputSchema: ZodType<Input>;
  readonly checkpointSchema: ZodType<Checkpoint>;
  /** Null for no progress card. */
  getTitle(input: Input): OperationTitle | null;
  /** False for a checkpoint that is saved before its step, which must not reset the guards. */
  isProgress?(checkpoint: Checkpoint): boolean;
  /** Called again after each lock, killed process and Continue. Null leaves no outcome. */
  run(context: ResumableContext<Input, Checkpoint>): Promise<Outcome | null>;
  /** Called when `run` rejects without a lock, or a guard refuses it. Null leaves no outcome. */
  getStopOutcome(
    stop: OperationStop,
    state: OperationState<Input, Checkpoint>,
  ): OperationEnding<Outcome> | null;
  /** Cleans up after an operation that did not finish and will not run again. */
  discard?(state: OperationState<Input, Checkpoint>): Promise<void>;
}

export interface OperationRecord<Outcome = unknown, Input = unknown, Checkpoint = unknown> {
  readonly id: string;
  readonly type: string;
  readonly createdAtMs: number;
  /** `stopped` waits for Continue. */
  readonly status: 'running' | 'stopped' | 'finished';
  readonly input: Input;
  readonly checkpoints: readonly Checkpoint[];
  /** Null while it runs. */
  readonly outcome: Outcome | null;
}

export function isRunnable(definition: OutcomeDefinition): definition is OperationDefinition {
  return 'run' in definition;
}
