import { useEffect, useRef } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useIsScreenActive } from './use-is-screen-active';

/** Intercepts Android's back button while `onBack` is set and the screen is not covered. */
export function useBackButton(onBack: (() => void) | null | undefined): void {
  const isEnabled = useIsScreenActive() && Boolean(onBack);
  const onBackRef = useRef(onBack);
  useEffect(() => {
    onBackRef.current = onBack;
  });

  useEffect(() => {
    // Only Android has the button; react-native-web logs an error for each listener.
    if (!isEnabled || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBackRef.current?.();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled]);
}
