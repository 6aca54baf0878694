import { createStore, del, get, set, values } from 'idb-keyval';
import type { BiometricKeyStore } from '../../src/ports/biometric-key-store';
import { SystemDialog } from '../components/SystemDialog';
import { getDeviceState } from '../device/device-state';
import { showSystemDialog } from '../device/system-ui';

interface KeyRecord {
  /** Enrolments when the key was stored. A later enrolment invalidates the key. */
  readonly fingerprintCount: number;
  readonly wrappingKey: CryptoKey;
  readonly algorithm: AesGcmParams;
  readonly ciphertext: ArrayBuffer;
}

const keyRecords = createStore('dev.biometricKeys', 'values');

function promptForFingerprint(): Promise<boolean> {
  return showSystemDialog<boolean>((onResult) => (
    <SystemDialog
      title="Fingerprint"
      confirmLabel="Touch sensor"
      onConfirm={() => onResult(true)}
      onCancel={() => onResult(false)}
    >
      <p>Confirm your fingerprint to continue.</p>
    </SystemDialog>
  ));
}

export function createBrowserBiometricKeyStore(): BiometricKeyStore {
  return {
    getAvailability: () =>
      Promise.resolve(getDeviceState().fingerprintCount > 0 ? 'available' : 'notEnrolled'),
    async storeKey(vaultId, key) {
      if (!(await promptForFingerprint())) return false;
      const wrappingKey = await crypto.subtle.generateKey({ name: 'AES-GCM', length: 256 }, false, [
        'encrypt',
        'decrypt',
      ]);
      const algorithm = { name: 'AES-GCM', iv: crypto.getRandomValues(new Uint8Array(12)) };
      const ciphertext = await crypto.subtle.encrypt(algorithm, wrappingKey, key as BufferSource);
      const { fingerprintCount } = getDeviceState();
      const record: KeyRecord = { fingerprintCount, wrappingKey, algorithm, ciphertext };
      await set(vaultId, record, keyRecords);
      return true;
    },
    async hasValidKey() {
      const records = await values<KeyRecord>(keyRecords);
      return records.some(
        (record) => record.fingerprintCount === getDeviceState().fingerprintCount,
      );
    },
    async readKey(vaultId) {
      const record = await get<KeyRecord>(vaultId, keyRecords);
      if (record?.fingerprintCount !== getDeviceState().fingerprintCount) {
        return { status: 'invalidated' };
      }
      if (!(await promptForFingerprint())) return { status: 'cancelled' };
      const { algorithm, wrappingKey, ciphertext } = record;
      const key = await crypto.subtle.decrypt(algorithm, wrappingKey, ciphertext);
      return { status: 'success', key: new Uint8Array(key) };
    },
    deleteKey: (vaultId) => del(vaultId, keyRecords),
  };
}
