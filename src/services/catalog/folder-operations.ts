import { getSubtreeIds } from '../../lib/catalog/folder-tree';
import {
  formatUtcDateTime,
  getNameKey,
  MAX_FOLDER_NAME_LENGTH,
  normalizeName,
  type Folder,
  type Vault,
} from '../../lib/vault';
import { CatalogError } from './catalog-error';
import { parseName } from './parse-name';

function getFolder(folders: readonly Folder[], folderId: string): Folder {
  const folder = folders.find(({ id }) => id === folderId);
  if (!folder) throw new CatalogError({ code: 'folderNotFound' });
  return folder;
}

/** Validates in the writer queue, so that concurrent edits cannot make a cycle or a duplicate. */
function saveFolder(vault: Vault, getValue: (folders: readonly Folder[]) => Folder): Promise<void> {
  return vault.commitEdits(({ folders }) => {
    const folder = getValue(folders);
    const parent = folder.parentId === null ? null : getFolder(folders, folder.parentId);
    if (parent && getSubtreeIds(folders, folder.id).has(parent.id)) {
      throw new CatalogError({ code: 'folderCycle' });
    }
    const nameKey = getNameKey(folder.name);
    const duplicate = folders.find(
      ({ id, parentId, name }) =>
        id !== folder.id && parentId === folder.parentId && getNameKey(name) === nameKey,
    );
    if (duplicate) {
      const parentName = parent?.name ?? null;
      throw new CatalogError({ code: 'folderNameConflict', name: duplicate.name, parentName });
    }
    return [{ type: 'putFolders', folders: [folder] }];
  });
}

export async function createFolder(
  vault: Vault,
  parentId: string | null,
  text: string,
): Promise<Folder> {
  const name = parseName(text, MAX_FOLDER_NAME_LENGTH);
  const folder = { id: vault.createId(), name, parentId, createdAt: formatUtcDateTime(new Date()) };
  await saveFolder(vault, () => folder);
  return folder;
}

export async function renameFolder(vault: Vault, folderId: string, text: string): Promise<void> {
  const name = parseName(text, MAX_FOLDER_NAME_LENGTH);
  await saveFolder(vault, (folders) => ({ ...getFolder(folders, folderId), name }));
}

export function moveFolder(vault: Vault, folderId: string, parentId: string | null): Promise<void> {
  return saveFolder(vault, (folders) => ({ ...getFolder(folders, folderId), parentId }));
}

function createUniqueName(name: string, usedKeys: ReadonlySet<string>): string {
  for (let copyNumber = 2; ; copyNumber++) {
    const suffix = ` (${copyNumber})`;
    const candidate = normalizeName(name, MAX_FOLDER_NAME_LENGTH - suffix.length) + suffix;
    if (!usedKeys.has(getNameKey(candidate))) return candidate;
  }
}

/** Moves the contents to the parent. A subfolder whose name is in use there gets a number. */
export function deleteFolder(vault: Vault, folderId: string): Promise<void> {
  return vault.commitEdits(({ folders }) => {
    const { parentId } = getFolder(folders, folderId);
    const children = folders.filter((folder) => folder.parentId === folderId);
    const siblings = folders.filter(
      (folder) => folder.parentId === parentId && folder.id !== folderId,
    );
    const siblingKeys = new Set(siblings.map(({ name }) => getNameKey(name)));
    const usedKeys = new Set([...siblingKeys, ...children.map(({ name }) => getNameKey(name))]);
    const renamedChildren = children
      .filter(({ name }) => siblingKeys.has(getNameKey(name)))
      .map((child) => {
        const name = createUniqueName(child.name, usedKeys);
        usedKeys.add(getNameKey(name));
        return { ...child, name };
      });
    return [
      { type: 'putFolders', folders: renamedChildren },
      { type: 'deleteFolder', id: folderId },
    ];
  });
}
