import PQueue from 'p-queue';
import { z } from 'zod';
import { COLUMN_STEPS, DEFAULT_COLUMN_COUNT } from '../../lib/catalog/column-steps';
import { createErrorRecorder, getErrorCode, recordError } from '../../lib/error-log';
import type { SettingsStore } from '../../ports/settings-store';
import type { StorageLocation } from '../../ports/volume-monitor';
import { createStore, type ReadonlyStore } from '../store';
import { LOCK_TIMEOUTS_SEC } from './lock-policy';

// Android cannot read a value above 2 MB, so every list that grows with use has a limit.
const MAX_KNOWN_LOCATION_COUNT = 8;
const MAX_BACKUP_LOCATION_COUNT = 32;
const MAX_REMINDER_DISMISSAL_COUNT = 16;

export const APPEARANCES = ['system', 'light', 'dark'] as const;

export const locationSchema = z.object({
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
  gridColumnCount: z.literal(COLUMN_STEPS).catch(DEFAULT_COLUMN_COUNT),
  lastVaultUri: z.string().nullable().catch(null),
  /** Most recently opened first. */
  knownLocations: z.array(locationSchema).catch([]),
  /** By `vaultId`. */
  biometricVaults: z.record(z.string(), biometricRecordSchema).catch({}),
  /** The directory that each vault was last backed up to on each volume, most recent first. */
  backupLocations: z.array(z.object({ vaultId: z.string(), location: locationSchema })).catch([]),
  /** Most recent first. */
  backupReminderDismissals: z
    .array(z.object({ vaultId: z.string(), dismissedAtMs: z.number() }))
    .catch([]),
});

/** Up to 1 MB, so it has its own key: a start does not parse it, and a setting does not rewrite it. */
const undecodableItemsSchema = z.object({
  createdAtMs: z.number().catch(0),
  /** Comma-separated. */
  idSuffixes: z.string().catch(''),
});

export type DeviceSettings = Readonly<z.infer<typeof settingsSchema>>;

/** Must be pure: it can be called twice. */
type GetChanges<State> = (state: State) => Partial<State>;

interface PersistentStore<State> extends ReadonlyStore<State> {
  /** Never rejects: unreadable settings must not keep the user from a vault. */
  loadSettings(): Promise<void>;
  /** The change takes effect once it is stored. */
  updateSettings(getChanges: GetChanges<State>): Promise<void>;
  /** The change takes effect at once. Never rejects: a failure to store it is recorded. */
  updateOptimistically(getChanges: GetChanges<State>): Promise<void>;
}

export type DeviceSettingsStore = PersistentStore<DeviceSettings>;

function createPersistentStore<State extends object>(
  settingsStore: SettingsStore,
  key: string,
  schema: z.ZodType<State>,
): PersistentStore<State> {
  const { getState, setState, subscribe } = createStore(schema.parse({}));
  const writeQueue = new PQueue({ concurrency: 1 });
  const writeState = (state: State) => settingsStore.setItem(key, JSON.stringify(state));
  return {
    getState,
    subscribe,
    async loadSettings() {
      try {
        const json = await settingsStore.getItem(key);
        if (json !== null) setState(schema.parse(JSON.parse(json)));
      } catch (error) {
        recordError('loadSettings', getErrorCode(error));
      }
    },
    updateSettings: (getChanges) =>
      writeQueue.add(async () => {
        await writeState({ ...getState(), ...getChanges(getState()) });
        // Applied again, because an optimistic update may have changed the state during the write.
        setState({ ...getState(), ...getChanges(getState()) });
      }),
    updateOptimistically(getChanges) {
      setState({ ...getState(), ...getChanges(getState()) });
      return writeQueue
        .add(() => writeState(getState()))
        .catch(createErrorRecorder('saveSettings'));
    },
  };
}

export function createDeviceSettings(settingsStore: SettingsStore): DeviceSettingsStore {
  return createPersistentStore(settingsStore, 'device-settings', settingsSchema);
}

export function createUndecodableItemStore(
  settingsStore: SettingsStore,
): PersistentStore<z.infer<typeof undecodableItemsSchema>> {
  return createPersistentStore(settingsStore, 'undecodable-items', undecodableItemsSchema);
}

/** Puts `entry` first, replaces the entry with the same key, and drops those beyond `maxCount`. */
function prependEntry<Entry>(
  entries: readonly Entry[],
  entry: Entry,
  getKey: (entry: Entry) => string,
  maxCount: number,
): Entry[] {
  const otherEntries = entries.filter((otherEntry) => getKey(otherEntry) !== getKey(entry));
  return [entry, ...otherEntries].slice(0, maxCount);
}

export function saveVaultLocation(
  settings: DeviceSettingsStore,
  location: StorageLocation,
): Promise<void> {
  return settings.updateOptimistically(({ knownLocations }) => ({
    lastVaultUri: location.uri,
    knownLocations: prependEntry(
      knownLocations,
      location,
      ({ uri }) => uri,
      MAX_KNOWN_LOCATION_COUNT,
    ),
  }));
}

export function addBackupLocation(
  vaultId: string,
  location: StorageLocation,
): GetChanges<DeviceSettings> {
  return ({ backupLocations }) => ({
    backupLocations: prependEntry(
      backupLocations,
      { vaultId, location },
      (entry) => `${entry.vaultId} ${entry.location.volumeId}`,
      MAX_BACKUP_LOCATION_COUNT,
    ),
  });
}

export function addReminderDismissal(
  vaultId: string,
  dismissedAtMs: number,
): GetChanges<DeviceSettings> {
  return ({ backupReminderDismissals }) => ({
    backupReminderDismissals: prependEntry(
      backupReminderDismissals,
      { vaultId, dismissedAtMs },
      (entry) => entry.vaultId,
      MAX_REMINDER_DISMISSAL_COUNT,
    ),
  });
}
