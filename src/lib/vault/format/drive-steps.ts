import type { RandomAccessReader } from '../../../ports/byte-io';
import type { VaultStorage } from '../../../ports/vault-storage';
import { readByteRange } from '../../byte-io';
import { runSteps, type Steps } from '../../steps';
import { ignoreStorageError, SLOT_FILES } from './vault-files';

/** A read ends the task as a timer would, and also completes in the background. */
export function endTaskWithRead(file: RandomAccessReader): Promise<unknown> {
  return ignoreStorageError(readByteRange(file, 0, 1));
}

/** Opens a slot at the first pause. If it cannot be opened, the remaining steps share a task. */
export async function runStepsWithReads<Result>(
  storage: VaultStorage,
  steps: Steps<Result>,
): Promise<Result> {
  let file: RandomAccessReader | null | undefined;
  try {
    return await runSteps(steps, async () => {
      if (file === undefined) file = await ignoreStorageError(storage.readFile(SLOT_FILES[0]));
      else if (file) await endTaskWithRead(file);
    });
  } finally {
    await file?.close();
  }
}
