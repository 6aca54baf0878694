import { runAndClose } from '../../lib/byte-io';
import { renameFileDurably, syncClosedFile } from '../../lib/durable-rename';
import { createErrorRecorder } from '../../lib/error-log';
import { joinPath } from '../../lib/storage-path';
import type { Item, TransferOptions, Vault } from '../../lib/vault';
import { isStorageError } from '../../ports/storage-error';
import type { VaultStorage } from '../../ports/vault-storage';
import type { ExportEntry } from './export-tree';
import type { NameAllocator } from './file-names';
import { throwOutputError } from './output-error';
import { createTempName, deleteIncompleteFile, getActiveTempNames } from './temp-files';

export interface OutputFile extends ExportEntry {
  readonly directoryPath: string;
  /** The safe and unique form of `name`. */
  readonly fileName: string;
  readonly names: NameAllocator;
  /** A temporary file that already has the content, and only needs its name. */
  readonly retainedTempName: string | null;
}

function requireItem(vault: Vault, itemId: string): Item {
  const item = vault.getItem(itemId);
  if (!item) throw new Error(`item ${itemId} is no longer in the index`);
  return item;
}

async function writeContent(
  vault: Vault,
  item: Item,
  output: VaultStorage,
  path: string,
  options: TransferOptions,
): Promise<void> {
  await runAndClose(await output.writeTempFile(path).catch(throwOutputError), async (file) => {
    let offset = 0;
    const writeChunk = async (chunk: Uint8Array): Promise<void> => {
      // An open blob stays readable after its deletion.
      requireItem(vault, item.id);
      await file.writeRange(offset, chunk).catch(throwOutputError);
      offset += chunk.length;
    };
    await vault.streamItem(item, writeChunk, options);
    if (item.fileModifiedAt !== null) {
      // Some file systems refuse, and the content matters more.
      await file
        .setModifiedTime?.(Date.parse(item.fileModifiedAt))
        .catch(createErrorRecorder('setModifiedTime'));
    }
    await file.syncFile().catch(throwOutputError);
  });
}

/**
 * The file gets its name only after the whole blob has authenticated and the copy is synced.
 * Rejects, and leaves nothing, if the item is permanently deleted before then.
 */
export async function writeFile(
  vault: Vault,
  output: VaultStorage,
  { id, name, directoryPath, fileName, names, retainedTempName }: OutputFile,
  options: TransferOptions,
): Promise<void> {
  const item = requireItem(vault, id);
  const tempName = retainedTempName ?? createTempName(vault, id);
  const tempPath = joinPath(directoryPath, tempName);
  let currentPath = tempPath;
  const renameFile = (newName: string): Promise<void> =>
    renameFileDurably(output, tempPath, newName, (newPath) => (currentPath = newPath)).catch(
      (error: unknown) =>
        isStorageError(error, 'alreadyExists')
          ? renameFile(names.reserveNumberedName(name))
          : throwOutputError(error),
    );
  const tempNames = getActiveTempNames(vault).add(tempName);
  try {
    if (retainedTempName) await syncClosedFile(output, tempPath).catch(throwOutputError);
    else await writeContent(vault, item, output, tempPath, options);
    requireItem(vault, id);
    await renameFile(fileName);
  } catch (error) {
    await deleteIncompleteFile(output, currentPath);
    throw error;
  } finally {
    tempNames.delete(tempName);
  }
}
