import { useEffect, useEffectEvent, useState } from 'react';
import { isInterruption } from '../../../services/service-error';

/** Both members are null while it loads. */
interface LoadedValue<Value> {
  readonly value: Value | null;
  readonly error: unknown;
}

/** Calls `loadValue` once, and aborts it on unmount. */
export function useLoadedValue<Value>(
  loadValue: (signal: AbortSignal) => Promise<Value>,
): LoadedValue<Value> {
  const [state, setState] = useState<LoadedValue<Value>>({ value: null, error: null });
  const startLoading = useEffectEvent(loadValue);
  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    startLoading(signal).then(
      (value) => signal.aborted || setState({ value, error: null }),
      (error: unknown) =>
        signal.aborted || isInterruption(error) || setState({ value: null, error }),
    );
    return () => controller.abort();
  }, []);
  return state;
}
