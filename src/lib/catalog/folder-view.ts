import { updateSortedItems, type Folder, type Item } from '../vault';
import { getSubtreeIds } from './folder-tree';

/** The items of a folder and its descendants. */
export interface FolderView {
  readonly folderId: string;
  readonly folders: readonly Folder[];
  readonly subtreeIds: ReadonlySet<string | null>;
  readonly items: readonly Item[];
}

function selectInFolders(items: readonly Item[], folderIds: ReadonlySet<string | null>): Item[] {
  return items.filter((item) => folderIds.has(item.folderId));
}

export function createFolderView(
  folderId: string,
  folders: readonly Folder[],
  sortedItems: readonly Item[],
): FolderView {
  const subtreeIds = getSubtreeIds(folders, folderId);
  return { folderId, folders, subtreeIds, items: selectInFolders(sortedItems, subtreeIds) };
}

/** Null if a folder moved into or out of the subtree, since its items report no change. */
export function updateFolderView(
  view: FolderView,
  folders: readonly Folder[],
  removedItems: readonly Item[],
  addedItems: readonly Item[],
): FolderView | null {
  let { subtreeIds } = view;
  if (folders !== view.folders) {
    subtreeIds = getSubtreeIds(folders, view.folderId);
    if (view.folders.some(({ id }) => view.subtreeIds.has(id) !== subtreeIds.has(id))) return null;
  }
  const items = updateSortedItems(
    view.items,
    selectInFolders(removedItems, view.subtreeIds),
    selectInFolders(addedItems, subtreeIds),
  );
  return { folderId: view.folderId, folders, subtreeIds, items };
}
