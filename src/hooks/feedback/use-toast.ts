import { useMemo } from 'react';
import { playHaptic } from './haptics';
import { getErrorMessage } from '../../messages/error-message';
import { isInterruption } from '../../services/service-error';
import { useOverlays, type ToastAction } from './use-overlays';

export interface Toasts {
  readonly showToast: (message: string, action?: ToastAction) => void;
  /** Shows nothing for a cancellation or a lock. */
  readonly showError: (error: unknown) => void;
}

export function useToast(): Toasts {
  const { toast } = useOverlays();
  return useMemo(
    () => ({
      showToast: (message, action) => toast.setState({ message, action, isError: false }),
      showError(error) {
        if (isInterruption(error)) return;
        playHaptic('error');
        toast.setState({ message: getErrorMessage(error), isError: true });
      },
    }),
    [toast],
  );
}
