import { getLocales } from 'expo-localization';
import type { VaultNative } from '../../modules/vault-native/src/vault-native-types';
import { toTextBox } from '../lib/documents/text-box';
import type { TextRecognizer } from '../ports/text-recognizer';

/** ML Kit rejects an image with a shorter edge. */
const MIN_EDGE_PIXELS = 32;

export function createAndroidTextRecognizer(native: VaultNative): TextRecognizer {
  return {
    async recognizeText(image) {
      if (Math.min(image.width, image.height) < MIN_EDGE_PIXELS) return [];
      const includesJapanese = getLocales().some(({ languageTag }) => /^ja\b/.test(languageTag));
      const handle = native.createBitmap(image.pixels, image.width, image.height);
      try {
        const lines = await native.recognizeText(handle, includesJapanese);
        return lines.map((line) => ({
          box: toTextBox(line.edges, image),
          words: line.words.map(({ text, edges }) => ({ text, box: toTextBox(edges, image) })),
        }));
      } finally {
        native.closeBitmap(handle);
      }
    },
  };
}
