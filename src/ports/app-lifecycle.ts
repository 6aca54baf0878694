import type { Unsubscribe } from './unsubscribe';

export type LifecycleEvent = 'foreground' | 'background' | 'screenOff';

export interface AppLifecycle {
  subscribe(listener: (event: LifecycleEvent) => void): Unsubscribe;
  /** Unlike `setTimeout`, fires in the background. Returns a function that cancels it. */
  startTimer(delayMs: number, onElapsed: () => void): Unsubscribe;
  /** Monotonic milliseconds, including device sleep. */
  getElapsedMs(): number;
  setKeepScreenOn(isEnabled: boolean): void;
}
