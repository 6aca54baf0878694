import { createErrorRecorder } from '../../lib/error-log';
import { joinPath } from '../../lib/storage-path';
import { ignoreStorageError, type Item, type Vault } from '../../lib/vault';
import type { DirectoryEntry, VaultStorage } from '../../ports/vault-storage';

/** A random UUID whose last group is that of the item's id. */
const TEMP_NAME_PATTERN = /^keepstick-[\da-f-]{36}\.partial$/;
const LAST_GROUP_OFFSET = 24;

/** Files that are being written, because two exports of a session can share a directory. */
const activeNamesByVault = new WeakMap<Vault, Set<string>>();

export function getActiveTempNames(vault: Vault): Set<string> {
  const names = activeNamesByVault.get(vault) ?? new Set<string>();
  activeNamesByVault.set(vault, names);
  return names;
}

function getNameSuffix(itemId: string): string {
  return `${itemId.slice(LAST_GROUP_OFFSET)}.partial`;
}

export function createTempName(vault: Vault, itemId: string): string {
  return `keepstick-${vault.createId().slice(0, LAST_GROUP_OFFSET)}${getNameSuffix(itemId)}`;
}

export async function deleteIncompleteFile(output: VaultStorage, path: string): Promise<void> {
  await ignoreStorageError(output.deleteFile(path), 'notFound').catch(
    createErrorRecorder('deleteIncompleteExportFile'),
  );
}

/** The temporary files that interrupted exports have left in one directory. */
export class StaleTempFiles {
  readonly ordinaryFiles: DirectoryEntry[] = [];
  private readonly staleFiles = new Set<DirectoryEntry>();

  constructor(vault: Vault, entries: readonly DirectoryEntry[]) {
    for (const entry of entries) {
      if (entry.isDirectory || getActiveTempNames(vault).has(entry.name)) continue;
      if (TEMP_NAME_PATTERN.test(entry.name)) this.staleFiles.add(entry);
      else this.ordinaryFiles.push(entry);
    }
  }

  /**
   * Exempts the file of `item` from deletion, and returns its name, if it may be one name of a torn
   * rename. On FAT, deleting it would free the clusters of the other, which still reads as intact.
   */
  retainTornFile({ id, sizeBytes }: Item): string | null {
    for (const file of this.staleFiles) {
      if (sizeBytes === 0 || file.sizeBytes !== sizeBytes || !file.name.endsWith(getNameSuffix(id)))
        continue;
      if (!this.ordinaryFiles.some((otherFile) => otherFile.sizeBytes === sizeBytes)) break;
      this.staleFiles.delete(file);
      return file.name;
    }
    return null;
  }

  async deleteFiles(output: VaultStorage, directoryPath: string): Promise<void> {
    for (const { name } of this.staleFiles)
      await deleteIncompleteFile(output, joinPath(directoryPath, name));
  }
}
