import * as z from 'zod';
import { COLUMN_STEPS, DEFAULT_COLUMN_COUNT } from '../../lib/catalog/column-steps';
import { PAPER_SORTS } from '../../lib/catalog/papers/paper-order';
import { LANGUAGES } from '../../lib/language';
import { ERASE_REASONS } from '../../lib/vault';
import type { SettingsStore } from '../../ports/settings-store';
import type { StorageLocation } from '../../ports/volume-monitor';
import { checkResultSchema } from '../self-test/check-result';
import { LOCK_TIMEOUTS_SEC } from './lock-policy';
import { createPersistentStore, type GetChanges, type PersistentStore } from './persistent-store';
import { getVaultUri, type VaultLocation } from './vault-source';

// Android cannot read a value above 2 MB, so every list that grows with use has a limit.
const MAX_KNOWN_LOCATION_COUNT = 8;
const MAX_BACKUP_LOCATION_COUNT = 32;
const MAX_KNOWN_VAULT_COUNT = 64;
const MAX_REMINDER_DISMISSAL_COUNT = 16;
const MAX_OUTCOME_COUNT = 8;
const MAX_RECOVERED_CAPTURE_COUNT = 500;

export const APPEARANCES = ['system', 'light', 'dark'] as const;

export const locationSchema = z.object({
  uri: z.string(),
  label: z.string(),
  kind: z.enum(['drive', 'phone']),
  volumeId: z.string().nullable(),
});

const vaultLocationSchema = locationSchema.extend({ directoryName: z.string().optional() });

/** The password and location with which fingerprint unlock was enabled. */
const biometricRecordSchema = z.object({
  passwordId: z.string(),
  locationUri: z.string().optional(),
});

export type BiometricRecord = Readonly<z.infer<typeof biometricRecordSchema>>;

/** A password change, from its start until the next unlock at its location. */
const passwordChangeSchema = z.object({
  locationUri: z.string(),
  vaultId: z.string(),
  previousPasswordId: z.string(),
  /** Null until the location has been read again. */
  outcome: z.enum(['changed', 'unchanged']).nullable(),
});

export type PasswordChangeRecord = Readonly<z.infer<typeof passwordChangeSchema>>;
export type PasswordChangeOutcome = NonNullable<PasswordChangeRecord['outcome']>;

/** What was last read at a location. */
const knownVaultSchema = z.object({
  location: vaultLocationSchema,
  /** Null if it held no vault. */
  vaultId: z.string().nullable(),
  /** Null until the vault has been unlocked there. */
  isBackup: z.boolean().nullable(),
});

export type KnownVault = Readonly<z.infer<typeof knownVaultSchema>>;

/** An erase or a deletion, from its start until the user acknowledges it. */
const eraseRecordSchema = z.object({
  locationUri: z.string(),
  locationLabel: z.string(),
  /** A deletion is `requested` until its keys are known to be gone, and `aborted` if they are not. */
  state: z.enum(['requested', 'aborted', 'incomplete', 'complete']),
  reason: z.enum(ERASE_REASONS).default('failedAttempts'),
});

export type EraseRecord = Readonly<z.infer<typeof eraseRecordSchema>>;

/** An invalid field takes its default without affecting the others. */
const settingsSchema = z.object({
  lockTimeoutSec: z.literal(LOCK_TIMEOUTS_SEC).catch(300),
  appearance: z.enum(APPEARANCES).catch('system'),
  /** `systemTag` is the system's first language tag at the time of the choice. */
  languageOverride: z
    .object({ language: z.enum(LANGUAGES), systemTag: z.string().optional() })
    .nullable()
    .catch(null),
  gridColumnCount: z.literal(COLUMN_STEPS).catch(DEFAULT_COLUMN_COUNT),
  paperSort: z.enum(PAPER_SORTS).catch('date'),
  opensOnPapers: z.boolean().catch(false),
  lastVaultUri: z.string().nullable().catch(null),
  /** Most recently opened first. */
  knownLocations: z.array(vaultLocationSchema).catch([]),
  knownVaults: z.array(knownVaultSchema).catch([]),
  /** By `vaultId`. */
  biometricVaults: z.record(z.string(), biometricRecordSchema).catch({}),
  /** The directory that each vault was last backed up to on each volume, most recent first. */
  backupLocations: z.array(z.object({ vaultId: z.string(), location: locationSchema })).catch([]),
  /** Most recent first. */
  backupReminderDismissals: z
    .array(z.object({ vaultId: z.string(), dismissedAtMs: z.number() }))
    .catch([]),
  /** Captures that moved from the phone into one of several copies of a vault, most recent first. */
  recoveredCaptures: z
    .array(z.object({ locationUri: z.string(), itemIds: z.array(z.string()) }))
    .catch([]),
  passwordChanges: z.array(passwordChangeSchema).catch([]),
  erases: z.array(eraseRecordSchema).catch([]),
  /** Erased vaults whose recordings have yet to be deleted from the phone. */
  purgePendingVaultIds: z.array(z.string()).catch([]),
});

/** Up to 1 MB, so it has its own key: a start does not parse it, and a setting does not rewrite it. */
const undecodableItemsSchema = z.object({
  createdAtMs: z.number().catch(0),
  /** Comma-separated. */
  idSuffixes: z.string().catch(''),
});

/** Most recently changed first. */
const knownGroupsSchema = z.object({
  sources: z.array(z.object({ id: z.string(), hashes: z.array(z.string()) })).catch([]),
});

/** An id for each reading of an item's text that started and did not end. */
const textAttemptsSchema = z.object({ itemIds: z.array(z.string()).catch([]) });

const errorLogSchema = z.object({
  entries: z
    .array(
      z.object({
        operation: z.string(),
        code: z.string(),
        count: z.number(),
        lastOccurredAt: z.string(),
      }),
    )
    .readonly()
    .catch([]),
});

const selfTestSchema = z.object({
  /** By check id. */
  results: z.record(z.string(), checkResultSchema).catch({}),
  testedAtMs: z.number().nullable().catch(null),
  /** Stored before a check starts, so that the next process knows which one ended this one. */
  runningCheckId: z.string().nullable().catch(null),
  location: locationSchema.nullable().catch(null),
  /** Set for as long as a scratch directory may exist there. */
  scratchLocation: locationSchema.nullable().catch(null),
});

export type SelfTestRecord = Readonly<z.infer<typeof selfTestSchema>>;
export type DeviceSettings = Readonly<z.infer<typeof settingsSchema>>;
export type DeviceSettingsStore = PersistentStore<DeviceSettings>;

export function createDeviceSettings(settingsStore: SettingsStore): DeviceSettingsStore {
  return createPersistentStore(settingsStore, 'device-settings', settingsSchema);
}

export function createUndecodableItemStore(
  settingsStore: SettingsStore,
): PersistentStore<z.infer<typeof undecodableItemsSchema>> {
  return createPersistentStore(settingsStore, 'undecodable-items', undecodableItemsSchema);
}

export function createKnownGroupStore(
  settingsStore: SettingsStore,
): PersistentStore<z.infer<typeof knownGroupsSchema>> {
  return createPersistentStore(settingsStore, 'known-groups', knownGroupsSchema);
}

export function createTextAttemptStore(
  settingsStore: SettingsStore,
): PersistentStore<z.infer<typeof textAttemptsSchema>> {
  return createPersistentStore(settingsStore, 'text-attempts', textAttemptsSchema);
}

export function createSelfTestStore(settingsStore: SettingsStore): PersistentStore<SelfTestRecord> {
  return createPersistentStore(settingsStore, 'self-test', selfTestSchema);
}

export function createErrorLogStore(
  settingsStore: SettingsStore,
): PersistentStore<z.infer<typeof errorLogSchema>> {
  return createPersistentStore(settingsStore, 'error-log', errorLogSchema);
}

/** Removes the entries that match `isReplaced`, puts `entry` first, and keeps `maxCount` entries. */
function replaceEntry<Entry>(
  entries: readonly Entry[],
  isReplaced: (entry: Entry) => boolean,
  entry: Entry | undefined,
  maxCount: number,
): Entry[] {
  const otherEntries = entries.filter((candidate) => !isReplaced(candidate));
  return (entry ? [entry, ...otherEntries] : otherEntries).slice(0, maxCount);
}

export function saveVaultLocation(
  settings: DeviceSettingsStore,
  location: VaultLocation,
): Promise<void> {
  const vaultUri = getVaultUri(location);
  return settings.updateOptimistically(({ knownLocations }) => ({
    lastVaultUri: vaultUri,
    knownLocations: replaceEntry(
      knownLocations,
      (entry) => getVaultUri(entry) === vaultUri,
      location,
      MAX_KNOWN_LOCATION_COUNT,
    ),
  }));
}

export function setKnownVault(knownVault: KnownVault): GetChanges<DeviceSettings> {
  const isReplaced = ({ location }: KnownVault): boolean =>
    getVaultUri(location) === getVaultUri(knownVault.location);
  return ({ knownVaults }) => ({
    knownVaults: replaceEntry(knownVaults, isReplaced, knownVault, MAX_KNOWN_VAULT_COUNT),
  });
}

export function addBackupLocation(
  vaultId: string,
  location: StorageLocation,
): GetChanges<DeviceSettings> {
  return ({ backupLocations }) => ({
    backupLocations: replaceEntry(
      backupLocations,
      (entry) => entry.vaultId === vaultId && entry.location.volumeId === location.volumeId,
      { vaultId, location },
      MAX_BACKUP_LOCATION_COUNT,
    ),
  });
}

export function addRecoveredCaptures(
  locationUri: string,
  newIds: readonly string[],
): GetChanges<DeviceSettings> {
  const isReplaced = (entry: { locationUri: string }): boolean => entry.locationUri === locationUri;
  return ({ recoveredCaptures: entries }) => {
    const allIds = new Set([...newIds, ...(entries.find(isReplaced)?.itemIds ?? [])]);
    const entry = { locationUri, itemIds: [...allIds].slice(0, MAX_RECOVERED_CAPTURE_COUNT) };
    return {
      recoveredCaptures: replaceEntry(entries, isReplaced, entry, MAX_KNOWN_LOCATION_COUNT),
    };
  };
}

export function addReminderDismissal(
  vaultId: string,
  dismissedAtMs: number,
): GetChanges<DeviceSettings> {
  return ({ backupReminderDismissals }) => ({
    backupReminderDismissals: replaceEntry(
      backupReminderDismissals,
      (entry) => entry.vaultId === vaultId,
      { vaultId, dismissedAtMs },
      MAX_REMINDER_DISMISSAL_COUNT,
    ),
  });
}

/** An undefined `record` deletes that of `locationUri`. */
export function setPasswordChange(
  locationUri: string,
  record: PasswordChangeRecord | undefined,
): GetChanges<DeviceSettings> {
  const isReplaced = (entry: PasswordChangeRecord): boolean => entry.locationUri === locationUri;
  return ({ passwordChanges }) => ({
    passwordChanges: replaceEntry(passwordChanges, isReplaced, record, MAX_OUTCOME_COUNT),
  });
}

/** An undefined `record` deletes that of `locationUri`. */
export function setEraseRecord(
  locationUri: string,
  record: EraseRecord | undefined,
): GetChanges<DeviceSettings> {
  const isReplaced = (entry: EraseRecord): boolean => entry.locationUri === locationUri;
  return ({ erases }) => ({ erases: replaceEntry(erases, isReplaced, record, MAX_OUTCOME_COUNT) });
}
