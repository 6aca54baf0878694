import * as z from 'zod';
import { getMotionVideo, type Item, type Vault, type VaultIndex } from '../../lib/vault';

/** An item under the name that it had when the export started. */
export type ExportEntry = Pick<Item, 'id' | 'name'>;

/** The content of one output directory. Later renames and moves in the vault do not change it. */
export interface ExportTree {
  readonly items: readonly ExportEntry[];
  readonly subfolders: readonly (ExportTree & { readonly name: string })[];
}

/** A stored tree is authenticated, and a schema for each of 100,000 entries would delay unlock. */
const itemsSchema = z.custom<ExportTree['items']>(Array.isArray);
const subfoldersSchema: z.ZodType<ExportTree['subfolders']> = z.lazy(() =>
  z.array(z.object({ name: z.string(), items: itemsSchema, subfolders: subfoldersSchema })),
);
export const exportTreeSchema: z.ZodType<ExportTree> = z.object({
  items: itemsSchema,
  subfolders: subfoldersSchema,
});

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

/** Puts the video of each live photo beside it. A folder's tree has them already. */
export function addMotionVideos({ items, subfolders }: ExportTree, vault: Vault): ExportTree {
  const videos = new Set<ExportEntry | undefined>(
    items.map(({ id }) => getMotionVideo(vault.getItem(id), vault)),
  );
  for (const { id } of items) videos.delete(vault.getItem(id));
  return {
    items: items.concat([...videos].filter((video) => video !== undefined)),
    subfolders: subfolders.map((folder) => ({
      name: folder.name,
      ...addMotionVideos(folder, vault),
    })),
  };
}

/** A directory's own items precede those of its subdirectories. Checkpoints rely on this order. */
export function listTreeItems({ items, subfolders }: ExportTree): ExportEntry[] {
  return items.concat(subfolders.flatMap(listTreeItems));
}

/** Reduces whole items to entries. */
export function toStoredTree({ items, subfolders }: ExportTree): ExportTree {
  return {
    items: items.map(({ id, name }) => ({ id, name })),
    subfolders: subfolders.map((folder) => ({ name: folder.name, ...toStoredTree(folder) })),
  };
}

/** Whether both put the same items, in any order, in the same directories. */
export function isSameTree(left: ExportTree, right: ExportTree): boolean {
  const leftIds = new Set(left.items.map(({ id }) => id));
  return (
    left.items.length === right.items.length &&
    left.subfolders.length === right.subfolders.length &&
    right.items.every(({ id }) => leftIds.has(id)) &&
    left.subfolders.every((folder, folderIndex) => {
      const rightFolder = right.subfolders[folderIndex]!;
      return folder.name === rightFolder.name && isSameTree(folder, rightFolder);
    })
  );
}
