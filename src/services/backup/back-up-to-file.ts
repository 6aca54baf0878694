import { format } from 'date-fns/format';
import {
  getStoredParts,
  groupParts,
  ignoreStorageError,
  isVaultError,
  openBackupFile,
  type BackupFile,
  type Vault,
  type VaultIndex,
} from '../../lib/vault';
import { PARTIAL_SUFFIX } from '../../lib/vault/backup-file/part-names';
import { PartWriter } from '../../lib/vault/backup-file/part-writer';
import {
  planEntries,
  writeEntry,
  type PlannedEntry,
} from '../../lib/vault/backup-file/write-backup-file';
import { runAndClose } from '../../lib/byte-io';
import { encodeMetadataFiles } from '../../lib/vault/backup/metadata-files';
import {
  runWithSnapshot,
  toBackupIndex,
  toBackupKeyRecord,
} from '../../lib/vault/backup/source-snapshot';
import {
  findReferencedFiles,
  listSourceDirectories,
  type ItemFile,
} from '../../lib/vault/backup/stored-files';
import type { BackupRecord } from '../../lib/vault/model/entities';
import { createProgressHandler } from '../../lib/vault/operations/read-items';
import type { VaultStorage } from '../../ports/vault-storage';
import { findDamagedItems } from '../check/check-vault';
import { UserFacingError } from '../../messages/error-message';
import { checkFreeSpace } from '../../lib/free-space';
import { createFileTracker } from '../../lib/progress-tracker';
import type { OperationContext } from '../session/vault-session';
import { createBackupRecord, finishRecord, saveRecord } from './backup-history';
import { getVerifyError, type BackupResult } from './backup-result';
import { PACK_LABEL } from './copy-missing-files';
import { createUnopenableResult, describeFailureCauses, verifyNewBackup } from './verify-backup';

const GENERATED_NAME_PATTERN = /^keepstick-[\d-]+\.tar$/;

interface FilePlan {
  readonly record: BackupRecord;
  readonly passwordId: string;
  readonly entries: readonly PlannedEntry[];
  readonly writer: PartWriter;
}

/**
 * One backup to a file. Running it again after an interruption continues the same file. It retains
 * no key and no name, so it may outlive a lock.
 */
export class FileBackup {
  private plan: FilePlan | null = null;

  /** `directory` receives the file. Without `fileName`, it is named by the current time. */
  constructor(
    private readonly directory: VaultStorage,
    private readonly fileName: string | null = null,
  ) {}

  async runBackup(
    vault: Vault,
    password: string | null,
    context: OperationContext,
  ): Promise<BackupResult> {
    await vault.waitUntilLoaded();
    const { record, writer } = await runWithSnapshot(vault.core, (index) =>
      this.writeFile(vault, index, context),
    );
    const partNames = await writer.publishParts();

    const file = await this.openFile(vault, partNames, context.signal);
    const result = file
      ? await runAndClose(file, () =>
          verifyNewBackup(vault, file.storage, record, password, context),
        )
      : createUnopenableResult(record);
    await saveRecord(vault, finishRecord(record, getVerifyError(result)));

    const sourceDamage = await findDamagedItems(vault, result.damagedItems, context);
    const savedNote =
      partNames.length === 1
        ? `Saved as ${writer.fileName}.`
        : `Saved in ${partNames.length} parts, from ${partNames[0]}. Keep them together.`;
    const causes = describeFailureCauses(result.damagedItems.length, sourceDamage.length);
    return { ...result, notes: [savedNote, ...causes, ...result.notes] };
  }

  /** Deletes the file if it is unfinished. */
  async close(): Promise<void> {
    await this.plan?.writer.discardParts();
    this.plan = null;
  }

  private async writeFile(
    vault: Vault,
    index: VaultIndex,
    context: OperationContext,
  ): Promise<FilePlan> {
    const { core } = vault;
    const { signal } = context;
    const files = await findReferencedFiles(
      core.context,
      index,
      await listSourceDirectories(core.context, index),
      signal,
    );
    const filesById = new Map(files.map((file) => [file.blobId, file]));
    if (!(await this.canResume(vault, filesById))) await this.close();
    const plan = (this.plan ??= await this.planFile(vault, index, files, signal));

    const { writer, record } = plan;
    const entries = plan.entries.filter((entry) => entry.endOffset > writer.sizeBytes);
    const trackFile = createFileTracker(entries, context);
    const mtime = new Date(record.createdAt);
    try {
      for (const entry of entries) {
        const { content, sizeBytes } = entry;
        const name =
          'blobId' in content
            ? (filesById.get(content.blobId)?.item?.name ?? PACK_LABEL)
            : 'List of items';
        await trackFile({ name, sizeBytes }, (onProgress) =>
          writeEntry(
            core.context,
            writer,
            entry,
            mtime,
            createProgressHandler(core, { signal, onProgress }),
          ),
        );
      }
    } catch (error) {
      // After a failed write or sync, the size of a part is no evidence of its content.
      const isSynced = (await ignoreStorageError(writer.closePart())) !== null;
      if (!isSynced || !signal.aborted) await this.close();
      throw error;
    }
    return plan;
  }

  private async canResume(
    vault: Vault,
    filesById: ReadonlyMap<string, ItemFile>,
  ): Promise<boolean> {
    if (this.plan?.passwordId !== vault.getPasswordId()) return false;
    const { entries, writer } = this.plan;
    const isAvailable = ({ content, endOffset }: PlannedEntry): boolean =>
      endOffset <= writer.sizeBytes || !('blobId' in content) || filesById.has(content.blobId);
    return entries.every(isAvailable) && writer.canResume();
  }

  private async planFile(
    vault: Vault,
    index: VaultIndex,
    files: readonly ItemFile[],
    signal: AbortSignal,
  ): Promise<FilePlan> {
    const { context } = vault.core;
    const keyRecord = vault.core.keyRecords.getRecord();
    const passwordId = vault.getPasswordId();
    const record = createBackupRecord(vault, index, 'file');
    await this.deleteAbandonedFiles(vault, signal);
    const writer = new PartWriter(this.directory, await this.chooseFileName());
    const metadataFiles = await encodeMetadataFiles(
      context,
      toBackupKeyRecord(keyRecord),
      toBackupIndex(index, record),
      signal,
    );
    const entries = planEntries(context.sodium, metadataFiles, files);
    await checkFreeSpace(this.directory, entries[entries.length - 1]!.endOffset);
    await saveRecord(vault, record);
    return { record, passwordId, entries, writer };
  }

  private async chooseFileName(): Promise<string> {
    const entries = await this.directory.listFiles('');
    const usedNames = new Set(
      [...groupParts(entries).keys(), ...entries.map(({ name }) => name)].map((name) =>
        name.toLowerCase(),
      ),
    );
    if (this.fileName !== null) {
      if (!usedNames.has(this.fileName.toLowerCase())) return this.fileName;
      throw new UserFacingError(
        `${this.fileName} already exists. A backup never overwrites a file.`,
      );
    }
    const stem = `keepstick-${format(new Date(), 'yyyy-MM-dd-HHmm')}`;
    let name = `${stem}.tar`;
    for (let number = 2; usedNames.has(name); number++) name = `${stem}-${number}.tar`;
    return name;
  }

  /** Deletes what an unplugged drive or a killed process left of earlier attempts. */
  private async deleteAbandonedFiles(vault: Vault, signal: AbortSignal): Promise<void> {
    const entries = await this.directory.listFiles('');
    for (const [fileName, parts] of groupParts(entries.filter((entry) => !entry.isDirectory))) {
      const names = parts.map(({ name }) => name);
      const isOwn = fileName === this.fileName || GENERATED_NAME_PATTERN.test(fileName);
      if (!isOwn || !names.every((name) => name.endsWith(PARTIAL_SUFFIX))) continue;
      // A crash can undo the rename of a finished backup.
      const file = await this.openFile(vault, names, signal);
      await file?.close();
      if (file && !file.isIncomplete) continue;
      for (const name of names) await this.directory.deleteFile(name);
    }
  }

  private openFile(
    { core }: Vault,
    partNames: readonly string[],
    signal: AbortSignal,
  ): Promise<BackupFile | null> {
    return openBackupFile(
      core.context.sodium,
      getStoredParts(this.directory, partNames),
      signal,
    ).catch((error: unknown) => {
      if (isVaultError(error, 'noVault')) return null;
      throw error;
    });
  }
}
