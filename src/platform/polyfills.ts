// Expo installs its own globals first, and would otherwise replace this one.
import 'expo';
import { TextDecoder } from '@exodus/bytes/encoding-lite.js';

// Expo's TextDecoder supports only UTF-8, and media tags also use UTF-16 and Latin-1.
Object.defineProperty(globalThis, 'TextDecoder', {
  value: TextDecoder,
  configurable: true,
  writable: true,
});
