import { isStorageError } from '../../ports/storage-error';
import type { OperationDefinition, OperationStop } from './operation-definition';
import { getOperations, runResumableOperation } from './resumable-operations';
import type { VaultSession } from '../session/vault-session';

/** Like `runResumableOperation`, but ignored while another operation of `definition` runs. */
export async function runExclusiveOperation<Input, Checkpoint, Outcome>(
  session: VaultSession,
  definition: OperationDefinition<Input, Checkpoint, Outcome>,
  input: NoInfer<Input>,
): Promise<void> {
  if (getOperations(session, definition).some(({ status }) => status === 'running')) return;
  await runResumableOperation(session, definition, input);
}

/** Whether the same operation can succeed later, such as once its drive is plugged in again. */
export function isTransientStop({ error }: OperationStop): boolean {
  return error === null || isStorageError(error, 'driveRemoved', 'ioError');
}
