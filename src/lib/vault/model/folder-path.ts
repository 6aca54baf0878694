import { groupBy } from '../../group-by';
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

export function hasFolder(folders: readonly Folder[], folderId?: string | null): boolean {
  return getFoldersById(folders).has(folderId ?? '');
}

/** Adjusts a directory's name to the limits. */
function toFolderName(name: string): string {
  return normalizeName(name, MAX_FOLDER_NAME_LENGTH) || 'Untitled';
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
  /** A `parentId` that has been deleted counts as the top level. */
  resolvePath(parentId: string | null, names: readonly string[]): string | null;
}

export function createFolderPathResolver(
  folders: readonly Folder[],
  createId: () => string,
): FolderPathResolver {
  const newFolders: Folder[] = [];

  const childrenByParent = groupBy(folders, (folder) => folder.parentId);
  const childIdsByParent = new Map<string | null, Map<string, string>>();

  /** By name key. Built on first use, since normalizing every folder's name is slow. */
  function getChildIds(parentId: string | null): Map<string, string> {
    const childIds =
      childIdsByParent.get(parentId) ??
      new Map(
        childrenByParent
          .get(parentId)
          ?.reverse()
          .map(({ id, name }) => [getNameKey(name), id]),
      );
    childIdsByParent.set(parentId, childIds);
    return childIds;
  }

  function resolveChild(parentId: string | null, name: string): string {
    const childIds = getChildIds(parentId);
    const nameKey = getNameKey(name);
    if (!childIds.has(nameKey)) {
      const id = createId();
      newFolders.push({ id, name, parentId, createdAt: formatUtcDateTime(new Date()) });
      childIds.set(nameKey, id);
    }
    return childIds.get(nameKey)!;
  }

  return {
    newFolders,
    resolvePath: (parentId, names) =>
      names.map(toFolderName).reduce(resolveChild, hasFolder(folders, parentId) ? parentId : null),
  };
}
