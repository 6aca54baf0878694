import PQueue from 'p-queue';
import { z } from 'zod';
import type { SettingsStore } from '../../ports/settings-store';
import type { StorageLocation } from '../../ports/volume-monitor';
import { createStore, type ReadonlyStore } from '../store';
import { LOCK_TIMEOUTS_SEC } from './lock-policy';

const SETTINGS_KEY = 'device-settings';
const MAX_KNOWN_LOCATION_COUNT = 8;

export const APPEARANCES = ['system', 'light', 'dark'] as const;

const locationSchema = z.object({
  uri: z.string(),
  label: z.string(),
  kind: z.enum(['drive', 'phone']),
  volumeId: z.string().nullable(),
});

/** The password and location with which fingerprint unlock was enabled. */
const biometricRecordSchema = z.object({
  passwordId: z.string(),
  locationUri: z.string().optional(),
  /** The location of a password change, from its start until its result has been read there. */
  passwordChangeUri: z.string().optional(),
});

export type BiometricRecord = Readonly<z.infer<typeof biometricRecordSchema>>;

/** An invalid field takes its default without affecting the others. */
const settingsSchema = z.object({
  lockTimeoutSec: z.literal(LOCK_TIMEOUTS_SEC).catch(300),
  appearance: z.enum(APPEARANCES).catch('system'),
  lastVaultUri: z.string().nullable().catch(null),
  /** Most recently opened first. */
  knownLocations: z.array(locationSchema).catch([]),
  /** By `vaultId`. */
  biometricVaults: z.record(z.string(), biometricRecordSchema).catch({}),
});

export type DeviceSettings = Readonly<z.infer<typeof settingsSchema>>;

export interface DeviceSettingsStore extends ReadonlyStore<DeviceSettings> {
  loadSettings(): Promise<void>;
  /** The change takes effect once it is stored. */
  updateSettings(getChanges: (settings: DeviceSettings) => Partial<DeviceSettings>): Promise<void>;
}

export function createDeviceSettings(settingsStore: SettingsStore): DeviceSettingsStore {
  const { getState, setState, subscribe } = createStore<DeviceSettings>(settingsSchema.parse({}));
  const writeQueue = new PQueue({ concurrency: 1 });
  return {
    getState,
    subscribe,
    async loadSettings() {
      try {
        const json = await settingsStore.getItem(SETTINGS_KEY);
        if (json !== null) setState(settingsSchema.parse(JSON.parse(json)));
      } catch {
        // Unreadable settings must not keep the user from a vault; the defaults apply.
      }
    },
    updateSettings: (getChanges) =>
      writeQueue.add(async () => {
        const settings = { ...getState(), ...getChanges(getState()) };
        await settingsStore.setItem(SETTINGS_KEY, JSON.stringify(settings));
        setState(settings);
      }),
  };
}

export async function rememberLocation(
  settings: DeviceSettingsStore,
  location: StorageLocation,
): Promise<void> {
  await settings.updateSettings(({ knownLocations }) => {
    const otherLocations = knownLocations.filter(({ uri }) => uri !== location.uri);
    return {
      lastVaultUri: location.uri,
      knownLocations: [location, ...otherLocations].slice(0, MAX_KNOWN_LOCATION_COUNT),
    };
  });
}
