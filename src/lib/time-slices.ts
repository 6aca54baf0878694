import { throwIfAborted } from './abort';

const SLICE_MS = 10;
const STEPS_PER_CLOCK_CHECK = 8;

/** Shared by all loops, so that a series of short ones also yields. */
let sliceStartMs = 0;
/** Timers that are due together run back to back, so their loops share the duration of a slice. */
let waitingCount = 0;

/** Android stops timers in the background, so an abort also ends the wait: a lock awaits it. */
export async function yieldToEventLoop(signal: AbortSignal): Promise<void> {
  throwIfAborted(signal);
  waitingCount++;
  await new Promise<void>((resolve) => {
    const timer = setTimeout(endWait, 0);
    signal.addEventListener('abort', endWait);
    function endWait(): void {
      clearTimeout(timer);
      signal.removeEventListener('abort', endWait);
      resolve();
    }
  });
  waitingCount--;
  sliceStartMs = performance.now();
  throwIfAborted(signal);
}

export function hasSliceEnded(): boolean {
  return performance.now() - sliceStartMs >= SLICE_MS / (1 + waitingCount);
}

/** Calls `runStep` for 0 to `stepCount - 1`, and lets rendering and input run between slices. */
export async function repeatInSlices(
  stepCount: number,
  signal: AbortSignal,
  runStep: (stepIndex: number) => void,
): Promise<void> {
  for (let stepIndex = 0; stepIndex < stepCount; stepIndex++) {
    if (stepIndex % STEPS_PER_CLOCK_CHECK === 0 && hasSliceEnded()) await yieldToEventLoop(signal);
    runStep(stepIndex);
  }
  throwIfAborted(signal);
}

export function visitInSlices<Value>(
  values: readonly Value[],
  signal: AbortSignal,
  visitValue: (value: Value, index: number) => void,
): Promise<void> {
  return repeatInSlices(values.length, signal, (index) => visitValue(values[index]!, index));
}
