import * as z from 'zod';
import { runAndClose } from '../../lib/byte-io';
import {
  getStoredParts,
  groupParts,
  inspectVault,
  isVaultError,
  listVaultDirectories,
  locateVault,
  openBackupFile,
  openVaultDirectory,
  parsePartName,
  restoreLostKeys,
  unlockVault,
  type BackupFilePart,
  type DestinationAddress,
  type VaultEnvironment,
  type VaultStatus,
} from '../../lib/vault';
import type { Platform } from '../../ports/platform';
import type { StorageLocation } from '../../ports/volume-monitor';
import { ServiceError } from '../service-error';
import { locationSchema } from '../session/device-settings';
import type { VaultSource } from '../session/vault-source';

type SourcePorts = Pick<Platform, 'sodium' | 'sourceReader' | 'volumeMonitor'>;

export type BackupSourceErrorCode =
  | 'backupKeysLost'
  | 'firstPartMissing'
  | 'noBackupFound'
  | 'notBackupFile'
  | 'notSeekable'
  | 'passwordChanged'
  | 'severalFiles';

export class BackupSourceError extends ServiceError<{ readonly code: BackupSourceErrorCode }> {}

/** Where a backup is, in a form that can be stored and opened again after a lock or a restart. */
export const backupReferenceSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('directory'),
    location: locationSchema,
    directoryName: z.string().nullable(),
  }),
  z.object({ kind: z.literal('file'), location: locationSchema, partNames: z.array(z.string()) }),
  z.object({
    kind: z.literal('pickedFile'),
    parts: z.array(z.object({ name: z.string(), uri: z.string() })),
  }),
]);

export type BackupReference = z.infer<typeof backupReferenceSchema>;

/** `storage` is rooted at the directory that holds `header`. */
export interface BackupSource extends VaultSource {
  readonly reference: BackupReference;
  /** A file that ends early or lacks a part. */
  readonly isIncomplete: boolean;
  /** For a file. Rejects if it can no longer be opened. */
  readonly checkAccess?: () => Promise<void>;
  readonly close: () => Promise<void>;
}

export function getBackupLabel(reference: BackupReference): string {
  if (reference.kind === 'directory') return reference.directoryName ?? reference.location.label;
  const name = reference.kind === 'file' ? reference.partNames[0] : reference.parts[0]?.name;
  return parsePartName(name ?? '').fileName;
}

/**
 * Where the backup at `reference` is. The system's file picker does not name a drive, so a picked
 * file has an address only if one of `destinations` has its name.
 */
export function getBackupAddress(
  reference: BackupReference,
  destinations: readonly DestinationAddress[],
): DestinationAddress | undefined {
  if (reference.kind === 'directory')
    return { target: 'drive', location: reference.location, name: reference.directoryName };
  const name = getBackupLabel(reference);
  const { location } =
    reference.kind === 'file'
      ? reference
      : (destinations.find((record) => record.target === 'file' && record.name === name) ?? {});
  return location && { target: 'file', location, name };
}

function getFileParts(
  { sourceReader, volumeMonitor }: SourcePorts,
  reference: Exclude<BackupReference, { kind: 'directory' }>,
): BackupFilePart[] {
  if (reference.kind === 'file') {
    return getStoredParts(volumeMonitor.openStorage(reference.location), reference.partNames);
  }
  return reference.parts.map(({ name, uri }) => ({
    name,
    async openPart() {
      const reader = await sourceReader.openRandomAccess(uri);
      if (!reader) throw new BackupSourceError({ code: 'notSeekable' });
      return reader;
    },
  }));
}

/** The caller closes the source. */
export async function openBackupSource(
  ports: SourcePorts,
  reference: BackupReference,
): Promise<BackupSource> {
  const source = { reference, label: getBackupLabel(reference), isReadOnly: true };
  if (reference.kind === 'directory') {
    const pickedStorage = ports.volumeMonitor.openStorage(reference.location);
    const storage = await openVaultDirectory(pickedStorage, reference.directoryName);
    return { ...source, storage, isIncomplete: false, close: () => Promise.resolve() };
  }

  const parts = getFileParts(ports, reference);
  if (groupParts(parts).size !== 1) throw new BackupSourceError({ code: 'severalFiles' });
  if (!parts.some(({ name }) => parsePartName(name).partIndex === 0)) {
    throw new BackupSourceError({ code: 'firstPartMissing' });
  }
  const file = await openBackupFile(ports.sodium, parts).catch((error: unknown) => {
    throw isVaultError(error, 'noVault') ? new BackupSourceError({ code: 'notBackupFile' }) : error;
  });
  const checkAccess = async (): Promise<void> => (await parts[0]!.openPart()).close();
  return { ...source, ...file, checkAccess };
}

/** Null unless the directory holds a vault with a key record. */
export async function inspectBackup(
  environment: VaultEnvironment,
): Promise<Extract<VaultStatus, { state: 'ready' }> | null> {
  const status = await inspectVault(environment).catch((error: unknown) => {
    if (isVaultError(error, 'keyRecordsLost')) return null;
    throw error;
  });
  return status?.state === 'ready' ? status : null;
}

/**
 * The vaults in `location` that have a key record, and then its tar files, newest name first. Which
 * of them are backups shows only once they are unlocked.
 */
export async function listBackups(
  { sodium, volumeMonitor }: SourcePorts,
  location: StorageLocation,
): Promise<BackupReference[]> {
  const pickedStorage = volumeMonitor.openStorage(location);
  const references: BackupReference[] = [];
  for (const { name, storage } of await listVaultDirectories(pickedStorage)) {
    if (await inspectBackup({ storage, sodium }))
      references.push({ kind: 'directory', location, directoryName: name });
  }

  const files = (await pickedStorage.listFiles('')).filter((entry) => !entry.isDirectory);
  return references.concat(
    [...groupParts(files)]
      .filter(([fileName]) => /^[^.].*\.tar$/i.test(fileName))
      .sort(([left], [right]) => (left < right ? 1 : -1))
      .map(([, parts]) => ({ kind: 'file', location, partNames: parts.map(({ name }) => name) })),
  );
}

/** Gives the vault at `source`, which has lost its key records, that of `backupSource`. */
export async function restoreKeysFromBackup(
  { sodium }: SourcePorts,
  source: VaultSource,
  backupSource: BackupSource,
  password: string,
): Promise<void> {
  const storage = await locateVault(source.storage);
  const environment = { storage: backupSource.storage, sodium };
  const backup = await unlockVault(environment, { password }, { isReadOnly: true });
  await runAndClose(backup, () => restoreLostKeys(backup, storage));
}
