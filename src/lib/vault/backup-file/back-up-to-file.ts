import { format } from 'date-fns/format';
import type { DirectoryEntry, VaultStorage } from '../../../ports/vault-storage';
import { checkFreeSpace } from '../../free-space';
import { createFileTracker } from '../../progress-tracker';
import { BackupError } from '../backup/backup-error';
import { createBackupRecord, isBackupFinished, saveRecord } from '../backup/backup-history';
import type { BackupResult } from '../backup/backup-result';
import { recordAttempt } from '../backup/destination-records';
import { encodeMetadataFiles } from '../backup/metadata-files';
import { runWithSnapshot, toBackupIndex, toBackupKeyRecord } from '../backup/source-snapshot';
import { findReferencedFiles, listSourceDirectories, type ItemFile } from '../backup/stored-files';
import { recordNewBackup, verifyNewBackup } from '../backup/verify-backup';
import { ignoreStorageError } from '../format/vault-files';
import { findDamagedItems } from '../maintenance/check-vault';
import type { TaskContext } from '../maintenance/task-context';
import type { DestinationLocation, VaultIndex } from '../model/entities';
import { isVaultError } from '../model/vault-error';
import { createProgressHandler } from '../operations/read-items';
import { getVaultCore } from '../runtime/core-registry';
import type { Vault } from '../runtime/vault';
import { createPartWriter, recoverFilePlan, type FilePlan, type FileSource } from './file-plan';
import { getStoredParts, openBackupFile, type BackupFile } from './open-backup-file';
import { groupParts, PARTIAL_SUFFIX } from './part-names';
import { planEntries, writeEntry, type PlannedEntry } from './write-backup-file';

const GENERATED_NAME_PATTERN = /^keepstick-[\d-]+\.tar$/;

/**
 * One backup to a file. Running it again after an interruption continues the same file, and so does
 * a new instance if the vault is unchanged. It retains no key and no name, so it may outlive a lock.
 */
export class FileBackup {
  private plan: FilePlan | null = null;

  /**
   * `directory`, which is at `location`, receives the file. Without `fileName`, it is named by the
   * current time.
   */
  constructor(
    private readonly directory: VaultStorage,
    private readonly fileName: string | null = null,
    private readonly location?: DestinationLocation,
  ) {}

  async runBackup(
    vault: Vault,
    password: string | null,
    context: TaskContext,
  ): Promise<BackupResult> {
    await vault.waitUntilLoaded();
    const { record, writer } = await runWithSnapshot(getVaultCore(vault), (index) =>
      this.writeFile(vault, index, context),
    );
    const partNames = await writer.publishParts();

    const { location } = this;
    const address = location && { target: 'file' as const, location, name: writer.fileName };
    const newBackup = { record, password, address, previousBackupId: null };
    // The file has a row from now on, also if its verification is interrupted.
    await recordAttempt(vault, newBackup, record);

    const file = await this.openFile(vault, partNames, context.signal);
    const result = await verifyNewBackup(
      vault,
      file?.storage ?? null,
      newBackup,
      'full',
      context,
      async (backup, fullResult) => {
        await recordNewBackup(vault, newBackup, backup, fullResult);
        return fullResult;
      },
    ).finally(() => file?.close());

    const damagedSourceItems = await findDamagedItems(vault, result.damagedItems, context);
    return { ...result, damagedSourceItems, fileNames: partNames };
  }

  /** Deletes the file if it is unfinished. */
  async close(): Promise<void> {
    await this.plan?.writer.discardParts();
    this.plan = null;
  }

  private async writeFile(
    vault: Vault,
    index: VaultIndex,
    context: TaskContext,
  ): Promise<FilePlan> {
    const core = getVaultCore(vault);
    const { signal } = context;
    const files = await findReferencedFiles(
      core.context,
      index,
      await listSourceDirectories(core.context, index),
      signal,
    );
    const filesById = new Map(files.map((file) => [file.blobId, file]));
    if (!(await this.canResume(vault, filesById))) await this.close();
    const source = { vault, index, files, signal };
    const plan = (this.plan ??= (await this.recoverPlan(source)) ?? (await this.planFile(source)));

    const { writer, record } = plan;
    const entries = plan.entries.filter((entry) => entry.endOffset > writer.sizeBytes);
    const trackFile = createFileTracker(entries, context);
    const mtime = new Date(record.createdAt);
    try {
      for (const entry of entries) {
        const { content, sizeBytes } = entry;
        const name = ('blobId' in content && filesById.get(content.blobId)?.item?.name) || null;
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

  private async recoverPlan(source: FileSource): Promise<FilePlan | null> {
    const record = source.index.backups.findLast(({ target }) => target === 'file');
    if (!record || isBackupFinished(record)) return null;
    for (const [fileName, parts] of await this.listOwnFiles()) {
      if (fileName !== (this.fileName ?? fileName)) continue;
      const plan = await ignoreStorageError(
        recoverFilePlan(source, record, this.directory, parts),
        'ioError',
      );
      if (plan) return plan;
    }
    return null;
  }

  /** The parts of each file that a backup may have written, by its name. */
  private async listOwnFiles(): Promise<[string, DirectoryEntry[]][]> {
    const entries = await this.directory.listFiles('');
    return [...groupParts(entries.filter((entry) => !entry.isDirectory))].filter(
      ([fileName]) => fileName === this.fileName || GENERATED_NAME_PATTERN.test(fileName),
    );
  }

  private async planFile({ vault, index, files, signal }: FileSource): Promise<FilePlan> {
    const { context, keyRecords } = getVaultCore(vault);
    const keyRecord = keyRecords.getRecord();
    const passwordId = vault.getPasswordId();
    const record = createBackupRecord(vault, index, 'file');
    await this.deleteAbandonedFiles(vault, signal);
    const writer = createPartWriter(vault, this.directory, await this.chooseFileName());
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
      throw new BackupError('fileExists', this.fileName);
    }
    const stem = `keepstick-${format(new Date(), 'yyyy-MM-dd-HHmm')}`;
    let name = `${stem}.tar`;
    for (let number = 2; usedNames.has(name); number++) name = `${stem}-${number}.tar`;
    return name;
  }

  /** Deletes what an unplugged drive or a killed process left of earlier attempts. */
  async deleteAbandonedFiles(vault: Vault, signal: AbortSignal): Promise<void> {
    for (const [, parts] of await this.listOwnFiles()) {
      const names = parts.map(({ name }) => name);
      if (!names.every((name) => name.endsWith(PARTIAL_SUFFIX))) continue;
      // A crash can undo the rename of a finished backup.
      const file = await this.openFile(vault, names, signal);
      await file?.close();
      if (file && !file.isIncomplete && !file.hasTrailingBytes) continue;
      for (const name of names) await this.directory.deleteFile(name);
    }
  }

  private openFile(
    vault: Vault,
    partNames: readonly string[],
    signal: AbortSignal,
  ): Promise<BackupFile | null> {
    return openBackupFile(
      getVaultCore(vault).context.sodium,
      getStoredParts(this.directory, partNames),
      signal,
    ).catch((error: unknown) => {
      if (isVaultError(error, 'noVault')) return null;
      throw error;
    });
  }
}
