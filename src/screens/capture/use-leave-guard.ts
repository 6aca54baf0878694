import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useIsScreenActive } from '../../hooks/navigation/use-is-screen-active';
import { useVaultNavigation } from '../../hooks/navigation/use-vault-navigation';
import { createErrorRecorder } from '../../lib/error-log';

/**
 * Delays leaving the screen until `finishTask` settles: unmounting would discard the capture. It is
 * also called when a card opens another screen above this one.
 */
export function useLeaveGuard(isEnabled: boolean, finishTask: () => Promise<unknown>): void {
  const navigation = useVaultNavigation();
  const isLeavingRef = useRef(false);
  const isCovered = !useIsScreenActive() && isEnabled;
  const finishCoveredTask = useEffectEvent(finishTask);
  useEffect(() => {
    if (isCovered) finishCoveredTask().catch(createErrorRecorder('finishCapture'));
  }, [isCovered]);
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
