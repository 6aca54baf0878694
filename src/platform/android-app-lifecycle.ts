import { AppState } from 'react-native';
import type { VaultNative } from '../../modules/vault-native/src/vault-native-types';
import type { AppLifecycle } from '../ports/app-lifecycle';

export function createAndroidAppLifecycle(native: VaultNative): AppLifecycle {
  const callbacksByTimerId = new Map<number, () => void>();
  let nextTimerId = 1;
  native.addListener('onTimerElapsed', ({ timerId }) => {
    const onElapsed = callbacksByTimerId.get(timerId);
    callbacksByTimerId.delete(timerId);
    onElapsed?.();
  });

  return {
    subscribe(listener) {
      const subscriptions = [
        AppState.addEventListener('change', (state) =>
          listener(state === 'active' ? 'foreground' : 'background'),
        ),
        native.addListener('onScreenOff', () => listener('screenOff')),
      ];
      return () => subscriptions.forEach((subscription) => subscription.remove());
    },
    startTimer(delayMs, onElapsed) {
      const timerId = nextTimerId++;
      callbacksByTimerId.set(timerId, onElapsed);
      native.startTimer(timerId, Math.ceil(delayMs));
      return () => {
        callbacksByTimerId.delete(timerId);
        native.cancelTimer(timerId);
      };
    },
    getElapsedMs: () => native.getElapsedMs(),
    setKeepScreenOn: (isEnabled) => native.setKeepScreenOn(isEnabled),
  };
}
