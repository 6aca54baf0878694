import { throwIfAborted } from '../../lib/abort';
import { runAndClose } from '../../lib/byte-io';
import { renameFileDurably } from '../../lib/durable-rename';
import { getTotalBytes } from '../../lib/numbers';
import { joinPath } from '../../lib/storage-path';
import { formatCount, formatNumber } from '../../lib/text/format';
import {
  isItemReadError,
  isVaultListing,
  parseBlobEntry,
  type Item,
  type TransferOptions,
  type Vault,
} from '../../lib/vault';
import { isStorageError } from '../../ports/storage-error';
import type { VaultStorage } from '../../ports/vault-storage';
import { createFileNameReader } from '../catalog/file-name-reader';
import { getErrorMessage, UserFacingError } from '../../messages/error-message';
import { checkFreeSpace } from '../../lib/free-space';
import { createFileTracker } from '../../lib/progress-tracker';
import { runConcurrently } from '../../lib/run-concurrently';
import type { OperationContext } from '../session/vault-session';
import { listTreeItems, type ExportTree } from './export-tree';
import { NameAllocator } from './file-names';
import { OutputError, throwOutputError } from './output-error';

const FILE_CONCURRENCY = 3;
/** Failures of the destination that the next file may not have. */
const SINGLE_FILE_CODES = ['fileTooLarge', 'ioError'];
const TEMP_NAME_PATTERN = /^keepstick-[\da-f-]{36}\.partial$/;

/** Files that this process is writing; two exports can share a directory. */
const activeTempNames = new Set<string>();

/** `runExport` records its results here. Running the job again continues with the other items. */
export interface ExportJob {
  readonly tree: ExportTree;
  readonly output: VaultStorage;
  readonly exportedItems: Set<Item>;
  /** Messages for the user. */
  readonly failures: Map<Item, string>;
}

interface OutputFile {
  readonly item: Item;
  readonly directoryPath: string;
  /** `fileName` before it was made safe and unique. */
  readonly preferredName: string;
  readonly fileName: string;
  readonly names: NameAllocator;
}

export function createExportJob(tree: ExportTree, output: VaultStorage): ExportJob {
  return { tree, output, exportedItems: new Set(), failures: new Map() };
}

/** "12 files exported, 1 failed" */
export function formatExportSummary({ exportedItems, failures }: ExportJob): string {
  const summary = `${formatCount(exportedItems.size, 'file')} exported`;
  return failures.size > 0 ? `${summary}, ${formatNumber(failures.size)} failed` : summary;
}

/**
 * Deletes the temporary files of a killed export. Null for a vault's directory, which must never
 * receive plaintext.
 */
async function openDirectory(output: VaultStorage, path: string): Promise<NameAllocator | null> {
  await output.createDirectory(path).catch(throwOutputError);
  const entries = await output.listFiles(path).catch(throwOutputError);
  // A grant does not reach its parents, so a picked blob directory is recognized by its files.
  const isBlobDirectory = path === '' && entries.filter(parseBlobEntry).length > entries.length / 2;
  if (isVaultListing(entries) || isBlobDirectory) return null;
  for (const { name, isDirectory } of entries) {
    if (isDirectory || !TEMP_NAME_PATTERN.test(name) || activeTempNames.has(name)) continue;
    await output.deleteFile(joinPath(path, name)).catch(() => undefined);
  }
  return new NameAllocator(entries);
}

/** Creates the directories of `job`, and names the files of the items that satisfy `isPending`. */
async function planFiles(
  vault: Vault,
  { tree, output }: ExportJob,
  isPending: (item: Item) => boolean,
  signal: AbortSignal,
): Promise<{ files: OutputFile[]; directoryPaths: string[] }> {
  const files: OutputFile[] = [];
  const directoryPaths: string[] = [];
  const readFileName = createFileNameReader(vault);

  async function planDirectory(
    { items, subfolders }: ExportTree,
    directoryPath: string,
    names: NameAllocator,
  ): Promise<void> {
    throwIfAborted(signal);
    directoryPaths.push(directoryPath);
    for (const subfolder of subfolders) {
      for (let childNames = null; !childNames;) {
        const childPath = joinPath(directoryPath, names.reserveDirectoryName(subfolder.name));
        childNames = await openDirectory(output, childPath);
        if (childNames) await planDirectory(subfolder, childPath, childNames);
      }
    }
    const pendingItems = items.filter(isPending);
    const preferredNames: string[] = [];
    for (const item of pendingItems) {
      throwIfAborted(signal);
      preferredNames.push((await readFileName(item)).name);
    }
    // Numbered names come last, so that none takes the original name of another item.
    const originalNames = preferredNames.map((name) => names.reserveName(name));
    pendingItems.forEach((item, itemIndex) => {
      const preferredName = preferredNames[itemIndex]!;
      const fileName = originalNames[itemIndex] ?? names.reserveNumberedName(preferredName);
      files.push({ item, directoryPath, preferredName, fileName, names });
    });
  }

  const rootNames = await openDirectory(output, '');
  if (!rootNames) throw new UserFacingError('This folder holds a vault. Choose another one.');
  await planDirectory(tree, '', rootNames);
  return { files, directoryPaths };
}

/** The file gets its name only after the whole blob has authenticated and the copy is synced. */
async function writeFile(
  vault: Vault,
  output: VaultStorage,
  { item, directoryPath, preferredName, fileName, names }: OutputFile,
  options: TransferOptions,
): Promise<void> {
  const tempName = `keepstick-${vault.createId()}.partial`;
  const tempPath = joinPath(directoryPath, tempName);
  let currentPath = tempPath;
  const renameFile = (newName: string): Promise<void> =>
    renameFileDurably(output, tempPath, newName, (newPath) => (currentPath = newPath)).catch(
      (error: unknown) =>
        isStorageError(error, 'alreadyExists')
          ? renameFile(names.reserveNumberedName(preferredName))
          : throwOutputError(error),
    );
  activeTempNames.add(tempName);
  try {
    await runAndClose(
      await output.writeTempFile(tempPath).catch(throwOutputError),
      async (file) => {
        let offset = 0;
        const writeChunk = async (chunk: Uint8Array): Promise<void> => {
          await file.writeRange(offset, chunk).catch(throwOutputError);
          offset += chunk.length;
        };
        await vault.streamItem(item, writeChunk, options);
        await file.syncFile().catch(throwOutputError);
      },
    );
    await renameFile(fileName);
  } catch (error) {
    await output.deleteFile(currentPath).catch(() => undefined);
    throw error;
  } finally {
    activeTempNames.delete(tempName);
  }
}

/** Never overwrites a file. An item that is damaged or too large fails alone. */
export async function runExport(
  vault: Vault,
  job: ExportJob,
  context: OperationContext,
): Promise<void> {
  const { output, exportedItems, failures } = job;
  const { signal } = context;
  const isPending = (item: Item): boolean => !exportedItems.has(item) && !failures.has(item);
  const pendingItems = listTreeItems(job.tree).filter(isPending);
  const requiredBytes = getTotalBytes(pendingItems);
  await output.createDirectory('').catch(throwOutputError);
  await checkFreeSpace(output, requiredBytes).catch(throwOutputError);

  const { files, directoryPaths } = await planFiles(vault, job, isPending, signal);
  const trackFile = createFileTracker(pendingItems, context);
  await runConcurrently(files, FILE_CONCURRENCY, async (file) => {
    throwIfAborted(signal);
    try {
      await trackFile(file.item, (onProgress) =>
        writeFile(vault, output, file, { signal, onProgress }),
      );
      exportedItems.add(file.item);
    } catch (error) {
      throwIfAborted(signal);
      const isSingleFileError =
        error instanceof OutputError
          ? SINGLE_FILE_CODES.includes(error.code)
          : isItemReadError(error);
      if (!isSingleFileError) throw error;
      failures.set(file.item, getErrorMessage(error));
    }
  });
  for (const path of directoryPaths) await output.syncDirectory(path).catch(throwOutputError);
}
