// The globals that React Native and Hermes add to the language.
import { TextEncoder } from '@exodus/bytes/encoding-lite.js';
import { AbortController, AbortSignal } from 'abort-controller';

const timers = new Set<{ dueMs: number; onElapsed: () => void }>();

Object.assign(globalThis, {
  AbortController,
  AbortSignal,
  TextEncoder,
  queueMicrotask: (task: () => void) => void Promise.resolve().then(task),
  setTimeout(onElapsed: () => void, delayMs = 0) {
    const timer = { dueMs: Date.now() + delayMs, onElapsed };
    timers.add(timer);
    return timer;
  },
  clearTimeout: timers.delete.bind(timers),
  /** Called by main.cpp. Returns the milliseconds to sleep, or -1 when no timer remains. */
  runNextTimer() {
    const [timer] = [...timers].sort((first, second) => first.dueMs - second.dueMs);
    if (!timer) return -1;
    const remainingMs = timer.dueMs - Date.now();
    if (remainingMs > 0) return remainingMs;
    timers.delete(timer);
    timer.onElapsed();
    return 0;
  },
});
