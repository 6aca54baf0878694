import { throwIfAborted } from '../../lib/abort';
import { hasSliceEnded, yieldToEventLoop } from '../../lib/time-slices';
import type { OperationContext } from '../session/vault-session';

/** One value at a time. A visit that reads nothing does not yield, so the loop does. */
export async function visitWithProgress<Value>(
  values: readonly Value[],
  { signal, reportProgress }: OperationContext,
  visitValue: (value: Value) => Promise<void>,
): Promise<void> {
  const progress = {
    currentName: null,
    totalCount: values.length,
    completedBytes: 0,
    totalBytes: 0,
  };
  for (const [completedCount, value] of values.entries()) {
    if (hasSliceEnded()) await yieldToEventLoop(signal);
    reportProgress({ ...progress, completedCount });
    await visitValue(value);
    throwIfAborted(signal);
  }
}
