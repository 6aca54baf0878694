import type { Folder } from '../vault';
import { groupBy } from '../group-by';
import type { ItemGroups } from './item-groups';
import { sortByName } from './sort-by-name';

export interface FolderNode {
  readonly folder: Folder;
  readonly depth: number;
  readonly hasChildren: boolean;
}

function groupByParent(folders: readonly Folder[]): Map<string | null, Folder[]> {
  return groupBy(folders, (folder) => folder.parentId);
}

/** The tree in depth-first order, with siblings sorted by name. */
export function createFolderTree(folders: readonly Folder[]): FolderNode[] {
  const childrenByParent = groupByParent(sortByName(folders).reverse());
  const nodes: FolderNode[] = [];
  const stack: FolderNode[] = [];
  const pushChildren = (parentId: string | null, depth: number): void =>
    childrenByParent
      .get(parentId)
      ?.forEach((folder) =>
        stack.push({ folder, depth, hasChildren: childrenByParent.has(folder.id) }),
      );
  pushChildren(null, 0);
  for (let node = stack.pop(); node; node = stack.pop()) {
    nodes.push(node);
    pushChildren(node.folder.id, node.depth + 1);
  }
  return nodes;
}

/** Omits the descendants of folders that are not expanded, and `excludedId` with its descendants. */
export function selectVisibleNodes(
  tree: readonly FolderNode[],
  expandedIds: ReadonlySet<string>,
  excludedId?: string,
): FolderNode[] {
  let maxDepth = Infinity;
  return tree.filter(({ folder, depth }) => {
    if (depth > maxDepth) return false;
    maxDepth = folder.id === excludedId || !expandedIds.has(folder.id) ? depth : Infinity;
    return folder.id !== excludedId;
  });
}

/** Number of items in each folder and its descendants. */
export function sumFolderCounts(
  tree: readonly FolderNode[],
  itemsByFolder: ItemGroups,
): ReadonlyMap<string, number> {
  const totals = new Map(Array.from(itemsByFolder, ([id, items]) => [id, items.length]));
  for (let index = tree.length - 1; index >= 0; index--) {
    const { id, parentId } = tree[index]!.folder;
    if (parentId) totals.set(parentId, (totals.get(parentId) ?? 0) + (totals.get(id) ?? 0));
  }
  return totals;
}

/** `folderId` and the ids of its descendants. */
export function getSubtreeIds(folders: readonly Folder[], folderId: string): Set<string | null> {
  const childrenByParent = groupByParent(folders);
  const subtreeIds = new Set<string | null>([folderId]);
  // A Set's iteration also visits the entries that are added during it.
  subtreeIds.forEach((id) =>
    childrenByParent.get(id)?.forEach((child) => subtreeIds.add(child.id)),
  );
  return subtreeIds;
}

/** The children of `folderId`, or its siblings if it has none, and the path that leads to them. */
export function getFolderLevel(
  tree: readonly FolderNode[],
  folderId: string | null,
): { path: Folder[]; choices: Folder[] } {
  const findNode = (id: string | null): FolderNode | undefined =>
    tree.find(({ folder }) => folder.id === id);
  const selectedNode = findNode(folderId);
  const parentId = selectedNode?.hasChildren ? folderId : (selectedNode?.folder.parentId ?? null);
  const path: Folder[] = [];
  for (let node = findNode(parentId); node; node = findNode(node.folder.parentId)) {
    path.unshift(node.folder);
  }
  const choices = tree.map(({ folder }) => folder).filter((folder) => folder.parentId === parentId);
  return { path, choices };
}

/** The ids of the ancestors of each folder that is new, or has a new parent. */
export function getAncestorsOfChanges(
  previousFolders: readonly Folder[],
  folders: readonly Folder[],
): string[] {
  const previousParentIds = new Map(previousFolders.map(({ id, parentId }) => [id, parentId]));
  const parentIds = new Map(folders.map(({ id, parentId }) => [id, parentId]));
  const ancestorIds = new Set<string>();
  function addParent(folderId: string): void {
    const parentId = parentIds.get(folderId);
    if (parentId) ancestorIds.add(parentId);
  }
  for (const { id, parentId } of folders) if (previousParentIds.get(id) !== parentId) addParent(id);
  ancestorIds.forEach(addParent);
  return [...ancestorIds];
}
