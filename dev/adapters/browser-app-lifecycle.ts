import type { AppLifecycle } from '../../src/ports/app-lifecycle';
import { type DeviceState, subscribeToDevice, updateDevice } from '../device/device-state';

function isInForeground(state: DeviceState): boolean {
  return !state.isInBackground && !state.isScreenOff && state.systemUiCount === 0;
}

export function createBrowserAppLifecycle(): AppLifecycle {
  const reportVisibility = (): void => updateDevice({ isInBackground: document.hidden });
  document.addEventListener('visibilitychange', reportVisibility);
  // A reload stands in for a killed process, which gets no chance to clean up.
  window.addEventListener('beforeunload', () => {
    document.removeEventListener('visibilitychange', reportVisibility);
  });
  return {
    subscribe: (listener) =>
      subscribeToDevice((state, previousState) => {
        if (state.isScreenOff && !previousState.isScreenOff) listener('screenOff');
        if (isInForeground(state) === isInForeground(previousState)) return;
        listener(isInForeground(state) ? 'foreground' : 'background');
      }),
    startTimer(delayMs, onElapsed) {
      const timer = setTimeout(onElapsed, delayMs);
      return () => clearTimeout(timer);
    },
    getElapsedMs: () => performance.now(),
    setKeepScreenOn: (isScreenKeptOn) => updateDevice({ isScreenKeptOn }),
  };
}
