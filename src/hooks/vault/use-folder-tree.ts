import { useMemo, useSyncExternalStore } from 'react';
import { getFolderCovers } from '../../lib/catalog/covers';
import { createFolderTree, sumFolderCounts, type FolderNode } from '../../lib/catalog/folder-tree';
import type { Item } from '../../lib/vault';
import { getCatalog } from '../../services/catalog/session-catalog';
import { useSession } from '../session/use-session';
import { useVaultIndex } from './use-vault-index';

export function useFolderTree(): readonly FolderNode[] {
  const folders = useVaultIndex((index) => index.folders);
  return useMemo(() => createFolderTree(folders), [folders]);
}

/** By folder id, for the folder and its descendants. */
interface FolderSummaries {
  readonly totals: ReadonlyMap<string, number>;
  readonly covers: ReadonlyMap<string, Item>;
}

export function useFolderSummaries(tree: readonly FolderNode[]): FolderSummaries {
  const catalog = getCatalog(useSession());
  const groups = useSyncExternalStore(catalog.subscribe, () => catalog.getItemsByFolder());
  return useMemo(
    () => ({ totals: sumFolderCounts(tree, groups), covers: getFolderCovers(tree, groups) }),
    [groups, tree],
  );
}
