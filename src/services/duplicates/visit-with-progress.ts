import { throwIfAborted } from '../../lib/abort';
import { hasSliceEnded, yieldToEventLoop } from '../../lib/time-slices';
import { createCountProgress } from '../../lib/progress-tracker';
import type { OperationContext } from '../session/vault-session';

/** One value at a time. A visit that reads nothing does not yield, so the loop does. */
export async function visitWithProgress<Value>(
  values: readonly Value[],
  { signal, reportProgress }: OperationContext,
  visitValue: (value: Value) => Promise<void>,
): Promise<void> {
  for (const [completedCount, value] of values.entries()) {
    if (hasSliceEnded()) await yieldToEventLoop(signal);
    reportProgress(createCountProgress(completedCount, values.length));
    await visitValue(value);
    throwIfAborted(signal);
  }
}
