import { SecurityLevel, getEnrolledLevelAsync, hasHardwareAsync } from 'expo-local-authentication';
import { phone } from '../../test/android/fake-phone';
import { createTestBytes } from '../../test/support/create-test-vault';
import { androidBiometricKeyStore as keyStore } from './android-biometric-key-store';

const key = createTestBytes(32);

test('a key belongs to one vault, until it is deleted', async () => {
  expect(await keyStore.storeKey('a', key)).toBe(true);
  expect(await keyStore.readKey('a')).toEqual({ status: 'success', key });
  expect(await keyStore.readKey('b')).toEqual({ status: 'invalidated' });
  await keyStore.deleteKey('a');
  expect(await keyStore.readKey('a')).toEqual({ status: 'invalidated' });
});

test.each([
  'User canceled the authentication. Abbrechen',
  'Unknown error (code: 5). Fingerprint operation canceled.',
])('storing and reading both prompt, and "%s" cancels', async (promptError) => {
  await keyStore.storeKey('a', key);
  phone.promptError = promptError;
  expect(await keyStore.readKey('a')).toEqual({ status: 'cancelled' });
  expect(await keyStore.storeKey('b', key)).toBe(false);
});

test('a lockout or a hardware fault does not pass for an invalidated key', async () => {
  await keyStore.storeKey('a', key);
  phone.promptError = 'Lockout permanent. Too many attempts.';
  await expect(keyStore.readKey('a')).rejects.toMatchObject({ code: 'lockedOut' });
  phone.promptError = 'Hardware unavailable. Try later.';
  await expect(keyStore.readKey('a')).rejects.toThrow('Hardware unavailable');
});

test('a destroyed key is detected without a prompt', async () => {
  await keyStore.storeKey('a', key);
  phone.promptError = 'Hardware unavailable. Try later.';
  expect(await keyStore.hasValidKey()).toBe(true);
  phone.secureStore.clear();
  expect(await keyStore.hasValidKey()).toBe(false);
});

describe('a key lost with the screen lock', () => {
  beforeEach(async () => {
    await keyStore.storeKey('a', key);
    phone.native.isKeystoreKeyUnrecoverable = true;
  });

  test('is reported as invalid', async () => {
    expect(await keyStore.hasValidKey()).toBe(false);
  });

  test('is replaced by the next stored key', async () => {
    expect(await keyStore.storeKey('b', key)).toBe(true);
    expect(await keyStore.readKey('b')).toEqual({ status: 'success', key });
  });
});

test('only an enrolled strong biometric is available', async () => {
  expect(await keyStore.getAvailability()).toBe('available');
  jest.mocked(getEnrolledLevelAsync).mockResolvedValueOnce(SecurityLevel.BIOMETRIC_WEAK);
  expect(await keyStore.getAvailability()).toBe('notEnrolled');
  jest.mocked(hasHardwareAsync).mockResolvedValueOnce(false);
  expect(await keyStore.getAvailability()).toBe('unsupported');
});
