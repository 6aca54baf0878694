import type { DirectoryEntry, VaultStorage } from '../../../ports/vault-storage';
import { readByteRange, runAndClose } from '../../byte-io';
import { BackupError } from '../backup/backup-error';
import { hasSameContent } from '../backup/index-difference';
import type { ItemFile } from '../backup/stored-files';
import { openBackup } from '../backup/verify-backup';
import { HEADER_FILE, SLOT_FILES } from '../format/vault-files';
import { findDamagedMetadataFiles } from '../maintenance/check-vault';
import type { BackupRecord, VaultIndex } from '../model/entities';
import { isVaultError } from '../model/vault-error';
import { getVaultCore } from '../runtime/core-registry';
import type { Vault } from '../runtime/vault';
import { getStoredParts, openBackupFile } from './open-backup-file';
import { parsePartName } from './part-names';
import { joinParts } from './part-reader';
import { PartWriter } from './part-writer';
import { decodeEntryHeader, TAR_BLOCK_BYTES } from './tar-blocks';
import { planEntries, type PlannedEntry } from './write-backup-file';

/** What a file that is continued after a killed process or an unplug writes a second time. */
const SYNC_INTERVAL_CHUNK_COUNT = 64;

export interface FilePlan {
  readonly record: BackupRecord;
  readonly passwordId: string;
  readonly entries: readonly PlannedEntry[];
  readonly writer: PartWriter;
}

/** The state of a vault that a file is to hold. */
export interface FileSource {
  readonly vault: Vault;
  readonly index: VaultIndex;
  readonly files: readonly ItemFile[];
  readonly signal: AbortSignal;
}

export function createPartWriter(
  vault: Vault,
  directory: VaultStorage,
  fileName: string,
): PartWriter {
  const { chunkBytes } = getVaultCore(vault).context.limits;
  return new PartWriter(directory, fileName, SYNC_INTERVAL_CHUNK_COUNT * chunkBytes);
}

/** The header and the slots in `storage`. Null unless they are intact and describe `source`. */
async function readCurrentMetadata(
  { vault, index, signal }: FileSource,
  record: BackupRecord,
  storage: VaultStorage,
): Promise<Map<string, Uint8Array> | null> {
  const isCurrent = await runAndClose(await openBackup(vault, storage, null), async (backup) => {
    await backup.waitUntilLoaded();
    return (
      backup.getIndex().properties.lastBackupId === record.id &&
      backup.getPasswordId() === vault.getPasswordId() &&
      (await hasSameContent(getVaultCore(backup).store, index, signal)) &&
      (await findDamagedMetadataFiles(backup)).length === 0
    );
  });
  if (!isCurrent) return null;
  const files = new Map<string, Uint8Array>();
  for (const path of [HEADER_FILE, ...SLOT_FILES]) {
    const file = await storage.readFile(path);
    files.set(path, await runAndClose(file, () => readByteRange(file, 0, file.sizeBytes)));
  }
  return files;
}

/**
 * Rebuilds the plan of the unfinished backup `record` from its `parts`. Null if they belong to
 * another backup, or the vault has changed since. Writes nothing.
 */
export async function recoverFilePlan(
  source: FileSource,
  record: BackupRecord,
  directory: VaultStorage,
  parts: readonly DirectoryEntry[],
): Promise<FilePlan | null> {
  const { vault, files, signal } = source;
  const { sodium } = getVaultCore(vault).context;
  const writer = createPartWriter(vault, directory, parsePartName(parts[0]!.name).fileName);
  if (!writer.resumeParts(parts)) return null;
  const storedParts = getStoredParts(
    directory,
    parts.map(({ name }) => name),
  );
  const readEntryHeader = async (offset: number): ReturnType<typeof decodeEntryHeader> =>
    runAndClose(await joinParts(storedParts), async (archive) =>
      decodeEntryHeader(await readByteRange(archive, offset, TAR_BLOCK_BYTES)),
    );

  // Every entry has the time of its backup, which saves loading the index of each older file.
  const mtimeMs = (await readEntryHeader(0))?.mtime?.getTime() ?? 0;
  if (Math.abs(mtimeMs - Date.parse(record.createdAt)) >= 1000) return null;

  const metadataFiles = await openBackupFile(sodium, storedParts, signal)
    .then((file) => runAndClose(file, () => readCurrentMetadata(source, record, file.storage)))
    .catch((error: unknown) => {
      if (error instanceof BackupError || (isVaultError(error) && error.code !== 'locked'))
        return null;
      throw error;
    });
  if (!metadataFiles) return null;
  const entries = planEntries(sodium, metadataFiles, files);
  // A source file that has since changed its size would shift every later entry.
  const lastEntry = entries.findLast(
    ({ headerOffset }) => headerOffset + TAR_BLOCK_BYTES <= writer.sizeBytes,
  );
  if (lastEntry && (await readEntryHeader(lastEntry.headerOffset))?.name !== lastEntry.name)
    return null;
  return { record, passwordId: vault.getPasswordId(), entries, writer };
}
