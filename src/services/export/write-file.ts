import { runAndClose } from '../../lib/byte-io';
import { renameFileDurably } from '../../lib/durable-rename';
import { createErrorRecorder } from '../../lib/error-log';
import { joinPath } from '../../lib/storage-path';
import { ignoreStorageError, type Item, type TransferOptions, type Vault } from '../../lib/vault';
import { isStorageError } from '../../ports/storage-error';
import type { DirectoryEntry, VaultStorage } from '../../ports/vault-storage';
import type { ExportEntry } from './export-tree';
import type { NameAllocator } from './file-names';
import { throwOutputError } from './output-error';

/** A random UUID whose last group is that of the item's id. */
const TEMP_NAME_PATTERN = /^keepstick-[\da-f-]{24}([\da-f]{12})\.partial$/;
const LAST_GROUP_OFFSET = 24;

/** Files that are being written, because two exports of a session can share a directory. */
const activeTempNames = new WeakMap<Vault, Set<string>>();

export interface OutputFile extends ExportEntry {
  readonly directoryPath: string;
  /** The safe and unique form of `name`. */
  readonly fileName: string;
  readonly names: NameAllocator;
}

async function deleteIncompleteFile(output: VaultStorage, path: string): Promise<void> {
  await ignoreStorageError(output.deleteFile(path), 'notFound').catch(
    createErrorRecorder('deleteIncompleteExportFile'),
  );
}

/** Deletes the temporary files of interrupted exports, and returns the ordinary files. */
export async function deleteStaleTempFiles(
  vault: Vault,
  output: VaultStorage,
  directoryPath: string,
  entries: readonly DirectoryEntry[],
): Promise<DirectoryEntry[]> {
  const otherFiles: DirectoryEntry[] = [];
  for (const entry of entries) {
    if (entry.isDirectory || activeTempNames.get(vault)?.has(entry.name)) continue;
    if (!TEMP_NAME_PATTERN.test(entry.name)) otherFiles.push(entry);
    else await deleteIncompleteFile(output, joinPath(directoryPath, entry.name));
  }
  return otherFiles;
}

/**
 * Returns whether an item has a complete temporary file among `entries`. Its rename may then be
 * torn, and on FAT deleting that name frees the clusters of the other, which still reads as intact.
 */
export function createTornRenameCheck(entries: readonly DirectoryEntry[]): (item: Item) => boolean {
  const sizesByIdSuffix = new Map(
    entries.map(({ name, sizeBytes }) => [TEMP_NAME_PATTERN.exec(name)?.[1], sizeBytes]),
  );
  return ({ id, sizeBytes }) =>
    sizeBytes > 0 && sizesByIdSuffix.get(id.slice(LAST_GROUP_OFFSET)) === sizeBytes;
}

function requireItem(vault: Vault, itemId: string): Item {
  const item = vault.getItem(itemId);
  if (!item) throw new Error(`item ${itemId} is no longer in the index`);
  return item;
}

/**
 * The file gets its name only after the whole blob has authenticated and the copy is synced.
 * Rejects, and leaves nothing, if the item is permanently deleted before then.
 */
export async function writeFile(
  vault: Vault,
  output: VaultStorage,
  { id, name, directoryPath, fileName, names }: OutputFile,
  options: TransferOptions,
): Promise<void> {
  const item = requireItem(vault, id);
  const tempName = `keepstick-${vault.createId().slice(0, LAST_GROUP_OFFSET)}${id.slice(LAST_GROUP_OFFSET)}.partial`;
  const tempPath = joinPath(directoryPath, tempName);
  let currentPath = tempPath;
  const renameFile = (newName: string): Promise<void> =>
    renameFileDurably(output, tempPath, newName, (newPath) => (currentPath = newPath)).catch(
      (error: unknown) =>
        isStorageError(error, 'alreadyExists')
          ? renameFile(names.reserveNumberedName(name))
          : throwOutputError(error),
    );
  const tempNames = activeTempNames.get(vault) ?? new Set<string>();
  activeTempNames.set(vault, tempNames.add(tempName));
  try {
    await runAndClose(
      await output.writeTempFile(tempPath).catch(throwOutputError),
      async (file) => {
        let offset = 0;
        const writeChunk = async (chunk: Uint8Array): Promise<void> => {
          // An open blob stays readable after its deletion.
          requireItem(vault, id);
          await file.writeRange(offset, chunk).catch(throwOutputError);
          offset += chunk.length;
        };
        await vault.streamItem(item, writeChunk, options);
        await file.syncFile().catch(throwOutputError);
      },
    );
    requireItem(vault, id);
    await renameFile(fileName);
  } catch (error) {
    await deleteIncompleteFile(output, currentPath);
    throw error;
  } finally {
    tempNames.delete(tempName);
  }
}
