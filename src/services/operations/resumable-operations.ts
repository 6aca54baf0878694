import { isVaultError } from '../../lib/vault';
import { defineSessionState } from '../session/session-state';
import type { VaultSession } from '../session/vault-session';
import type { ReadonlyStore } from '../store';
import type {
  OperationDefinition,
  OperationRecord,
  OutcomeDefinition,
} from './operation-definition';
import { OperationManager } from './operation-manager';

const getManager = defineSessionState((session) => new OperationManager(session));

/** A session whose keys are zeroed cannot encrypt, so `write` then goes to the next one. */
async function writeWithKeys<Result>(
  session: VaultSession,
  write: (manager: OperationManager) => Promise<Result>,
): Promise<Result | null> {
  try {
    return await write(getManager(session));
  } catch (error) {
    if (!isVaultError(error, 'locked')) throw error;
    void session.waitForUnlockedSession().then((nextSession) => write(getManager(nextSession)));
    return null;
  }
}

/**
 * Stores `input` encrypted on the phone and runs the operation. It resumes after a lock, an unplug
 * or a killed process, and its outcome stays in `getOperations` until it is dismissed.
 *
 * Resolves when this run ends: to the outcome, or to null if there is none or a lock suspended it.
 * Once `session` is locking, the first run follows the next unlock.
 */
export function runResumableOperation<Input, Checkpoint, Outcome>(
  session: VaultSession,
  definition: OperationDefinition<Input, Checkpoint, Outcome>,
  input: NoInfer<Input>,
): Promise<Outcome | null> {
  return writeWithKeys(session, (manager) =>
    manager.startOperation(definition as OperationDefinition, input),
  ) as Promise<Outcome | null>;
}

/** Stores the outcome of work that was not a resumable operation. A lock handler may call it. */
export async function reportOutcome<Outcome>(
  session: VaultSession,
  definition: OutcomeDefinition<Outcome>,
  outcome: NoInfer<Outcome>,
): Promise<void> {
  await writeWithKeys(session, (manager) => manager.addOutcome(definition, outcome));
}

/** As `ResumableContext.saveCheckpoint`, for a change outside a run. Ignores a dismissed record. */
export function saveCheckpoint(
  session: VaultSession,
  id: string,
  checkpoint: unknown,
): Promise<void> {
  return getManager(session).saveCheckpoint(id, checkpoint);
}

/** Replaces the outcome of a record that has ended, after work that followed from it. */
export function updateOutcome<Outcome>(
  session: VaultSession,
  { id }: OperationRecord<Outcome>,
  outcome: NoInfer<Outcome>,
): Promise<void> {
  return getManager(session).updateOutcome(id, outcome);
}

/** Runs an operation that has ended again, from its checkpoints. Resolves when that run ends. */
export function continueOperation(session: VaultSession, id: string): Promise<void> {
  return getManager(session).continueOperation(id);
}

/** Deletes an outcome with its operation's state. Has no effect on a running operation. */
export function dismissOperation(session: VaultSession, id: string): Promise<void> {
  return getManager(session).dismissOperation(id);
}

/** Call after each unlock. Resolves once the stored records are listed and running; never rejects. */
export function resumeOperations(
  session: VaultSession,
  definitions: readonly OutcomeDefinition[],
): Promise<void> {
  return getManager(session).restoreOperations(definitions);
}

/** The records of every type, oldest first. */
export function getOperationStore(
  session: VaultSession,
): ReadonlyStore<readonly OperationRecord[]> {
  return getManager(session).records;
}

/** Oldest first. */
export function getOperations<Outcome, Input = unknown, Checkpoint = unknown>(
  session: VaultSession,
  definition: OperationDefinition<Input, Checkpoint, Outcome> | OutcomeDefinition<Outcome>,
): readonly OperationRecord<Outcome, Input, Checkpoint>[] {
  return getOperationStore(session)
    .getState()
    .filter(({ type }) => type === definition.type) as OperationRecord<
    Outcome,
    Input,
    Checkpoint
  >[];
}
