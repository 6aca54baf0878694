import { usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useVaultNavigation } from '../../hooks/navigation/use-vault-navigation';
import { createErrorRecorder } from '../../lib/error-log';

/** Delays leaving the screen until `finishTask` settles: unmounting would discard the capture. */
export function useLeaveGuard(isEnabled: boolean, finishTask: () => Promise<unknown>): void {
  const navigation = useVaultNavigation();
  const isLeavingRef = useRef(false);
  usePreventRemove(isEnabled, ({ data }) => {
    if (isLeavingRef.current) return;
    isLeavingRef.current = true;
    void finishTask()
      .catch(createErrorRecorder('finishCapture'))
      .then(() => {
        if (navigation.isFocused()) navigation.dispatch(data.action);
      });
  });
}
