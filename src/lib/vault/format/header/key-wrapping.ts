import {
  AEAD_NONCE_BYTES,
  KEY_BYTES,
  MAC_BYTES,
  SALT_BYTES,
  type KdfLimits,
  type SodiumApi,
} from '../../../../ports/sodium-api';
import { KeyRing } from '../crypto/key-ring';
import { createRandomBytes, parseUuid } from '../crypto/uuid';
import { getKdfLimits, getNewPasswordError, runWithPasswordKey } from '../../model/password';
import type { VaultContext } from '../vault-context';
import { isVaultError, VaultError } from '../../model/vault-error';
import type { KeyRecord } from './key-record';

export type Credential = { readonly password: string } | { readonly masterKey: Uint8Array };

const KEY_CHECK_BYTES = 16;

function computeKeyCheck(keys: KeyRing, vaultId: string): Uint8Array {
  return keys.deriveBytes({ purpose: 'check', id: vaultId }, KEY_CHECK_BYTES);
}

/** The salt is new for every password, so it identifies the password without revealing it. */
export function getPasswordId(sodium: SodiumApi, record: KeyRecord): string {
  return sodium.encodeHex(record.kdfSalt);
}

/** Falls back to the low-RAM limits if Argon2id cannot allocate `kdfLimits`. */
export async function wrapMasterKey(
  context: VaultContext,
  password: string,
  kdfLimits: KdfLimits,
): Promise<Omit<KeyRecord, 'sequence' | 'eraseThreshold'>> {
  const errorCode = getNewPasswordError(password);
  if (errorCode) throw new VaultError('invalidChange', `password is invalid: ${errorCode}`);
  const { sodium, keys, vaultId } = context;
  const kdfSalt = createRandomBytes(sodium, SALT_BYTES);
  const nonce = createRandomBytes(sodium, AEAD_NONCE_BYTES);
  const wrappedMasterKey = new Uint8Array(KEY_BYTES + MAC_BYTES);
  try {
    await runWithPasswordKey(sodium, password, { kdfSalt, kdfLimits }, (passwordKey) =>
      sodium.encryptAead(
        wrappedMasterKey,
        keys.getMasterKey(),
        parseUuid(vaultId),
        nonce,
        passwordKey,
      ),
    );
  } catch (error) {
    const lowRamLimits = getKdfLimits(true);
    const canFallBack = kdfLimits.memLimitBytes > lowRamLimits.memLimitBytes;
    if (!canFallBack || !isVaultError(error, 'outOfMemory')) throw error;
    return wrapMasterKey(context, password, lowRamLimits);
  }
  const keyCheck = computeKeyCheck(keys, vaultId);
  return { vaultId, kdfSalt, kdfLimits, wrappedMasterKeyNonce: nonce, wrappedMasterKey, keyCheck };
}

/** Returns null if `credential` is wrong. A given `masterKey` is copied. */
export async function unwrapMasterKey(
  sodium: SodiumApi,
  record: KeyRecord,
  credential: Credential,
): Promise<KeyRing | null> {
  const masterKey = new Uint8Array(KEY_BYTES);
  const keys = new KeyRing(sodium, masterKey);
  let isCorrect: boolean;
  if ('password' in credential) {
    const { wrappedMasterKey, wrappedMasterKeyNonce: nonce, vaultId } = record;
    isCorrect = await runWithPasswordKey(sodium, credential.password, record, (passwordKey) =>
      sodium.decryptAead(masterKey, wrappedMasterKey, parseUuid(vaultId), nonce, passwordKey),
    );
  } else {
    masterKey.set(credential.masterKey.subarray(0, KEY_BYTES));
    const keyCheck = computeKeyCheck(keys, record.vaultId);
    isCorrect = sodium.encodeHex(keyCheck) === sodium.encodeHex(record.keyCheck);
  }
  if (isCorrect) return keys;
  keys.zeroKeys();
  return null;
}
