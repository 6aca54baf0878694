import {
  getStoredParts,
  groupParts,
  inspectVault,
  isVaultError,
  openBackupFile,
  parsePartName,
} from '../../lib/vault';
import type { BackupFilePart } from '../../lib/vault/backup-file/part-reader';
import type { Platform } from '../../ports/platform';
import type { SodiumApi } from '../../ports/sodium-api';
import type { SourceFile } from '../../ports/source-files';
import type { VaultStorage } from '../../ports/vault-storage';
import { UserFacingError } from '../../messages/error-message';
import type { VaultSource } from '../session/vault-source';
import { listVaultDirectories } from './drive-destination';

/** `storage` is rooted at the directory that holds `header`. */
export interface BackupSource extends VaultSource {
  /** A file that ends early or lacks a part. */
  readonly isIncomplete: boolean;
  /** For a file. Rejects if it can no longer be opened. */
  readonly checkAccess?: () => Promise<void>;
  readonly close: () => Promise<void>;
}

export interface BackupCandidate {
  readonly label: string;
  readonly kind: 'drive' | 'file';
  readonly openSource: () => Promise<BackupSource>;
}

async function openFileSource(
  sodium: SodiumApi,
  label: string,
  parts: readonly BackupFilePart[],
): Promise<BackupSource> {
  if (!parts.some(({ name }) => parsePartName(name).partIndex === 0)) {
    throw new UserFacingError(
      'The first part of this backup is missing. Select all of its numbered parts.',
    );
  }
  const file = await openBackupFile(sodium, parts).catch((error: unknown) => {
    throw isVaultError(error, 'noVault')
      ? new UserFacingError('This is not a Keepstick backup file.')
      : error;
  });
  const checkAccess = async (): Promise<void> => (await parts[0]!.openPart()).close();
  return { ...file, label, isReadOnly: true, checkAccess };
}

/** Opens picked files, which must be one backup file or the parts of one. */
export async function openPickedFiles(
  { sodium, sourceReader }: Pick<Platform, 'sodium' | 'sourceReader'>,
  files: readonly SourceFile[],
): Promise<BackupSource> {
  const [fileName, ...otherNames] = groupParts(files).keys();
  if (fileName === undefined || otherNames.length > 0) {
    throw new UserFacingError('Select one backup file, or the numbered parts of one.');
  }
  const parts = files.map(({ name, uri }) => ({
    name,
    async openPart() {
      const reader = await sourceReader.openRandomAccess(uri);
      if (reader) return reader;
      throw new UserFacingError(
        'This file cannot be opened where it is. Copy it to the phone or a drive first.',
      );
    },
  }));
  return openFileSource(sodium, fileName, parts);
}

/** The tar files in the root of `storage`, newest name first. */
export async function listBackupFiles(
  sodium: SodiumApi,
  storage: VaultStorage,
): Promise<BackupCandidate[]> {
  const files = (await storage.listFiles('')).filter((entry) => !entry.isDirectory);
  return [...groupParts(files)]
    .filter(([fileName]) => /^[^.].*\.tar$/i.test(fileName))
    .sort(([left], [right]) => (left < right ? 1 : -1))
    .map(([label, parts]) => ({
      label,
      kind: 'file',
      openSource: () =>
        openFileSource(
          sodium,
          label,
          getStoredParts(
            storage,
            parts.map(({ name }) => name),
          ),
        ),
    }));
}

/** The vaults in `pickedStorage` that have a key record. Which are backups shows only once unlocked. */
export async function listBackupDirectories(
  sodium: SodiumApi,
  pickedStorage: VaultStorage,
  pickedLabel: string,
): Promise<BackupCandidate[]> {
  const candidates: BackupCandidate[] = [];
  for (const { name, storage } of await listVaultDirectories(pickedStorage)) {
    const status = await inspectVault({ storage, sodium }).catch((error: unknown) => {
      if (isVaultError(error, 'keyRecordsLost')) return null;
      throw error;
    });
    if (status?.state !== 'ready') continue;
    const label = name ?? pickedLabel;
    const source = {
      label,
      storage,
      isReadOnly: true,
      isIncomplete: false,
      close: () => Promise.resolve(),
    };
    candidates.push({ label, kind: 'drive', openSource: () => Promise.resolve(source) });
  }
  return candidates;
}
