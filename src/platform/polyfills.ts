// Expo installs its own globals first, and would otherwise replace these.
import 'expo';
// Hermes has no Intl.PluralRules, without which i18next applies the English rule to every language.
import 'intl-pluralrules';
import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { DecompressionStream } from './decompression-stream';

// Expo's TextDecoder supports only UTF-8, and media tags also use UTF-16 and Latin-1.
for (const [name, value] of Object.entries({ DecompressionStream, TextDecoder })) {
  Object.defineProperty(globalThis, name, { value, configurable: true, writable: true });
}
