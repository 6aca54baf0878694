import { useMemo, useSyncExternalStore } from 'react';
import {
  createFolderTree,
  sumFolderCounts,
  type FolderCounts,
  type FolderNode,
} from '../../lib/catalog/folder-tree';
import { getCatalog } from '../../services/catalog/session-catalog';
import { useSession } from '../session/use-session';
import { useVaultIndex } from './use-vault-index';

export function useFolderTree(): readonly FolderNode[] {
  const folders = useVaultIndex((index) => index.folders);
  return useMemo(() => createFolderTree(folders), [folders]);
}

/** Number of items in each folder of `tree` and its descendants. */
export function useFolderTotals(tree: readonly FolderNode[]): FolderCounts {
  const catalog = getCatalog(useSession());
  const counts = useSyncExternalStore(catalog.subscribe, () => catalog.getFolderCounts());
  return useMemo(() => sumFolderCounts(tree, counts), [counts, tree]);
}
