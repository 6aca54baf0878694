import { useRef, useState } from 'react';
import { playHaptic } from './haptics';
import { getErrorMessage } from '../../messages/error-message';
import { isInterruption } from '../../services/service-error';

interface AsyncAction {
  readonly isRunning: boolean;
  readonly errorMessage: string | null;
  /** Ignored while an earlier task runs, so that a double tap submits once. */
  readonly runAction: (task: () => Promise<unknown>) => void;
  readonly clearError: () => void;
}

/** The busy and error state of a form's submit button. */
export function useAsyncAction(): AsyncAction {
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function runTask(task: () => Promise<unknown>): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    setErrorMessage(null);
    try {
      await task();
    } catch (error) {
      if (isInterruption(error)) return;
      playHaptic('error');
      setErrorMessage(getErrorMessage(error));
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return {
    isRunning,
    errorMessage,
    runAction: (task) => void runTask(task),
    clearError: () => setErrorMessage(null),
  };
}
