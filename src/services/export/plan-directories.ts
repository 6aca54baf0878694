import { throwIfAborted } from '../../lib/abort';
import { joinPath } from '../../lib/storage-path';
import { hasSliceEnded, yieldToEventLoop } from '../../lib/time-slices';
import { isVaultListing, parseBlobEntry, type Item, type Vault } from '../../lib/vault';
import type { DirectoryEntry } from '../../ports/vault-storage';
import { createFileNameReader } from '../catalog/file-name-reader';
import { ExportError, type ExportJob } from './export-job';
import type { ExportEntry, ExportTree } from './export-tree';
import { NameAllocator } from './file-names';
import { throwOutputError } from './output-error';
import { StaleTempFiles } from './temp-files';

export interface PlannedFile extends Pick<Item, 'id' | 'sizeBytes' | 'contentHash'> {
  /** Index in `ExportJob.completionFlags`. */
  readonly entryIndex: number;
  /** The file's name before it is made safe and unique. */
  readonly name: string;
  /** See `retainTornFile`. `matchExistingFiles` resets it unless the file has the content. */
  retainedTempName: string | null;
}

export interface PlannedDirectory {
  readonly path: string;
  readonly existingFiles: readonly DirectoryEntry[];
  readonly names: NameAllocator;
  readonly files: readonly PlannedFile[];
}

/**
 * Maps each folder of `job.tree` to a directory, the same one in every run, and lists it. Counts
 * deleted items as skipped. Apart from deleting stale temporary files, it writes nothing.
 */
export async function planDirectories(
  vault: Vault,
  job: ExportJob,
  signal: AbortSignal,
): Promise<PlannedDirectory[]> {
  const { output } = job;
  const directories: PlannedDirectory[] = [];
  const readFileName = createFileNameReader(vault);
  let nextEntryIndex = 0;

  /** An item that is absent from an incomplete index may still exist. */
  async function findItemAfterLoading(itemId: string): Promise<Item | undefined> {
    await vault.waitUntilLoaded();
    return vault.getItem(itemId);
  }

  async function planFiles(
    entries: readonly ExportEntry[],
    tempFiles: StaleTempFiles,
  ): Promise<PlannedFile[]> {
    const files: PlannedFile[] = [];
    for (const { id, name } of entries) {
      if (hasSliceEnded()) await yieldToEventLoop(signal);
      const entryIndex = nextEntryIndex++;
      const item = vault.getItem(id) ?? (await findItemAfterLoading(id));
      if (item) {
        const { sizeBytes, contentHash } = item;
        const fileName = await readFileName(item.name === name ? item : { ...item, name });
        files.push({
          id,
          sizeBytes,
          contentHash,
          entryIndex,
          name: fileName.name,
          retainedTempName: tempFiles.retainTornFile(item),
        });
      } else if (!job.completionFlags[entryIndex]) {
        job.skippedCount++;
      }
    }
    return files;
  }

  async function planDirectory(
    { items, subfolders }: ExportTree,
    path: string,
    entries: readonly DirectoryEntry[],
  ): Promise<void> {
    throwIfAborted(signal);
    const tempFiles = new StaleTempFiles(vault, entries);
    const files = await planFiles(items, tempFiles);
    await tempFiles.deleteFiles(output, path);
    const names = new NameAllocator(entries);
    directories.push({ path, existingFiles: tempFiles.ordinaryFiles, names, files });

    const directoryNames = new Set(
      entries.flatMap((entry) => (entry.isDirectory ? entry.name : [])),
    );
    for (const subfolder of subfolders) {
      let childPath: string;
      let childEntries: DirectoryEntry[];
      do {
        const childName = names.reserveDirectoryName(subfolder.name);
        childPath = joinPath(path, childName);
        childEntries = directoryNames.has(childName)
          ? await output.listFiles(childPath).catch(throwOutputError)
          : [];
        // A vault's directory must never receive plaintext.
      } while (isVaultListing(childEntries));
      await planDirectory(subfolder, childPath, childEntries);
    }
  }

  const rootEntries = await output.listFiles('').catch(throwOutputError);
  // A grant does not reach its parents, so a picked blob directory is recognized by its files.
  const isBlobDirectory = rootEntries.filter(parseBlobEntry).length > rootEntries.length / 2;
  if (isVaultListing(rootEntries) || (isBlobDirectory && !job.baseline)) {
    throw new ExportError({ code: 'destinationIsVault' });
  }
  await planDirectory(job.tree, '', rootEntries);
  return directories;
}
