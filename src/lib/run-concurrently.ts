import pMap from 'p-map';
import { isAbortError } from './abort';

/**
 * Runs `task` for each input. The first failure stops further tasks from starting but, unlike
 * with `pMap` alone, is thrown only after the running ones have ended and released their files.
 */
export async function runConcurrently<Input>(
  inputs: readonly Input[],
  concurrency: number,
  task: (input: Input) => Promise<void>,
): Promise<void> {
  const errors: unknown[] = [];
  function* iterateUntilFailure(): Generator<Input> {
    for (const input of inputs) {
      if (errors.length > 0) return;
      yield input;
    }
  }
  await pMap(iterateUntilFailure(), (input) => task(input).catch((error) => errors.push(error)), {
    concurrency,
  });
  // A drive fault locks the session, which can abort another task before the failed one rejects.
  if (errors.length > 0) throw errors.find((error) => !isAbortError(error)) ?? errors[0];
}
