// The globals that React Native and Hermes add to the language.
import { TextEncoder } from '@exodus/bytes/encoding-lite.js';
import { AbortController, AbortSignal } from 'abort-controller';

import { runNextTimer, timerGlobals } from './timers';

Object.assign(globalThis, timerGlobals, {
  AbortController,
  AbortSignal,
  TextEncoder,
  queueMicrotask: (task: () => void) => void Promise.resolve().then(task),
  runNextTask: runNextTimer,
});
