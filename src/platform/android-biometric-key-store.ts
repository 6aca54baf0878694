import { fromHex, toHex } from '@exodus/bytes/hex.js';
import { SecurityLevel, getEnrolledLevelAsync, hasHardwareAsync } from 'expo-local-authentication';
import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import { getVaultNative } from '../../modules/vault-native/src/vault-native-module';
import { BiometricError, type BiometricKeyStore } from '../ports/biometric-key-store';

// expo-secure-store has one code for every prompt error, and names the cause in the message.
// Code 5 is BiometricPrompt.ERROR_CANCELED: the system closed the prompt.
const CANCELLED_PATTERN = /User canceled the authentication\.|Timeout\.|\(code: 5\)/;
const LOCKOUT_PATTERN = /Lockout( permanent)?\./;

function getEntryName(vaultId: string): string {
  return `master-key.${vaultId}`;
}

function throwUnlessCancelled(error: unknown): void {
  if (LOCKOUT_PATTERN.test(String(error))) throw new BiometricError('lockedOut', { cause: error });
  if (!CANCELLED_PATTERN.test(String(error))) throw error;
}

/** `requireAuthentication` shows the prompt itself and binds the Keystore key to the enrolment. */
export const androidBiometricKeyStore: BiometricKeyStore = {
  async getAvailability() {
    if (!(await hasHardwareAsync())) return 'unsupported';
    // The Keystore accepts only class 3 biometrics, which excludes most face unlock.
    const isEnrolled = (await getEnrolledLevelAsync()) === SecurityLevel.BIOMETRIC_STRONG;
    return isEnrolled ? 'available' : 'notEnrolled';
  },
  async storeKey(vaultId, key, promptTitle) {
    await getVaultNative().deleteUnrecoverableKeys();
    try {
      await setItemAsync(getEntryName(vaultId), toHex(key), {
        requireAuthentication: true,
        authenticationPrompt: promptTitle,
      });
      return true;
    } catch (error) {
      throwUnlessCancelled(error);
      return false;
    }
  },
  async hasValidKey() {
    await getVaultNative().deleteUnrecoverableKeys();
    // The app's only Keystore key is the one with which expo-secure-store encrypts every entry.
    return getVaultNative().hasValidKeystoreKey();
  },
  async readKey(vaultId, promptTitle) {
    try {
      const keyHex = await getItemAsync(getEntryName(vaultId), {
        requireAuthentication: true,
        authenticationPrompt: promptTitle,
      });
      return keyHex === null
        ? { status: 'invalidated' }
        : { status: 'success', key: fromHex(keyHex) };
    } catch (error) {
      throwUnlessCancelled(error);
      return { status: 'cancelled' };
    }
  },
  deleteKey: (vaultId) => deleteItemAsync(getEntryName(vaultId)),
};
