import { useMemo } from 'react';
import { playHaptic } from './haptics';
import { getErrorMessage } from '../../messages/error-message';
import { t } from '../../messages/translate';
import { isInterruption } from '../../services/service-error';
import { useOverlays, type ToastAction } from './use-overlays';

export interface Toasts {
  readonly showToast: (message: string, action?: ToastAction) => void;
  /** Offers Undo, and shows the error if `undoChange` rejects. */
  readonly showUndoToast: (message: string, undoChange: () => Promise<unknown>) => void;
  /** Shows nothing for a cancellation or a lock. */
  readonly showError: (error: unknown) => void;
}

export function useToast(): Toasts {
  const { toast } = useOverlays();
  return useMemo(() => {
    const showToast: Toasts['showToast'] = (message, action) =>
      toast.setState({ message, action, isError: false });

    function showError(error: unknown): void {
      if (isInterruption(error)) return;
      playHaptic('error');
      toast.setState({ message: getErrorMessage(error), isError: true });
    }

    const showUndoToast: Toasts['showUndoToast'] = (message, undoChange) =>
      showToast(message, {
        label: t('common.undo'),
        onPress: () => void undoChange().catch(showError),
      });

    return { showToast, showUndoToast, showError };
  }, [toast]);
}
