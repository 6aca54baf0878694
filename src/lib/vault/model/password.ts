import { collectGraphemes } from 'unicode-segmenter/grapheme';
import { KEY_BYTES, type KdfLimits, type SodiumApi } from '../../../ports/sodium-api';
import { encodeUtf8 } from '../format/bytes';
import { VaultError } from './vault-error';

export const MIN_PASSWORD_LENGTH = 10;

/** U+2800, the empty Braille pattern, is a symbol that draws nothing. */
const VISIBLE_PATTERN = /[^\s\p{Cc}\p{Default_Ignorable_Code_Point}\u2800]/u;

export type NewPasswordErrorCode = 'tooShort' | 'blankCharacters' | 'combinedCharacters';

/** Visible grapheme clusters, plus one for each gap between words. */
function countCharacters(password: string): number {
  const wordLengths = password
    .split(/\p{Zs}/u)
    .map((word) => collectGraphemes(word).filter((cluster) => VISIBLE_PATTERN.test(cluster)).length)
    .filter((wordLength) => wordLength > 0);
  const gapCount = Math.max(0, wordLengths.length - 1);
  return wordLengths.reduce((sum, wordLength) => sum + wordLength, gapCount);
}

/** Why `password` is under the minimum, or null. Never applied to an existing password. */
export function getNewPasswordError(password: string): NewPasswordErrorCode | null {
  if (countCharacters(password) >= MIN_PASSWORD_LENGTH) return null;
  if (collectGraphemes(password).length >= MIN_PASSWORD_LENGTH) return 'blankCharacters';
  return password.length >= MIN_PASSWORD_LENGTH ? 'combinedCharacters' : 'tooShort';
}

export function getKdfLimits(isLowRam: boolean): KdfLimits {
  return { opsLimit: 3, memLimitBytes: (isLowRam ? 64 : 256) * 1024 * 1024 };
}

/** Derives the password key, passes it to `task`, and zeroes it. */
export async function runWithPasswordKey<Result>(
  sodium: SodiumApi,
  password: string,
  { kdfSalt, kdfLimits }: { kdfSalt: Uint8Array; kdfLimits: KdfLimits },
  task: (passwordKey: Uint8Array) => Result,
): Promise<Result> {
  const passwordBytes = encodeUtf8(password.normalize('NFC'));
  const passwordKey = new Uint8Array(KEY_BYTES);
  try {
    await sodium
      .derivePasswordKey(passwordKey, passwordBytes, kdfSalt, kdfLimits)
      .catch((cause: unknown) => {
        const message = `Argon2id failed at memLimitBytes ${kdfLimits.memLimitBytes}`;
        throw new VaultError('outOfMemory', message, { cause });
      });
    return task(passwordKey);
  } finally {
    sodium.zeroMemory(passwordBytes);
    sodium.zeroMemory(passwordKey);
  }
}
