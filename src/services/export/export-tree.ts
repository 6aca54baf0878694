import type { Item, VaultIndex } from '../../lib/vault';

/** The content of one output directory. */
export interface ExportTree {
  readonly items: readonly Item[];
  readonly subfolders: readonly (ExportTree & { readonly name: string })[];
}

interface FolderNode {
  readonly name: string;
  readonly items: Item[];
  readonly subfolders: FolderNode[];
}

/** A folder as one subdirectory or, for null, the whole vault. Omits Recently deleted. */
export function createFolderExportTree(index: VaultIndex, folderId: string | null): ExportTree {
  const root: FolderNode = { name: '', items: [], subfolders: [] };
  const nodes = new Map<string | null, FolderNode>(
    index.folders.map(({ id, name }) => [id, { name, items: [], subfolders: [] }]),
  );
  for (const { id, parentId } of index.folders) {
    (nodes.get(parentId) ?? root).subfolders.push(nodes.get(id)!);
  }
  for (const item of index.items) {
    if (!item.deletedAt) (nodes.get(item.folderId) ?? root).items.push(item);
  }
  if (folderId === null) return root;
  const node = nodes.get(folderId);
  return { items: [], subfolders: node ? [node] : [] };
}

export function listTreeItems({ items, subfolders }: ExportTree): Item[] {
  return items.concat(subfolders.flatMap(listTreeItems));
}
