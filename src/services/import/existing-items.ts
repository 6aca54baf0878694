import { MAX_ITEM_NAME_LENGTH, type Item, type VaultIndex } from '../../lib/vault/entities';
import { createFolderPathResolver } from '../../lib/vault/folder-path';
import { toStorableText } from '../../lib/vault/names';
import type { ImportJob } from './import-job';

const NEW_FOLDER_ID = 'new';

function getChildKey(parentId: string | null, name: string): string {
  return `${parentId}/${name}`;
}

/**
 * For each of `entryIndices` that comes from a directory, the items in its folder with its name
 * and size. They are only candidates: the file is skipped if its hash matches too.
 */
export function findExistingItems(
  index: VaultIndex,
  job: ImportJob,
  entryIndices: readonly number[],
): Map<number, Item[]> {
  const resolver = createFolderPathResolver(index.folders, () => NEW_FOLDER_ID);
  // The entries of one directory share their `folderPath` array.
  const folderIdsByPath = new Map<readonly string[], string | null>();

  const entryIndicesByKey = new Map<string, number[]>();
  for (const entryIndex of entryIndices) {
    const { source, folderId: parentId, folderPath } = job.getEntry(entryIndex);
    if (folderPath.length === 0) continue;
    const folderId = folderIdsByPath.get(folderPath) ?? resolver.resolvePath(parentId, folderPath);
    folderIdsByPath.set(folderPath, folderId);
    if (folderId === NEW_FOLDER_ID) continue;
    const key = getChildKey(folderId, toStorableText(source.name, MAX_ITEM_NAME_LENGTH));
    entryIndicesByKey.set(key, [...(entryIndicesByKey.get(key) ?? []), entryIndex]);
  }

  const existingItems = new Map<number, Item[]>();
  if (entryIndicesByKey.size === 0) return existingItems;
  for (const item of index.items) {
    if (item.deletedAt || job.damagedItemIds.has(item.id)) continue;
    for (const entryIndex of entryIndicesByKey.get(getChildKey(item.folderId, item.name)) ?? []) {
      if ((job.getEntry(entryIndex).source.sizeBytes || item.sizeBytes) !== item.sizeBytes)
        continue;
      existingItems.set(entryIndex, [...(existingItems.get(entryIndex) ?? []), item]);
    }
  }
  return existingItems;
}
