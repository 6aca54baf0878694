import { createNodeSodium } from '../../cli/adapters/node-sodium';
import type { BiometricKeyStore, BiometricReadResult } from '../../src/ports/biometric-key-store';
import type { MediaContent, MediaUriProvider } from '../../src/ports/media-uri-provider';
import type { Platform } from '../../src/ports/platform';
import type { SettingsStore } from '../../src/ports/settings-store';
import { FakeAppLifecycle } from './fake-app-lifecycle';
import { FakeTempFileStore } from './fake-temp-file-store';
import { FakeVaultStorage } from './fake-vault-storage';
import { FakeVolumeMonitor } from './fake-volume-monitor';

class FakeBiometricKeyStore implements BiometricKeyStore {
  /** A new enrolment clears these. */
  readonly keys = new Map<string, Uint8Array>();
  /** Resolves to whether the user touches the sensor. */
  showPrompt = async () => true;

  async getAvailability() {
    return 'available' as const;
  }

  async storeKey(vaultId: string, key: Uint8Array) {
    const isConfirmed = await this.showPrompt();
    if (isConfirmed) this.keys.set(vaultId, key.slice());
    return isConfirmed;
  }

  async hasValidKey() {
    return this.keys.size > 0;
  }

  async readKey(vaultId: string): Promise<BiometricReadResult> {
    const key = this.keys.get(vaultId)?.slice();
    if (!key) return { status: 'invalidated' };
    return (await this.showPrompt()) ? { status: 'success', key } : { status: 'cancelled' };
  }

  async deleteKey(vaultId: string) {
    this.keys.delete(vaultId);
  }
}

function createFakeMediaUriProvider() {
  const contents = new Map<string, MediaContent>();
  let uriCount = 0;
  const provider: MediaUriProvider = {
    createUri(content) {
      const uri = `media://${++uriCount}`;
      contents.set(uri, content);
      return uri;
    },
    revokeUri: (uri) => contents.delete(uri),
    revokeAllUris: () => contents.clear(),
  };
  return { ...provider, contents };
}

function createFakeSettingsStore() {
  const values = new Map<string, string>();
  const store: SettingsStore = {
    getAllKeys: async () => [...values.keys()],
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
  };
  return { ...store, values };
}

/** In-memory adapters for every port that a session uses. A test passes any other that it needs. */
export function createFakePlatform<Ports extends Partial<Platform>>(ports = {} as Ports) {
  const fakes = {
    sodium: createNodeSodium(),
    volumeMonitor: new FakeVolumeMonitor(),
    stagingStorage: new FakeVaultStorage(),
    tempFileStore: new FakeTempFileStore(),
    mediaUriProvider: createFakeMediaUriProvider(),
    biometricKeyStore: new FakeBiometricKeyStore(),
    appLifecycle: new FakeAppLifecycle(),
    settingsStore: createFakeSettingsStore(),
    device: {
      isLowRam: () => true,
      requestPermission: async () => true,
      hasPermission: async () => true,
      isPermissionBlocked: () => false,
      openAppSettings: async () => {},
      lockOrientation: async () => {},
    },
  };
  return { ...fakes, ...ports } as typeof fakes & Ports & Platform;
}
