import { formatUtcDateTime } from './date-time';
import { MAX_FOLDER_NAME_LENGTH, type Folder } from './entities';
import { getNameKey, normalizeName } from './names';

const folderMaps = new WeakMap<readonly Folder[], Map<string, Folder>>();

function getFoldersById(folders: readonly Folder[]): Map<string, Folder> {
  const foldersById =
    folderMaps.get(folders) ?? new Map(folders.map((folder) => [folder.id, folder]));
  folderMaps.set(folders, foldersById);
  return foldersById;
}

/** Names from the top level down to `folderId`. Empty for null or an unknown id. */
export function getFolderPath(folders: readonly Folder[], folderId: string | null): string[] {
  const foldersById = getFoldersById(folders);
  const names: string[] = [];
  let folder = foldersById.get(folderId ?? '');
  while (folder) {
    if (names.length === foldersById.size) throw new RangeError(`folder ${folderId} is in a cycle`);
    names.push(folder.name);
    folder = foldersById.get(folder.parentId ?? '');
  }
  return names.reverse();
}

export interface FolderPathResolver {
  /** Folders that the resolved paths require and the index does not have yet. */
  readonly newFolders: readonly Folder[];
  resolvePath(parentId: string | null, names: readonly string[]): string | null;
}

export function createFolderPathResolver(
  folders: readonly Folder[],
  createId: () => string,
): FolderPathResolver {
  const newFolders: Folder[] = [];

  function resolveChild(parentId: string | null, rawName: string): string {
    const name = normalizeName(rawName, MAX_FOLDER_NAME_LENGTH) || 'Untitled';
    const nameKey = getNameKey(name);
    const isMatch = (folder: Folder): boolean =>
      folder.parentId === parentId && getNameKey(folder.name) === nameKey;
    const existingFolder = folders.find(isMatch) ?? newFolders.find(isMatch);
    if (existingFolder) return existingFolder.id;
    const id = createId();
    newFolders.push({ id, name, parentId, createdAt: formatUtcDateTime(new Date()) });
    return id;
  }

  return {
    newFolders,
    resolvePath: (parentId, names) => names.reduce<string | null>(resolveChild, parentId),
  };
}
