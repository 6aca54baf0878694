import { KEY_BYTES, type SodiumApi } from '../../../../ports/sodium-api';
import { encodeUtf8 } from '../bytes';
import type { KeyLabel, KeyRing } from './key-ring';

const HASH_BYTES = 16;

/** The keyed BLAKE2b-128 of each text, with U+0000 read as U+FFFD, as one hexadecimal string. */
export function hashTexts(
  sodium: SodiumApi,
  keys: KeyRing,
  label: KeyLabel,
  texts: readonly string[],
): string {
  // One conversion each way for all texts: a call per text would cost more than its hash.
  const bytes = encodeUtf8(texts.map((text) => text.replaceAll('\0', '\ufffd')).join('\0'));
  const hash = new Uint8Array(HASH_BYTES);
  const hashes = new Uint8Array(texts.length * HASH_BYTES);
  const key = keys.deriveBytes(label, KEY_BYTES);
  try {
    for (let textIndex = 0, start = 0; textIndex < texts.length; textIndex++) {
      const end = textIndex === texts.length - 1 ? bytes.length : bytes.indexOf(0, start);
      sodium.computeHash(hash, bytes.subarray(start, end), key);
      hashes.set(hash, textIndex * HASH_BYTES);
      start = end + 1;
    }
  } finally {
    sodium.zeroMemory(key);
  }
  return sodium.encodeHex(hashes);
}
