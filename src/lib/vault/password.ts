import { KEY_BYTES, type KdfLimits, type SodiumApi } from '../../ports/sodium-api';
import { encodeUtf8 } from './bytes';
import { getNameLength } from './names';
import { VaultError } from './vault-error';

export const MIN_PASSWORD_LENGTH = 10;

export function isPasswordLongEnough(password: string): boolean {
  return getNameLength(password.normalize('NFC')) >= MIN_PASSWORD_LENGTH;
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
