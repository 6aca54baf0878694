/**
 * Synchronous work that yields wherever its task should end. Unlike a loop in time slices, it
 * needs no timer, which Android stops in the background, and its pauses depend only on its input.
 */
export type Steps<Result = void> = Generator<void, Result, void>;

/** A few milliseconds of a simple pass over items, without a JIT. */
export const STEP_LENGTH = 8192;

export function* visitInSteps<Value>(
  values: readonly Value[],
  visitBatch: (batch: readonly Value[]) => void,
  stepLength = STEP_LENGTH,
): Steps {
  for (let startIndex = 0; startIndex < values.length; startIndex += stepLength) {
    if (startIndex > 0) yield;
    visitBatch(values.slice(startIndex, startIndex + stepLength));
  }
}

export function* filterInSteps<Value>(
  values: readonly Value[],
  isMatch: (value: Value) => boolean,
): Steps<Value[]> {
  const batches: Value[][] = [];
  yield* visitInSteps(values, (batch) => batches.push(batch.filter(isMatch)));
  return ([] as Value[]).concat(...batches);
}

/** `endTask` must let rendering and input run. */
export async function runSteps<Result>(
  steps: Steps<Result>,
  endTask: () => Promise<unknown>,
): Promise<Result> {
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
    await endTask();
  }
}
